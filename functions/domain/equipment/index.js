import { deleteModel } from './deleteModel.js';
import { deleteMachine, moveMachine, setMachineRetired } from './machineLifecycle.js';
import { saveMachine } from './saveMachine.js';
import { saveModel } from './saveModel.js';

export * from './deleteModel.js';
export * from './machineLifecycle.js';
export * from './machineStatus.js';
export * from './saveMachine.js';
export * from './saveModel.js';

export const equipmentCommands = [saveModel, deleteModel, saveMachine, setMachineRetired, moveMachine, deleteMachine];

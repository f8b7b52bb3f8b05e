import { saveMachine } from './saveMachine.js';
import { saveModel } from './saveModel.js';

export * from './machineStatus.js';
export * from './saveMachine.js';
export * from './saveModel.js';

export const equipmentCommands = [saveModel, saveMachine];

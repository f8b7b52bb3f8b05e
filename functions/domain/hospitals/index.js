import { deleteHospital } from './deleteHospital.js';
import { saveHospital } from './saveHospital.js';

export * from './deleteHospital.js';
export * from './position.js';
export * from './saveHospital.js';

export const hospitalCommands = [saveHospital, deleteHospital];

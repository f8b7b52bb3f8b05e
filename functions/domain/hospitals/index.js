import { saveHospital } from './saveHospital.js';

export * from './position.js';
export * from './saveHospital.js';

export const hospitalCommands = [saveHospital];

import { deleteGuide } from './deleteGuide.js';
import { logDiagnosis } from './logDiagnosis.js';
import { saveGuide } from './saveGuide.js';

export * from './answers.js';
export * from './deleteGuide.js';
export * from './diagnosis.js';
export * from './imageKey.js';
export * from './logDiagnosis.js';
export * from './saveGuide.js';
export * from './steps.js';

export const guideCommands = [saveGuide, deleteGuide, logDiagnosis];

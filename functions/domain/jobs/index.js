import { acceptJob } from './acceptJob.js';
import { advanceJob } from './advanceJob.js';
import { submitReport } from './submitReport.js';

export * from './acceptJob.js';
export * from './advanceJob.js';
export * from './submitReport.js';

export const jobCommands = [acceptJob, advanceJob, submitReport];

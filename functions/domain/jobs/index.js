import { acceptJob } from './acceptJob.js';
import { addAddendum } from './addAddendum.js';
import { advanceJob } from './advanceJob.js';
import { declineJob } from './declineJob.js';
import { holdJob, planReturnVisit, resumeJob } from './holdJob.js';
import { submitReport } from './submitReport.js';

export * from './acceptJob.js';
export * from './addAddendum.js';
export * from './advanceJob.js';
export * from './declineJob.js';
export * from './holdJob.js';
export * from './holds.js';
export * from './reportFields.js';
export * from './submitReport.js';

export const jobCommands = [
  acceptJob,
  advanceJob,
  declineJob,
  holdJob,
  resumeJob,
  planReturnVisit,
  submitReport,
  addAddendum,
];

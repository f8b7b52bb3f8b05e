import { finishVisit, recordMaintenance } from './recordMaintenance.js';
import {
  acknowledgeMissedVisit,
  answerRescheduleRequest,
  assignVisit,
  requestReschedule,
  rescheduleVisit,
} from './scheduleVisit.js';

export * from './recordMaintenance.js';
export * from './scheduleVisit.js';
export * from './visit.js';
export * from './visitQueries.js';

export const visitCommands = [
  assignVisit,
  rescheduleVisit,
  acknowledgeMissedVisit,
  requestReschedule,
  answerRescheduleRequest,
  recordMaintenance,
  finishVisit,
];

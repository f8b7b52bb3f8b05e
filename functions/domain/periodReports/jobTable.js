import { HOUR_MS } from '../common/time.js';
import { countsInFigures } from '../figures/dailyFigures.js';
import { OUTCOME_LABELS } from '../jobs/reportFields.js';
import { PRIORITY_LABELS } from '../tickets/priority.js';
import { TICKET_STATUS_LABELS } from '../tickets/status.js';

const ANSWER_LABELS = { true: 'Yes', false: 'No' };

const toHours = (durationMs) => (durationMs === null ? null : Number((durationMs / HOUR_MS).toFixed(3)));

const describeCounting = (job) => {
  if (!countsInFigures(job)) return 'No figure';
  return job.isCarriedOver ? 'Uptime only (carried over)' : 'All figures';
};

const COLUMNS = {
  Ticket: (job) => job.reference,
  Hospital: (job) => job.hospital.name,
  Machine: (job) => job.machine.name,
  'Serial number': (job) => job.machine.serial,
  'Asset tag': (job) => job.machine.assetTag,
  UDI: (job) => job.machine.udi,
  Location: (job) => job.machine.location,
  Priority: (job) => PRIORITY_LABELS[job.priority],
  Status: (job) => TICKET_STATUS_LABELS[job.status],
  Outcome: (job) => OUTCOME_LABELS[job.outcome],
  Opened: (job) => job.createdLocalTime,
  Due: (job) => job.dueLocalTime,
  'On site': (job) => job.arrivedLocalTime,
  Resolved: (job) => job.resolvedLocalTime,
  'Time zone': (job, period) => period.timeZone,
  'Counts in': describeCounting,
  'Response hours': (job) => toHours(job.responseMs),
  'Resolution hours': (job) => toHours(job.resolutionMs),
  'SLA met': (job) => ANSWER_LABELS[job.isSlaMet],
  'Priority lowered': (job) => ANSWER_LABELS[job.wasPriorityLowered],
  'First-time fix': (job) => ANSWER_LABELS[job.isFirstTimeFix],
  'Still broken': (job) => ANSWER_LABELS[job.followUpTicketId !== null],
  'Out of use': (job) => ANSWER_LABELS[job.wasOutOfUse],
  Holds: (job) => job.holdCount,
  Technician: (job) => job.technicianName,
  'Minutes on site': (job) => job.report?.minutesOnSite,
  Parts: (job) => job.report?.parts.map(({ name, qty }) => `${qty} × ${name}`).join('; '),
  Problem: (job) => job.description,
  'Work done': (job) => job.report?.workDone,
  Corrections: (job) => job.report?.addenda.map(({ text }) => text).join('\n'),
};

/** Returns a period report as a header row and one row per ticket. A cell is empty where a measure does not apply. */
export const buildJobTable = ({ allJobs, period }) => {
  const cellGetters = Object.values(COLUMNS);
  return [Object.keys(COLUMNS), ...allJobs.map((job) => cellGetters.map((getCell) => getCell(job, period)))];
};

import { HOUR_MS } from '../common/time.js';
import { isUnfinished } from '../tickets/status.js';

export const sumField = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

const countRows = (rows, predicate) => rows.filter(predicate).length;

// A job whose field is null is not one that the figure rests on.
const selectMeasured = (jobs, field) => jobs.filter((job) => job[field] !== null);

const computeMean = (jobs, field) => {
  const measuredJobs = selectMeasured(jobs, field);
  const ticketCount = measuredJobs.length;
  return { meanHours: ticketCount === 0 ? null : sumField(measuredJobs, field) / ticketCount / HOUR_MS, ticketCount };
};

const computeShare = (jobs, field) => ({
  metCount: countRows(jobs, (job) => job[field]),
  ticketCount: selectMeasured(jobs, field).length,
});

/** Returns the figures of one hospital, or of all, from its rows. A mean of no tickets is null. */
export const computeSummary = ({ jobs = [], machines = [], visits = [], diagnosisLogs = [] }) => ({
  tickets: { openedCount: jobs.length, unfinishedCount: countRows(jobs, isUnfinished) },
  response: computeMean(jobs, 'responseMs'),
  resolution: computeMean(jobs, 'resolutionMs'),
  sla: {
    ...computeShare(jobs, 'isSlaMet'),
    loweredCount: countRows(selectMeasured(jobs, 'isSlaMet'), (job) => job.wasPriorityLowered),
  },
  firstTimeFix: {
    ...computeShare(jobs, 'isFirstTimeFix'),
    provisionalCount: countRows(jobs, (job) => job.isFirstTimeFix && job.isRepeatWindowOpen),
  },
  uptime: {
    serviceMs: sumField(machines, 'serviceMs'),
    downtimeMs: sumField(machines, 'downtimeMs'),
    machineCount: countRows(machines, (machine) => machine.serviceMs > 0),
    ticketCount: sumField(machines, 'outageCount'),
  },
  maintenance: { servicedCount: sumField(visits, 'servicedCount'), dueCount: sumField(visits, 'dueCount') },
  selfDiagnosis: { fixedCount: countRows(diagnosisLogs, (log) => log.resolved), runCount: diagnosisLogs.length },
});

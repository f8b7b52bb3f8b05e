import { formatCount, PRIORITY_LABELS, REPEAT_FAULT_WINDOW_DAYS, SLA_HOURS } from '@mendward/domain';
import { formatHours, formatPercent, joinDetails } from '../../utils/format';

const SLA_TEXT = Object.entries(SLA_HOURS)
  .reverse()
  .map(([priority, hours]) => `${PRIORITY_LABELS[priority].toLowerCase()} ${hours} h`)
  .join(', ');

export const formatUptime = ({ serviceMs, downtimeMs }) => formatPercent(serviceMs - downtimeMs, serviceMs);

const formatShare = ({ metCount, ticketCount }) => formatPercent(metCount, ticketCount);
const formatPart = (count, total, noun) =>
  total === 0 ? formatCount(0, noun) : `${count.toLocaleString('en-US')} of ${formatCount(total, noun)}`;

/**
 * The summary's figures in print order. Each getter takes a summary. The basis is what the figure rests on, and a
 * figure with a short basis also has a column in the table of hospitals.
 */
export const REPORT_FIGURES = [
  {
    label: 'Tickets',
    getValue: ({ tickets }) => tickets.openedCount.toLocaleString('en-US'),
    getBasis: ({ tickets }) => `${tickets.unfinishedCount} still open`,
    getShortBasis: ({ tickets }) => `${tickets.unfinishedCount} open`,
    definition:
      'Tickets opened in the period, as they stood when this report was issued. Figures 2 to 5 rest on these. Cancelled and duplicate tickets count in no figure.',
  },
  {
    label: 'Response time',
    getValue: ({ response }) => formatHours(response.meanHours),
    getBasis: ({ response }) => `${formatCount(response.ticketCount, 'ticket')} attended`,
    getShortBasis: ({ response }) => formatCount(response.ticketCount, 'ticket'),
    definition:
      'Mean time from receipt of the ticket to the technician’s arrival on site. Jobs finished without a visit are left out.',
  },
  {
    label: 'Resolution time',
    getValue: ({ resolution }) => formatHours(resolution.meanHours),
    getBasis: ({ resolution }) => `${formatCount(resolution.ticketCount, 'ticket')} closed`,
    getShortBasis: ({ resolution }) => formatCount(resolution.ticketCount, 'ticket'),
    definition: 'Mean time from receipt to resolution, over closed tickets. Nights, weekends and holds are included.',
  },
  {
    label: 'SLA met',
    getValue: ({ sla }) => formatShare(sla),
    getBasis: ({ sla }) =>
      joinDetails(
        formatPart(sla.metCount, sla.ticketCount, 'ticket'),
        sla.loweredCount > 0 && `${formatCount(sla.loweredCount, 'priority', 'priorities')} lowered`,
      ),
    getShortBasis: ({ sla }) =>
      joinDetails(`${sla.metCount} of ${sla.ticketCount}`, sla.loweredCount > 0 && `${sla.loweredCount} lowered`),
    definition: `Tickets resolved by their due time (${SLA_TEXT}). An unfinished overdue ticket is a miss, and so is one that was still broken. An unfinished ticket that is not yet due is left out.`,
  },
  {
    label: 'First-time fix',
    getValue: ({ firstTimeFix }) => formatShare(firstTimeFix),
    getBasis: ({ firstTimeFix: { metCount, ticketCount, provisionalCount } }) =>
      `${formatPart(metCount, ticketCount, 'ticket')}${provisionalCount > 0 ? ' so far' : ''}`,
    getShortBasis: ({ firstTimeFix }) => `${firstTimeFix.metCount} of ${firstTimeFix.ticketCount}`,
    definition: `Tickets resolved with no hold, and with no new ticket on that machine within ${REPEAT_FAULT_WINDOW_DAYS} days. “So far” means that some of those days are still to come.`,
  },
  {
    label: 'Uptime',
    getValue: ({ uptime }) => formatUptime(uptime),
    getBasis: ({ uptime }) =>
      `${formatCount(uptime.machineCount, 'machine')}, ${formatCount(uptime.ticketCount, 'outage')}`,
    getShortBasis: ({ uptime }) => formatCount(uptime.ticketCount, 'outage'),
    definition:
      '1 − downtime ÷ time in the period for which each machine was registered and not retired. An outage is a ticket on which the machine could not be used; its downtime runs from receipt to resolution, within the period. Overlaps count once.',
  },
  {
    label: 'Maintenance done',
    getValue: ({ maintenance }) => formatPercent(maintenance.servicedCount, maintenance.dueCount),
    getBasis: ({ maintenance }) =>
      maintenance.dueCount === 0
        ? 'None was due'
        : formatPart(maintenance.servicedCount, maintenance.dueCount, 'machine'),
    getShortBasis: ({ maintenance }) =>
      maintenance.dueCount === 0 ? 'None due' : `${maintenance.servicedCount} of ${maintenance.dueCount}`,
    definition:
      'Machines serviced ÷ machines due, over the maintenance rounds dated in the period, from the day that the contract was entered.',
  },
  {
    label: 'Fixed by self-diagnosis',
    getValue: ({ selfDiagnosis }) => (selfDiagnosis.runCount === 0 ? '–' : selfDiagnosis.fixedCount),
    getBasis: ({ selfDiagnosis }) => formatPart(selfDiagnosis.fixedCount, selfDiagnosis.runCount, 'attempt'),
    definition: 'Faults that hospital staff fixed themselves in the period by following a troubleshooting guide.',
  },
];

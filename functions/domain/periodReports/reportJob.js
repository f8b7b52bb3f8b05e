import { getZonedDateTime } from './zonedDateTime.js';

/** The ticket fields that a period report reads. */
export const REPORT_TICKET_FIELDS = [
  'id',
  'reference',
  'hospitalId',
  'machineId',
  'description',
  'priority',
  'status',
  'outcome',
  'createdAt',
  'slaDueAt',
  'resolvedAt',
  'followUpTicketId',
  'wasPriorityLowered',
  'wasFinishedWithoutVisit',
  'wasOutOfUse',
  'isMachineUsable',
  'statusTimes',
  'holds',
  'technician',
];

/** Reduces a ticket's `REPORT_TICKET_FIELDS` to a report's job. Local times are formatted here, on the server. */
export const toReportJob = (ticket, timeZone) => {
  const { statusTimes, holds, technician, wasOutOfUse, isMachineUsable, wasFinishedWithoutVisit, ...fields } = ticket;
  const arrivedAt = wasFinishedWithoutVisit ? null : (statusTimes.on_site ?? null);
  const formatLocalTime = (timestamp) => (timestamp === null ? null : getZonedDateTime(timestamp, timeZone));
  return {
    ...fields,
    arrivedAt,
    holdCount: holds.length,
    technicianName: technician?.name ?? null,
    wasOutOfUse: wasOutOfUse ?? !isMachineUsable,
    createdLocalTime: formatLocalTime(ticket.createdAt),
    arrivedLocalTime: formatLocalTime(arrivedAt),
    resolvedLocalTime: formatLocalTime(ticket.resolvedAt),
    dueLocalTime: formatLocalTime(ticket.slaDueAt),
  };
};

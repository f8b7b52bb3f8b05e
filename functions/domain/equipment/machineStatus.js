import { isUnfinished } from '../tickets/status.js';

const RECENT_SERVICE_COUNT = 5;
const SERVICE_SUMMARY_LENGTH = 300;
const ATTENDED_STATUSES = ['on_site', 'in_progress'];

export const MACHINE_STATUS_LABELS = {
  operational: 'Operational',
  faulty: 'Faulty',
  under_service: 'Under service',
  retired: 'Retired',
};

const getStatusFromTickets = (ticketStatuses) => {
  if (ticketStatuses.length === 0) return 'operational';
  return ticketStatuses.some((status) => ATTENDED_STATUSES.includes(status)) ? 'under_service' : 'faulty';
};

export const hasUnfinishedTickets = (machine) => Object.keys(machine.unfinishedTickets).length > 0;

/** Returns `machine` retired since `retiredAt`, or with null in the status that its tickets imply. */
export const setRetirement = (machine, retiredAt) => ({
  ...machine,
  retiredAt,
  status: retiredAt === null ? getStatusFromTickets(Object.values(machine.unfinishedTickets)) : 'retired',
});

/** Returns `machine` after one of its tickets changed status. A retired machine stays retired. */
export const applyTicketToMachine = (machine, ticket) => {
  const unfinishedTickets = { ...machine.unfinishedTickets, [ticket.id]: ticket.status };
  if (!isUnfinished(ticket)) delete unfinishedTickets[ticket.id];

  const isBeyondRepair = ticket.status === 'resolved' && ticket.outcome === 'beyond_repair';
  return setRetirement(
    { ...machine, unfinishedTickets },
    machine.retiredAt ?? (isBeyondRepair ? ticket.resolvedAt : null),
  );
};

/** Returns `machine` with `report` among its last five services, newest first. */
export const addRecentService = (machine, report) => {
  const service = {
    reportId: report.id,
    at: report.submittedAt,
    technicianId: report.technicianId,
    technicianName: report.technicianName,
    summary: [...report.workDone].slice(0, SERVICE_SUMMARY_LENGTH).join(''),
  };
  const services = [service, ...machine.recentServices].sort((first, second) => second.at - first.at);
  return { ...machine, recentServices: services.slice(0, RECENT_SERVICE_COUNT) };
};

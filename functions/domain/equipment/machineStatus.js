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

/** Returns `machine` after one of its tickets changed status. A retired machine stays retired. */
export const applyTicketToMachine = (machine, ticket) => {
  const unfinishedTickets = { ...machine.unfinishedTickets, [ticket.id]: ticket.status };
  if (!isUnfinished(ticket)) delete unfinishedTickets[ticket.id];

  const status = machine.status === 'retired' ? 'retired' : getStatusFromTickets(Object.values(unfinishedTickets));
  return { ...machine, unfinishedTickets, status };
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

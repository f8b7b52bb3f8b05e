import { isUnfinished } from '@mendward/domain';

const hasStatus =
  (...statuses) =>
  (ticket) =>
    statuses.includes(ticket.status);

/** The stages that staff see their open tickets counted and filtered by. */
export const STAGE_FILTERS = [
  { value: 'waiting', label: 'Waiting', tone: 'warning', matches: hasStatus('open', 'assigned') },
  { value: 'coming', label: 'Help coming', tone: 'primary', matches: hasStatus('accepted', 'en_route') },
  { value: 'working', label: 'Being fixed', tone: 'primary', matches: hasStatus('on_site', 'in_progress') },
];

export const STAFF_TICKET_FILTERS = [
  { value: 'open', label: 'Open', matches: isUnfinished },
  { value: 'resolved', label: 'To confirm', matches: hasStatus('resolved') },
  ...STAGE_FILTERS,
  { value: 'all', label: 'All' },
];

export const getTicketSearchFields = ({ reference, machine, hospital, description }) => [
  reference,
  reference.replace('-', ''),
  machine.name,
  machine.serial,
  machine.location,
  hospital.name,
  description,
];

export const compareNewestFirst = (first, second) => second.createdAt - first.createdAt;

import { UNFINISHED_STATUSES } from '@mendward/domain';

/** The stages that staff see their open tickets counted and filtered by. */
export const STAGE_FILTERS = [
  { value: 'waiting', label: 'Waiting', tone: 'warning', statuses: ['open', 'assigned'] },
  { value: 'coming', label: 'Help coming', tone: 'primary', statuses: ['accepted', 'en_route'] },
  { value: 'working', label: 'Being fixed', tone: 'primary', statuses: ['on_site', 'in_progress'] },
];

export const STAFF_TICKET_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open', statuses: UNFINISHED_STATUSES },
  { value: 'resolved', label: 'To confirm', statuses: ['resolved'] },
  ...STAGE_FILTERS,
  { value: 'closed', label: 'Closed', statuses: ['closed', 'cancelled'] },
];

export const getTicketSearchFields = ({ reference, machine, hospital, technician, description }) => [
  reference,
  reference.replace('-', ''),
  machine.name,
  machine.serial,
  machine.location,
  hospital.name,
  technician?.name,
  description,
];

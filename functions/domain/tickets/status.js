const NEXT_STATUSES = {
  open: ['assigned', 'accepted', 'cancelled'],
  assigned: ['accepted', 'cancelled'],
  accepted: ['en_route'],
  en_route: ['on_site'],
  on_site: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['closed'],
  closed: [],
  cancelled: [],
};

export const TICKET_STATUSES = Object.keys(NEXT_STATUSES);
export const UNFINISHED_STATUSES = ['open', 'assigned', 'accepted', 'en_route', 'on_site', 'in_progress'];

export const TICKET_STATUS_LABELS = {
  open: 'Open',
  assigned: 'Assigned',
  accepted: 'Accepted',
  en_route: 'On the way',
  on_site: 'On site',
  in_progress: 'Being fixed',
  resolved: 'Resolved',
  closed: 'Closed',
  cancelled: 'Cancelled',
};

/** True when the status table allows the transition. */
export const canTransition = (fromStatus, toStatus) => NEXT_STATUSES[fromStatus].includes(toStatus);

/** True until the ticket is resolved or cancelled. */
export const isUnfinished = (ticket) => UNFINISHED_STATUSES.includes(ticket.status);

/** True until a technician has accepted the ticket. */
export const isAwaitingAcceptance = (ticket) => canTransition(ticket.status, 'accepted');

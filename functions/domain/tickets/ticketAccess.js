import { coversRegion } from '../access/regions.js';
import { isManager } from '../access/roles.js';
import { readRequired } from '../commands/definition.js';
import { DAY_MS } from '../common/time.js';
import { isUnfinished } from './status.js';

/** Reads the ticket that `payload.ticketId` names. */
export const TICKET_READ = readRequired('tickets', ({ payload }) => payload.ticketId);

const LATE_SYNC_WINDOW_MS = 30 * DAY_MS;

/** True while work that was done offline may still be added to a ticket: until 30 days after it was finished. */
export const acceptsLateSync = (ticket, now) =>
  isUnfinished(ticket) || now - ticket.statusChangedAt <= LATE_SYNC_WINDOW_MS;

/** True when the sender had the job before a handover, which they may not have heard of offline. */
export const isPreviousTechnician = (ticket, { actor, now }) =>
  ticket.previousTechnicianIds.includes(actor.id) && acceptsLateSync(ticket, now);

/** True for managers, the ticket's technician and staff of its hospital. */
export const isTicketParticipant = (ticket, member) => {
  if (isManager(member)) return true;
  return member.role === 'staff' ? ticket.hospitalId === member.hospitalId : ticket.technicianId === member.id;
};

/** True when the ticket is unassigned and in one of the technician's regions. */
export const isOfferedTo = (ticket, technician) => ticket.status === 'open' && coversRegion(technician, ticket.region);

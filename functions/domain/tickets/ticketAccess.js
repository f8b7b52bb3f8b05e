import { coversRegion } from '../access/regions.js';
import { isManager } from '../access/roles.js';
import { readRequired } from '../commands/definition.js';

/** Reads the ticket that `payload.ticketId` names. */
export const TICKET_READ = readRequired('tickets', ({ payload }) => payload.ticketId);

/** True when the ticket is unassigned and in one of the technician's regions. */
export const isOfferedTo = (ticket, technician) => ticket.status === 'open' && coversRegion(technician, ticket.region);

/** True for managers, the ticket's technician and staff of its hospital. */
export const isTicketParticipant = (ticket, member) => {
  if (isManager(member)) return true;
  return member.role === 'staff' ? ticket.hospitalId === member.hospitalId : ticket.technicianId === member.id;
};

import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { putRow, refuse } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { copyTechnician } from '../tickets/copies.js';
import { addTicketEvent } from '../tickets/events.js';
import { isUnfinished } from '../tickets/status.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';
import { isActiveTechnician, NOT_A_TECHNICIAN, TECHNICIAN_READ } from './assignTicket.js';

/** Returns the changes that give a job to `technician`. The status stays, and the ETA is cleared. */
export const handOver = (ticket, technician, context) => {
  if (!isUnfinished(ticket) || ticket.technicianId === null)
    return refuse('not_in_progress', 'Only a job that a technician has can be handed over.');
  if (ticket.technicianId === technician.id) return [];

  const previousTechnicianIds = [...new Set([...ticket.previousTechnicianIds, ticket.technicianId])];
  return [
    putRow('tickets', {
      ...ticket,
      ...copyTechnician(technician),
      previousTechnicianIds,
      decline: null,
      etaMinutes: null,
      version: ticket.version + 1,
    }),
    addTicketEvent(ticket, context, {
      type: 'assign',
      summary: `Handed over from ${ticket.technician.name} to ${technician.displayName}`,
    }),
  ];
};

export const handOverTicket = {
  type: 'ticket.handOver',
  label: 'Hand over job',
  roles: MANAGER_ROLES,
  schema: z.object({ ticketId: idSchema, technicianId: idSchema }),
  reads: { ticket: TICKET_READ, technician: TECHNICIAN_READ },
  decide: (context) =>
    isActiveTechnician(context.technician) ? handOver(context.ticket, context.technician, context) : NOT_A_TECHNICIAN,
};

import { z } from 'zod';
import { coversRegion } from '../access/regions.js';
import { NOT_FOUND, refuse } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { copyTechnician } from '../tickets/copies.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';
import { transitionTicket } from '../tickets/transitions.js';

export const ALREADY_TAKEN = refuse('already_taken', 'Already taken');

export const acceptJob = {
  type: 'job.accept',
  label: 'Accept job',
  roles: ['technician'],
  schema: z.object({ ticketId: idSchema, version: z.int() }),
  reads: { ticket: TICKET_READ },
  decide: (context) => {
    const { ticket, actor, payload } = context;
    const isOwnJob = ticket.technicianId === actor.id;
    if (!isOwnJob && !coversRegion(actor, ticket.region)) return NOT_FOUND;
    if (ticket.status === 'cancelled') return refuse('ticket_cancelled', 'This ticket was cancelled.');
    if (isOwnJob)
      return ticket.status === 'assigned' ? transitionTicket({ ...ticket, decline: null }, ['accepted'], context) : [];
    if (ticket.technicianId !== null || ticket.version !== payload.version) return ALREADY_TAKEN;
    return transitionTicket({ ...ticket, ...copyTechnician(actor) }, ['accepted'], context);
  },
};

import { z } from 'zod';
import { NOT_FOUND } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { isTicketParticipant, TICKET_READ } from './ticketAccess.js';
import { transitionTicket } from './transitions.js';

export const AUTO_CLOSE_HOURS = 72;

/** Returns the changes that close a resolved ticket whose confirmation period has ended. */
export const closeUnconfirmedTicket = (ticket, context) =>
  transitionTicket(ticket, ['closed'], context, { summary: `Closed after ${AUTO_CLOSE_HOURS} hours` });

export const confirmTicket = {
  type: 'ticket.confirm',
  label: 'Confirm the fix',
  roles: ['staff'],
  schema: z.object({ ticketId: idSchema }),
  reads: { ticket: TICKET_READ },
  decide: (context) => {
    const { ticket, actor } = context;
    if (!isTicketParticipant(ticket, actor)) return NOT_FOUND;
    if (ticket.status === 'closed') return [];
    return transitionTicket(ticket, ['closed'], context, { summary: 'Fix confirmed' });
  },
};

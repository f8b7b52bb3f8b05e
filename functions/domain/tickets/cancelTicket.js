import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { NOT_FOUND } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { isTicketParticipant, TICKET_READ } from './ticketAccess.js';
import { transitionTicket } from './transitions.js';

export const cancelTicket = {
  type: 'ticket.cancel',
  label: 'Cancel ticket',
  roles: ['staff', ...MANAGER_ROLES],
  schema: z.object({ ticketId: idSchema }),
  reads: { ticket: TICKET_READ },
  decide: (context) => {
    const { ticket, actor } = context;
    if (!isTicketParticipant(ticket, actor)) return NOT_FOUND;
    return transitionTicket(ticket, ['cancelled'], context);
  },
};

import { z } from 'zod';
import { ROLES } from '../access/roles.js';
import { NOT_FOUND } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common/fields.js';
import { addTicketEvent } from './events.js';
import { isPreviousTechnician, isTicketParticipant, TICKET_READ } from './ticketAccess.js';

export const commentOnTicket = {
  type: 'ticket.comment',
  label: 'Comment',
  roles: ROLES,
  schema: z.object({ ticketId: idSchema, text: createRequiredTextSchema('Write a comment first.', MAX_NOTE_LENGTH) }),
  reads: { ticket: TICKET_READ },
  getUserText: (payload) => payload.text,
  decide: (context) => {
    const { ticket, actor, payload } = context;
    if (!isTicketParticipant(ticket, actor) && !isPreviousTechnician(ticket, context)) return NOT_FOUND;
    return [addTicketEvent(ticket, context, { type: 'comment', text: payload.text })];
  },
};

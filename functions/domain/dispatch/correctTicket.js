import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { putRow, refuse } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { addTicketEvent } from '../tickets/events.js';
import { isOverdue, PRIORITIES, PRIORITY_LABELS, setPriority } from '../tickets/priority.js';
import { isUnfinished } from '../tickets/status.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';

export const changePriority = {
  type: 'ticket.changePriority',
  label: 'Change priority',
  roles: MANAGER_ROLES,
  schema: z.object({ ticketId: idSchema, priority: z.enum(PRIORITIES) }),
  reads: { ticket: TICKET_READ },
  decide: (context) => {
    const {
      ticket,
      payload: { priority },
    } = context;
    if (!isUnfinished(ticket)) return refuse('ticket_finished', 'A finished ticket’s priority cannot change.');
    if (priority === ticket.priority) return [];

    const updated = setPriority(ticket, priority);
    const summary = `Priority changed from ${PRIORITY_LABELS[ticket.priority]} to ${PRIORITY_LABELS[priority]}`;
    const text = 'The due time was recalculated from when the ticket was reported.';
    return [
      putRow('tickets', { ...updated, isBreachNotified: ticket.isBreachNotified && isOverdue(updated, context.now) }),
      addTicketEvent(ticket, context, { type: 'note', summary, text }),
    ];
  },
};

export const markReviewed = {
  type: 'ticket.markReviewed',
  label: 'Mark as reviewed',
  roles: MANAGER_ROLES,
  schema: z.object({ ticketId: idSchema, reason: z.enum(['harm', 'late_report']) }),
  reads: { ticket: TICKET_READ },
  decide: (context) => {
    const { ticket, payload } = context;
    if (!ticket.reviewReasons.includes(payload.reason)) return [];

    const reviewReasons = ticket.reviewReasons.filter((reason) => reason !== payload.reason);
    const summary = payload.reason === 'harm' ? 'Harm flag reviewed' : 'Extra report reviewed';
    return [
      putRow('tickets', { ...ticket, reviewReasons, needsReview: reviewReasons.length > 0 }),
      addTicketEvent(ticket, context, { type: 'note', summary }),
    ];
  },
};

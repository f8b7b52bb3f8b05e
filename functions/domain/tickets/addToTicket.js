import { MANAGER_ROLES } from '../access/roles.js';
import { insertAttachments } from '../attachments/attachment.js';
import { NOT_FOUND, putRow, readRequired } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { createTicket, faultSchema } from './createTicket.js';
import { addTicketEvent } from './events.js';
import { isHigherPriority, PRIORITY_LABELS, setPriority } from './priority.js';
import { flagForReview } from './review.js';
import { isUnfinished } from './status.js';
import { isTicketParticipant, TICKET_READ } from './ticketAccess.js';

/** Adds a second report to an open ticket. It can make the ticket more urgent, and never less. */
export const addToTicket = {
  type: 'ticket.add',
  label: 'Add to ticket',
  roles: ['staff', ...MANAGER_ROLES],
  schema: faultSchema.extend({ ticketId: idSchema }),
  reads: {
    ticket: TICKET_READ,
    machine: readRequired('machines', ({ ticket }) => ticket.machineId),
    hospital: createTicket.reads.hospital,
  },
  getUserText: (payload) => payload.description,
  decide: (context) => {
    const { ticket, actor, payload } = context;
    if (!isTicketParticipant(ticket, actor)) return NOT_FOUND;
    // The ticket was finished while this waited in an outbox, so the fault gets a ticket of its own.
    if (!isUnfinished(ticket))
      return createTicket.decide({ ...context, payload: { ...payload, ticketId: context.commandId } });

    let updated =
      payload.diagnosisAnswers.length > 0 ? { ...ticket, diagnosisAnswers: payload.diagnosisAnswers } : ticket;
    const summaryParts = ['Reported again'];
    if (isHigherPriority(payload.priority, ticket.priority)) {
      updated = setPriority(updated, payload.priority);
      summaryParts.push(`raised to ${PRIORITY_LABELS[payload.priority]}`);
    }
    if (ticket.isMachineUsable && !payload.isMachineUsable) {
      updated = { ...updated, isMachineUsable: false };
      summaryParts.push('cannot be used');
    }
    if (payload.isHarmReported) {
      updated = flagForReview({ ...updated, isHarmReported: true }, 'harm');
      summaryParts.push('possible patient harm');
    }

    return [
      putRow('tickets', updated),
      addTicketEvent(ticket, context, {
        type: 'comment',
        summary: summaryParts.join(' · '),
        text: payload.description,
      }),
      ...insertAttachments(payload.attachments, { ticketId: ticket.id, hospitalId: ticket.hospitalId }, context),
    ];
  },
};

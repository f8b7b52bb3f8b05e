import { z } from 'zod';
import { NOT_FOUND, putRow, readRequired, refuse } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { copyHospital } from './copies.js';
import { checkMachineInService } from './createTicket.js';
import { addTicketEvent } from './events.js';
import { openTicket } from './openTicket.js';
import { acceptsLateSync, isTicketParticipant, TICKET_READ } from './ticketAccess.js';
import { transitionTicket } from './transitions.js';

const summary = 'Still broken: a new ticket was opened';

// The ticket may have been closed while this command waited in an outbox.
const closeAsStillBroken = (ticket, context) =>
  ticket.status === 'closed'
    ? [putRow('tickets', ticket), addTicketEvent(ticket, context, { type: 'note', summary })]
    : transitionTicket(ticket, ['closed'], context, { summary });

/** Closes a resolved ticket and opens a linked one for the same fault. */
export const reportStillBroken = {
  type: 'ticket.reportStillBroken',
  label: 'Still broken',
  roles: ['staff'],
  schema: z.object({ ticketId: idSchema, followUpTicketId: z.uuid() }),
  reads: {
    ticket: TICKET_READ,
    machine: readRequired('machines', ({ ticket }) => ticket.machineId),
    hospital: readRequired('hospitals', ({ ticket }) => ticket.hospitalId),
  },
  decide: (context) => {
    const { ticket, machine, hospital, actor, payload } = context;
    if (!isTicketParticipant(ticket, actor)) return NOT_FOUND;
    if (!acceptsLateSync(ticket, context.now)) return refuse('ticket_too_old', 'Report this as a new issue.');
    if (ticket.followUpTicketId)
      return refuse('already_reopened', 'A colleague has already reported it as still broken.');

    const closure =
      checkMachineInService(machine) ??
      closeAsStillBroken({ ...ticket, followUpTicketId: payload.followUpTicketId }, context);
    if (closure.refusal) return closure;

    const { priority, description, isMachineUsable } = ticket;
    const fields = {
      id: payload.followUpTicketId,
      previousTicketId: ticket.id,
      priority,
      description,
      isMachineUsable,
    };
    return [...closure, ...openTicket(machine, { ...fields, ...copyHospital(hospital) }, context)];
  },
};

import { z } from 'zod';
import { putRow } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common/fields.js';
import { addTicketEvent } from '../tickets/events.js';
import { isUnfinished } from '../tickets/status.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';
import { NOT_YOUR_JOB } from './advanceJob.js';

/** Flags a job to dispatch. The status table has no way back, so it stays the technician's until a handover. */
export const declineJob = {
  type: 'job.decline',
  label: 'Can’t take this',
  roles: ['technician'],
  schema: z.object({ ticketId: idSchema, reason: createRequiredTextSchema('Give a reason.', MAX_NOTE_LENGTH) }),
  reads: { ticket: TICKET_READ },
  getUserText: (payload) => payload.reason,
  decide: (context) => {
    const {
      ticket,
      actor,
      at,
      payload: { reason },
    } = context;
    if (ticket.technicianId !== actor.id || !isUnfinished(ticket)) return NOT_YOUR_JOB;
    return [
      putRow('tickets', { ...ticket, decline: { reason, at } }),
      addTicketEvent(ticket, context, { type: 'note', summary: 'Handed back to dispatch', text: reason }),
    ];
  },
};

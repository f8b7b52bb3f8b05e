import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { putRow, refuse } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema, MAX_NOTE_LENGTH, timestampSchema } from '../common/fields.js';
import { addTicketEvent } from '../tickets/events.js';
import { isPreviousTechnician, TICKET_READ } from '../tickets/ticketAccess.js';
import { getTransitionTime } from '../tickets/transitions.js';
import { NOT_YOUR_JOB } from './advanceJob.js';
import { getCurrentHold, HOLD_REASON_LABELS, updateCurrentHold } from './holds.js';

const MAX_HOLD_COUNT = 50;
const NOT_ON_HOLD = refuse('not_on_hold', 'This job is not on hold.');

export const holdJob = {
  type: 'job.hold',
  label: 'Put job on hold',
  roles: ['technician'],
  schema: z.object({
    ticketId: idSchema,
    reason: z.enum(Object.keys(HOLD_REASON_LABELS), 'Choose a reason.'),
    note: createRequiredTextSchema('Describe the work so far.', MAX_NOTE_LENGTH),
    returnAt: timestampSchema.nullable().default(null),
  }),
  reads: { ticket: TICKET_READ },
  getUserText: (payload) => payload.note,
  decide: (context) => {
    const {
      ticket,
      actor,
      payload: { reason, note, returnAt },
    } = context;
    if (ticket.technicianId !== actor.id) {
      const eventFields = { type: 'comment', summary: 'Work done before the handover', text: note };
      return isPreviousTechnician(ticket, context) ? [addTicketEvent(ticket, context, eventFields)] : NOT_YOUR_JOB;
    }
    if (ticket.status !== 'in_progress' || getCurrentHold(ticket))
      return refuse('not_in_progress', 'Only work in progress can be put on hold.');
    if (ticket.holds.length >= MAX_HOLD_COUNT)
      return refuse('too_many_holds', `A job can be put on hold at most ${MAX_HOLD_COUNT} times.`);

    const at = getTransitionTime(ticket, context);
    return [
      putRow('tickets', {
        ...ticket,
        statusChangedAt: at,
        holds: [...ticket.holds, { reason, returnAt, startedAt: at, endedAt: null }],
      }),
      addTicketEvent(ticket, context, {
        type: 'note',
        summary: `On hold: ${HOLD_REASON_LABELS[reason].toLowerCase()}`,
        text: note,
        at,
      }),
    ];
  },
};

export const resumeJob = {
  type: 'job.resume',
  label: 'Resume job',
  roles: ['technician'],
  schema: z.object({ ticketId: idSchema }),
  reads: { ticket: TICKET_READ },
  decide: (context) => {
    const { ticket, actor } = context;
    if (ticket.technicianId !== actor.id) return NOT_YOUR_JOB;
    if (!getCurrentHold(ticket)) return NOT_ON_HOLD;

    const at = getTransitionTime(ticket, context);
    return [
      putRow('tickets', { ...updateCurrentHold(ticket, { endedAt: at }), statusChangedAt: at, decline: null }),
      addTicketEvent(ticket, context, { type: 'note', summary: 'Work resumed', at }),
    ];
  },
};

export const planReturnVisit = {
  type: 'job.planReturnVisit',
  label: 'Plan return visit',
  roles: MANAGER_ROLES,
  schema: z.object({ ticketId: idSchema, returnAt: timestampSchema }),
  reads: { ticket: TICKET_READ },
  decide: ({ ticket, payload: { returnAt } }) =>
    getCurrentHold(ticket) ? [putRow('tickets', updateCurrentHold(ticket, { returnAt }))] : NOT_ON_HOLD,
};

import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { NOT_FOUND, putRow, readRequired, refuse } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema, MAX_NOTE_LENGTH, timestampSchema } from '../common/fields.js';
import { isActiveTechnician, NOT_A_TECHNICIAN, TECHNICIAN_READ } from '../dispatch/assignTicket.js';
import { handOver } from '../dispatch/handOverTicket.js';
import { copyTechnician } from '../tickets/copies.js';
import { moveVisit, updateVisit, VISIT_READ } from './visit.js';

// These commands all act on a visit that has not happened yet.
const defineVisitChange = ({ fields, reads, decide, roles = MANAGER_ROLES, ...definition }) => ({
  ...definition,
  roles,
  schema: z.object({ visitId: idSchema, ...fields }),
  reads: { visit: VISIT_READ, ...reads },
  decide: (context) => {
    const { visit, actor } = context;
    if (visit.isArchived || (actor.role === 'technician' && visit.technicianId !== actor.id)) return NOT_FOUND;
    return visit.status === 'done' ? refuse('visit_done', 'This visit is already done.') : decide(context);
  },
});

/** Assigns a visit. A repair visit and its ticket have one technician, so that is a handover too. */
export const assignVisit = defineVisitChange({
  type: 'visit.assign',
  label: 'Assign visit',
  fields: { technicianId: idSchema },
  reads: { technician: TECHNICIAN_READ, ticket: readRequired('tickets', ({ visit }) => visit.ticketId) },
  decide: (context) => {
    const { visit, ticket, technician } = context;
    if (!isActiveTechnician(technician)) return NOT_A_TECHNICIAN;
    const ticketChanges = ticket ? handOver(ticket, technician, context) : [];
    if (ticketChanges.refusal) return ticketChanges;
    return [
      putRow('visits', updateVisit(visit, { ...copyTechnician(technician), rescheduleRequest: null })),
      ...ticketChanges,
    ];
  },
});

export const rescheduleVisit = defineVisitChange({
  type: 'visit.reschedule',
  label: 'Move visit',
  fields: { plannedStart: timestampSchema },
  decide: ({ visit, payload }) => [putRow('visits', moveVisit(visit, payload.plannedStart))],
});

export const acknowledgeMissedVisit = defineVisitChange({
  type: 'visit.acknowledgeMiss',
  label: 'Leave visit as missed',
  decide: ({ visit }) =>
    visit.status === 'missed' ? [putRow('visits', updateVisit(visit, { isMissAcknowledged: true }))] : [],
});

export const requestReschedule = defineVisitChange({
  type: 'visit.requestReschedule',
  label: 'Reschedule request',
  roles: ['technician'],
  fields: { proposedStart: timestampSchema, reason: createRequiredTextSchema('Give a reason.', MAX_NOTE_LENGTH) },
  getUserText: (payload) => payload.reason,
  decide: ({ visit, payload: { proposedStart, reason } }) => [
    putRow('visits', updateVisit(visit, { rescheduleRequest: { proposedStart, reason } })),
  ],
});

export const answerRescheduleRequest = defineVisitChange({
  type: 'visit.answerRescheduleRequest',
  label: 'Answer reschedule request',
  fields: { proposedStart: timestampSchema, isApproved: z.boolean() },
  decide: ({ visit, payload: { proposedStart, isApproved } }) => {
    if (visit.rescheduleRequest?.proposedStart !== proposedStart)
      return refuse('request_changed', 'This request was already answered or changed.');
    return [
      putRow('visits', isApproved ? moveVisit(visit, proposedStart) : updateVisit(visit, { rescheduleRequest: null })),
    ];
  },
});

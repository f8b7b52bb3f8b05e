import { z } from 'zod';
import { coversRegion } from '../access/regions.js';
import { createAttachmentListSchema, insertAttachments } from '../attachments/attachment.js';
import { insertRow, putRow, refuse } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema } from '../common/fields.js';
import { HOUR_MS } from '../common/time.js';
import { AUTO_CLOSE_HOURS } from '../tickets/closeTicket.js';
import { addTicketEvent } from '../tickets/events.js';
import { flagForReview } from '../tickets/review.js';
import { isUnfinished, UNFINISHED_STATUSES } from '../tickets/status.js';
import { acceptsLateSync, TICKET_READ } from '../tickets/ticketAccess.js';
import { getTransitionTime, transitionTicket } from '../tickets/transitions.js';
import { NOT_YOUR_JOB } from './advanceJob.js';
import { updateCurrentHold } from './holds.js';
import { buildReport, partsSchema, readingsSchema, REPAIR_OUTCOME_LABELS, signOffSchema } from './reportFields.js';

const MAX_WORK_DONE_LENGTH = 4000;
const MINUTES_MESSAGE = 'Enter the time on site in whole minutes, up to 100,000.';

/** True until the technician has arrived. */
export const canFinishWithoutVisit = (ticket) => ['assigned', 'accepted', 'en_route'].includes(ticket.status);

const resolveTicket = (context) => {
  const { ticket, payload, now } = context;
  const resolvedAt = getTransitionTime(ticket, context);
  const resolvedTicket = {
    ...updateCurrentHold(ticket, { endedAt: resolvedAt }),
    resolvedAt,
    autoCloseAt: now + AUTO_CLOSE_HOURS * HOUR_MS,
    outcome: payload.outcome,
    wasOutOfUse: payload.wasOutOfUse ?? !ticket.isMachineUsable,
    wasFinishedWithoutVisit: payload.isWithoutVisit,
    decline: null,
    etaMinutes: null,
  };
  if (!payload.isWithoutVisit) return transitionTicket(resolvedTicket, ['resolved'], context);
  if (!canFinishWithoutVisit(ticket))
    return refuse('already_visited', 'This job has had a visit, so it needs a full report.');

  const remainingStatuses = [...UNFINISHED_STATUSES.slice(UNFINISHED_STATUSES.indexOf(ticket.status) + 1), 'resolved'];
  return transitionTicket(resolvedTicket, remainingStatuses, context, { summary: 'Finished without a visit' });
};

// Offline, a technician can finish a job that was meanwhile handed over or cancelled, or an offer that another
// technician took first. The work was done, so its record is kept.
const flagLateReport = (context) => {
  const { ticket, actor } = context;
  const couldHaveHadJob =
    [ticket.technicianId, ...ticket.previousTechnicianIds].includes(actor.id) || coversRegion(actor, ticket.region);
  if (!couldHaveHadJob || !acceptsLateSync(ticket, context.now)) return NOT_YOUR_JOB;
  return [
    putRow('tickets', flagForReview(ticket, 'late_report')),
    addTicketEvent(ticket, context, { type: 'note', summary: 'Report from a technician who no longer had the job' }),
  ];
};

export const submitReport = {
  type: 'report.submit',
  label: 'Service report',
  roles: ['technician'],
  schema: z.object({
    reportId: z.uuid(),
    ticketId: idSchema,
    isWithoutVisit: z.boolean().default(false),
    outcome: z.enum(Object.keys(REPAIR_OUTCOME_LABELS), 'Choose the outcome.').default('repaired'),
    workDone: createRequiredTextSchema('Describe the work you did.', MAX_WORK_DONE_LENGTH),
    attachments: createAttachmentListSchema({ minPhotoCount: 1, maxVideoCount: 0 }),
    parts: partsSchema,
    readings: readingsSchema,
    wasOutOfUse: z.boolean().nullable().default(null),
    minutesOnSite: z.int(MINUTES_MESSAGE).min(0, MINUTES_MESSAGE).max(100_000, MINUTES_MESSAGE),
    ...signOffSchema.shape,
  }),
  reads: { ticket: TICKET_READ },
  getUserText: (payload) => payload.workDone,
  decide: (context) => {
    const { ticket, actor, payload, at } = context;
    const isLate = ticket.technicianId !== actor.id || !isUnfinished(ticket);
    const ticketChanges = isLate ? flagLateReport(context) : resolveTicket(context);
    if (ticketChanges.refusal) return ticketChanges;

    const { reportId, attachments, ...details } = payload;
    const { hospitalId, machineId } = ticket;
    const report = buildReport(actor, {
      ...details,
      ...(payload.isWithoutVisit && { minutesOnSite: 0, signature: null }),
      id: reportId,
      hospitalId,
      machineId,
      isLate,
      submittedAt: isLate ? Math.max(at, ticket.createdAt) : getTransitionTime(ticket, context),
    });
    return [
      ...ticketChanges,
      insertRow('reports', report),
      ...insertAttachments(attachments, { ticketId: ticket.id, reportId, hospitalId }, context),
    ];
  },
};

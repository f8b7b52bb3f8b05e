import { z } from 'zod';
import { createAttachmentListSchema, insertAttachments } from '../attachments/attachment.js';
import { insertRow } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema } from '../common/fields.js';
import { HOUR_MS } from '../common/time.js';
import { AUTO_CLOSE_HOURS } from '../tickets/closeTicket.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';
import { getTransitionTime, transitionTicket } from '../tickets/transitions.js';
import { NOT_YOUR_JOB } from './advanceJob.js';

const MAX_PART_COUNT = 50;
const MAX_WORK_DONE_LENGTH = 4000;
const QUANTITY_MESSAGE = 'Enter a quantity from 1 to 9,999.';
const MINUTES_MESSAGE = 'Enter the time on site in whole minutes, up to 100,000.';

const partSchema = z.object({
  name: createRequiredTextSchema('Name the part.'),
  qty: z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(9999, QUANTITY_MESSAGE),
});

export const submitReport = {
  type: 'report.submit',
  label: 'Service report',
  roles: ['technician'],
  schema: z.object({
    reportId: z.uuid(),
    ticketId: idSchema,
    workDone: createRequiredTextSchema('Describe the work you did.', MAX_WORK_DONE_LENGTH),
    parts: z.array(partSchema).max(MAX_PART_COUNT, `List at most ${MAX_PART_COUNT} parts.`).default([]),
    minutesOnSite: z.int(MINUTES_MESSAGE).min(0, MINUTES_MESSAGE).max(100_000, MINUTES_MESSAGE),
    signatoryName: createRequiredTextSchema('Enter who signed for the hospital.'),
    attachments: createAttachmentListSchema({ minPhotoCount: 1, maxVideoCount: 0 }),
  }),
  reads: { ticket: TICKET_READ },
  getUserText: (payload) => payload.workDone,
  decide: (context) => {
    const { ticket, actor, payload, now } = context;
    if (ticket.technicianId !== actor.id) return NOT_YOUR_JOB;

    const resolvedAt = getTransitionTime(ticket, context);
    const autoCloseAt = now + AUTO_CLOSE_HOURS * HOUR_MS;
    const transition = transitionTicket({ ...ticket, resolvedAt, autoCloseAt }, ['resolved'], context);
    if (transition.refusal) return transition;

    const { reportId, attachments, ...details } = payload;
    const { hospitalId, machineId } = ticket;
    const report = {
      ...details,
      id: reportId,
      hospitalId,
      machineId,
      technicianId: actor.id,
      technicianName: actor.displayName,
      submittedAt: resolvedAt,
    };
    return [
      ...transition,
      insertRow('reports', report),
      ...insertAttachments(attachments, { ticketId: ticket.id, reportId, hospitalId }, context),
    ];
  },
};

import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { createAttachmentListSchema, insertAttachments } from '../attachments/attachment.js';
import { insertRow, NOT_FOUND, readRequired, refuse } from '../commands/definition.js';
import { createSelectionSchema, MAX_NOTE_LENGTH } from '../common/fields.js';
import { diagnosisAnswersSchema } from '../guides/answers.js';
import { copyHospital, copyMachine } from './copies.js';
import { addTicketEvent } from './events.js';
import { getSlaDueAt, PRIORITIES } from './priority.js';
import { getTicketReference } from './reference.js';

export const MIN_DESCRIPTION_LENGTH = 20;

export const descriptionSchema = z
  .string()
  .trim()
  .min(MIN_DESCRIPTION_LENGTH, `Describe the problem in at least ${MIN_DESCRIPTION_LENGTH} characters.`)
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

/**
 * Returns the changes that open a ticket on `context.machine`: the ticket and its first event.
 * @param {object} fields Needs `id`, `priority`, `description`, `region` and the `hospital` copy.
 */
export const openTicket = (fields, context) => {
  const { actor, machine, at, now } = context;
  const ticket = {
    reference: getTicketReference(fields.id),
    hospitalId: machine.hospitalId,
    machineId: machine.id,
    machine: copyMachine(machine),
    createdBy: actor.id,
    createdByName: actor.displayName,
    technicianId: null,
    technician: null,
    isMachineUsable: true,
    isHarmReported: false,
    diagnosisAnswers: [],
    status: 'open',
    statusTimes: { open: now },
    statusChangedAt: now,
    etaMinutes: null,
    reportedAt: at,
    createdAt: now,
    slaDueAt: getSlaDueAt(fields.priority, now),
    resolvedAt: null,
    autoCloseAt: null,
    version: 1,
    ...fields,
  };
  return [
    insertRow('tickets', ticket),
    addTicketEvent(ticket, context, { type: 'status', toStatus: 'open', summary: 'Reported' }),
  ];
};

export const createTicket = {
  type: 'ticket.create',
  label: 'New ticket',
  roles: ['staff', ...MANAGER_ROLES],
  schema: z.object({
    ticketId: z.uuid(),
    machineId: createSelectionSchema('Choose the machine.'),
    priority: z.enum(PRIORITIES, 'Choose a priority.'),
    description: descriptionSchema,
    isMachineUsable: z.boolean().default(true),
    isHarmReported: z.boolean().default(false),
    diagnosisAnswers: diagnosisAnswersSchema.default([]),
    attachments: createAttachmentListSchema().default([]),
  }),
  reads: {
    machine: readRequired('machines', ({ payload }) => payload.machineId),
    hospital: readRequired('hospitals', ({ machine }) => machine.hospitalId),
  },
  getUserText: (payload) => payload.description,
  decide: (context) => {
    const { payload, actor, machine, hospital } = context;
    if (actor.role === 'staff' && machine.hospitalId !== actor.hospitalId) return NOT_FOUND;
    if (machine.isArchived || hospital.isArchived) return NOT_FOUND;
    if (machine.status === 'retired') return refuse('machine_retired', 'This machine is retired and takes no tickets.');

    const { ticketId, attachments, ...details } = payload;
    const fields = { ...details, id: ticketId, region: hospital.region, hospital: copyHospital(hospital) };
    return [
      ...openTicket(fields, context),
      ...insertAttachments(attachments, { ticketId, hospitalId: hospital.id }, context),
    ];
  },
};

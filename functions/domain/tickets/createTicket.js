import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { createAttachmentListSchema, insertAttachments } from '../attachments/attachment.js';
import { insertRow, NOT_FOUND, readRequired, refuse } from '../commands/definition.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createSelectionSchema,
  MAX_NOTE_LENGTH,
} from '../common/fields.js';
import { buildProvisionalMachine } from '../equipment/saveMachine.js';
import { diagnosisAnswersSchema } from '../guides/answers.js';
import { copyHospital } from './copies.js';
import { openTicket } from './openTicket.js';
import { PRIORITIES } from './priority.js';

const MIN_DESCRIPTION_LENGTH = 20;

/** What a reporter says about a fault. */
export const faultSchema = z.object({
  description: z
    .string()
    .trim()
    .min(MIN_DESCRIPTION_LENGTH, `Describe the problem in at least ${MIN_DESCRIPTION_LENGTH} characters.`)
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
  priority: z.enum(PRIORITIES, 'Choose a priority.'),
  isMachineUsable: z.boolean().default(true),
  isHarmReported: z.boolean().default(false),
  diagnosisAnswers: diagnosisAnswersSchema.default([]),
  attachments: createAttachmentListSchema().default([]),
});

/** Returns a refusal if `machine` can take no ticket, or null. */
export const checkMachineInService = (machine) => {
  if (machine.isArchived) return NOT_FOUND;
  return machine.status === 'retired'
    ? refuse('machine_retired', 'This machine is retired and takes no tickets.')
    : null;
};

const reportFault = (machine, context) => {
  const { payload, hospital } = context;
  const { attachments, ...fault } = faultSchema.parse(payload);
  return [
    ...openTicket(machine, { ...fault, id: payload.ticketId, ...copyHospital(hospital) }, context),
    ...insertAttachments(attachments, { ticketId: payload.ticketId, hospitalId: hospital.id }, context),
  ];
};

export const createTicket = {
  type: 'ticket.create',
  label: 'New ticket',
  roles: ['staff', ...MANAGER_ROLES],
  schema: z.object({
    ticketId: z.uuid(),
    machineId: createSelectionSchema('Choose the machine.'),
    ...faultSchema.shape,
  }),
  reads: {
    machine: readRequired('machines', ({ payload }) => payload.machineId),
    hospital: readRequired('hospitals', ({ machine }) => machine.hospitalId),
  },
  getUserText: (payload) => payload.description,
  decide: (context) => {
    const { actor, machine, hospital } = context;
    if (hospital.isArchived || (actor.role === 'staff' && hospital.id !== actor.hospitalId)) return NOT_FOUND;
    return checkMachineInService(machine) ?? reportFault(machine, context);
  },
};

/** Files a ticket against a new provisional machine, which a manager completes later. */
export const createUnlistedTicket = {
  type: 'ticket.createUnlisted',
  label: 'New ticket',
  roles: ['staff'],
  schema: z.object({
    ticketId: z.uuid(),
    machineId: z.uuid(),
    machineName: createRequiredTextSchema('Say what the machine is.'),
    location: createOptionalTextSchema(),
    ...faultSchema.shape,
  }),
  reads: { hospital: readRequired('hospitals', ({ actor }) => actor.hospitalId) },
  getUserText: (payload) => payload.description,
  decide: (context) => {
    const { payload, hospital, now } = context;
    if (hospital.isArchived) return NOT_FOUND;
    const machine = buildProvisionalMachine(
      { id: payload.machineId, hospitalId: hospital.id, name: payload.machineName, location: payload.location },
      now,
    );
    return [insertRow('machines', machine), ...reportFault(machine, context)];
  },
};

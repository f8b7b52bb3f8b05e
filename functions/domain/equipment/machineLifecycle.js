import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { archiveRow, insertRow, NOT_FOUND, putRow, readRequired, refuse } from '../commands/definition.js';
import { createOptionalTextSchema, createSelectionSchema, idSchema } from '../common/fields.js';
import { hasUnfinishedTickets, setRetirement } from './machineStatus.js';

const MACHINE_READ = readRequired('machines', ({ payload }) => payload.id);

export const MACHINE_HAS_OPEN_TICKETS = refuse(
  'has_open_tickets',
  'Finish or cancel this machine’s open tickets first.',
);

export const setMachineRetired = {
  type: 'machine.setRetired',
  label: 'Retire or reinstate machine',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema, isRetired: z.boolean() }),
  reads: { machine: MACHINE_READ },
  decide: ({ machine, payload, now }) => [
    putRow('machines', setRetirement(machine, payload.isRetired ? (machine.retiredAt ?? now) : null)),
  ],
};

export const deleteMachine = {
  type: 'machine.delete',
  label: 'Delete machine',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema }),
  reads: { machine: MACHINE_READ },
  decide: ({ machine, now }) =>
    hasUnfinishedTickets(machine) ? MACHINE_HAS_OPEN_TICKETS : [archiveRow('machines', machine, now)],
};

/** A move makes a new row with the same label code, so the new hospital can read none of the old one's history. */
export const moveMachine = {
  type: 'machine.move',
  label: 'Move machine',
  roles: MANAGER_ROLES,
  schema: z.object({
    id: idSchema,
    newId: z.uuid(),
    hospitalId: createSelectionSchema('Choose the hospital.'),
    location: createOptionalTextSchema(),
  }),
  reads: { machine: MACHINE_READ, hospital: readRequired('hospitals', ({ payload }) => payload.hospitalId) },
  decide: ({ machine, hospital, payload, now }) => {
    if (machine.isArchived || hospital.isArchived) return NOT_FOUND;
    if (machine.hospitalId === hospital.id) return refuse('same_hospital', 'The machine is already at that hospital.');
    if (hasUnfinishedTickets(machine)) return MACHINE_HAS_OPEN_TICKETS;

    const movedMachine = {
      ...machine,
      id: payload.newId,
      hospitalId: hospital.id,
      location: payload.location,
      recentServices: [],
      createdAt: now,
    };
    return [archiveRow('machines', machine, now), insertRow('machines', movedMachine)];
  },
};

import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { archiveRow, NOT_FOUND, putRow, readOptional, readRequired, upsertRow } from '../commands/definition.js';
import { createSelectionSchema, dateSchema, idSchema } from '../common/fields.js';
import { CONTRACT_TYPES } from './coverage.js';
import { getRoundDates } from './rounds.js';

// A contract's visits are planned in one transaction, which Firestore limits to 10 MB.
const MAX_MACHINE_COUNT = 2000;
const MAX_ROUND_COUNT = 120;
const MAX_PLANNED_SERVICE_COUNT = 24_000;

const VISITS_MESSAGE = 'Enter a whole number from 0 to 12.';
const CONTRACT_READ = readRequired('contracts', ({ payload }) => payload.id);

const isWithinPlanningLimits = (contract) => {
  const roundCount = getRoundDates(contract).length;
  return roundCount <= MAX_ROUND_COUNT && roundCount * contract.machineIds.length <= MAX_PLANNED_SERVICE_COUNT;
};

export const saveContract = {
  type: 'contract.save',
  label: 'Save contract',
  roles: MANAGER_ROLES,
  schema: z
    .object({
      id: z.uuid(),
      hospitalId: createSelectionSchema('Choose the hospital.'),
      type: z.enum(CONTRACT_TYPES, 'Choose a type.'),
      startDate: dateSchema,
      endDate: dateSchema,
      visitsPerYear: z.int(VISITS_MESSAGE).min(0, VISITS_MESSAGE).max(12, VISITS_MESSAGE),
      machineIds: z
        .array(idSchema)
        .min(1, 'Choose at least one machine.')
        .max(MAX_MACHINE_COUNT, `A contract can cover at most ${MAX_MACHINE_COUNT} machines.`)
        .transform((ids) => [...new Set(ids)]),
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: 'The end cannot be before the start.',
    })
    .refine(isWithinPlanningLimits, {
      path: ['visitsPerYear'],
      error: `A contract can plan at most ${MAX_ROUND_COUNT} rounds and ${MAX_PLANNED_SERVICE_COUNT} machine services. Split it in two.`,
      when: ({ issues }) => issues.length === 0,
    }),
  reads: {
    contract: readOptional('contracts', ({ payload }) => payload.id),
    hospital: readRequired('hospitals', ({ payload }) => payload.hospitalId),
    machines: readRequired('machines', ({ payload }) => payload.machineIds),
  },
  decide: ({ contract, hospital, machines, payload, now }) => {
    if (contract?.isArchived || hospital.isArchived) return NOT_FOUND;
    if ([contract, ...machines].some((row) => row && row.hospitalId !== hospital.id)) return NOT_FOUND;
    return [
      upsertRow('contracts', contract, payload, { acknowledgedEndDate: null, isArchived: false, createdAt: now }),
    ];
  },
};

export const deleteContract = {
  type: 'contract.delete',
  label: 'Delete contract',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema }),
  reads: { contract: CONTRACT_READ },
  decide: ({ contract, now }) => [archiveRow('contracts', contract, now)],
};

/** Takes a contract that will not be renewed off the "Needs attention" list. */
export const acknowledgeContractEnd = {
  type: 'contract.acknowledgeEnd',
  label: 'Let contract end',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema }),
  reads: { contract: CONTRACT_READ },
  decide: ({ contract }) => [putRow('contracts', { ...contract, acknowledgedEndDate: contract.endDate })],
};

import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { NOT_FOUND, readOptional, readRequired, refuse, upsertRow } from '../commands/definition.js';
import { createOptionalTextSchema, createSelectionSchema, dateSchema, idSchema } from '../common/fields.js';
import { getModelName } from './saveModel.js';

/** Returns the fields that a new machine row starts with and that no form edits. */
const getNewMachineDefaults = (machineId, now) => ({
  labelCode: machineId,
  status: 'operational',
  retiredAt: null,
  unfinishedTickets: {},
  recentServices: [],
  isProvisional: false,
  isArchived: false,
  createdAt: now,
});

const UNKNOWN_DETAILS = {
  modelId: null,
  kind: '',
  serial: '',
  assetTag: '',
  udi: '',
  installedAt: null,
  warrantyEnd: null,
};

/** Returns a machine known only by `fields`: its `id`, `hospitalId`, and the `name` and `location` that staff gave. */
export const buildProvisionalMachine = (fields, now) => ({
  ...getNewMachineDefaults(fields.id, now),
  ...UNKNOWN_DETAILS,
  ...fields,
  isProvisional: true,
});

export const saveMachine = {
  type: 'machine.save',
  label: 'Save machine',
  roles: MANAGER_ROLES,
  schema: z.object({
    id: idSchema,
    hospitalId: createSelectionSchema('Choose the hospital.'),
    modelId: createSelectionSchema('Choose the model.'),
    serial: createOptionalTextSchema(),
    location: createOptionalTextSchema(),
    assetTag: createOptionalTextSchema(),
    udi: createOptionalTextSchema(),
    installedAt: dateSchema.nullable().default(null),
    warrantyEnd: dateSchema.nullable().default(null),
  }),
  reads: {
    machine: readOptional('machines', ({ payload }) => payload.id),
    hospital: readRequired('hospitals', ({ payload }) => payload.hospitalId),
    model: readRequired('machineModels', ({ payload }) => payload.modelId),
  },
  getUserText: (payload) => payload.serial,
  decide: ({ machine, hospital, model, payload, now }) => {
    if (machine?.isArchived || hospital.isArchived || model.isArchived) return NOT_FOUND;
    if (machine && machine.hospitalId !== hospital.id) {
      return refuse('hospital_changed', 'Editing a machine cannot change its hospital.');
    }
    const fields = { ...payload, name: getModelName(model), kind: model.kind, isProvisional: false };
    return [upsertRow('machines', machine, fields, getNewMachineDefaults(payload.id, now))];
  },
};

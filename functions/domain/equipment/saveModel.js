import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { NOT_FOUND, readOptional, upsertRow } from '../commands/definition.js';
import { createOptionalTextSchema, createRequiredTextSchema, idSchema } from '../common/fields.js';

/** Returns the name that a model, and every machine of that model, is shown by. */
export const getModelName = (model) => `${model.manufacturer} ${model.modelName}`;

export const saveModel = {
  type: 'model.save',
  label: 'Save model',
  roles: MANAGER_ROLES,
  schema: z.object({
    id: idSchema,
    manufacturer: createRequiredTextSchema('Enter the manufacturer.'),
    modelName: createRequiredTextSchema('Enter the model’s name.'),
    kind: createOptionalTextSchema(),
  }),
  reads: { model: readOptional('machineModels', ({ payload }) => payload.id) },
  getUserText: getModelName,
  decide: ({ model, payload, now }) => {
    if (model?.isArchived) return NOT_FOUND;
    return [upsertRow('machineModels', model, payload, { guideId: null, isArchived: false, createdAt: now })];
  },
};

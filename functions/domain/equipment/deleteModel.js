import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { archiveRow, readRequired, refuse } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';

export const MODEL_IN_USE = refuse('model_in_use', 'A model that machines still use cannot be deleted.');

export const deleteModel = {
  type: 'model.delete',
  label: 'Delete model',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema }),
  reads: { model: readRequired('machineModels', ({ payload }) => payload.id) },
  decide: ({ model, now }) => [archiveRow('machineModels', model, now)],
  guard: async ({ model, findRows }) => {
    const machines = await findRows({
      collection: 'machines',
      where: [
        ['modelId', '==', model.id],
        ['isArchived', '==', false],
      ],
      limit: 1,
    });
    return machines.length > 0 ? MODEL_IN_USE : null;
  },
};

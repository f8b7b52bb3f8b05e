import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { putRow, readRequired } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';

export const deleteGuide = {
  type: 'guide.delete',
  label: 'Delete guide',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema }),
  reads: {
    guide: readRequired('guides', ({ payload }) => payload.id),
    model: readRequired('machineModels', ({ guide }) => guide.modelId),
  },
  decide: ({ guide, model }) => [
    putRow('guides', { ...guide, isArchived: true }),
    putRow('machineModels', { ...model, guideId: null }),
  ],
};

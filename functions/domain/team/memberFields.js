import { z } from 'zod';
import { isManager, ROLES } from '../access/roles.js';
import { refuse } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema, phoneSchema } from '../common/fields.js';

// A Firestore `in` filter takes 30 values, and the offers query adds the wildcard region.
const MAX_REGION_COUNT = 25;

export const ADMIN_REQUIRED = refuse('forbidden', 'Only an admin can add or change a manager or an admin.');

/** True when `actor` may grant, change or remove the role that `person` has. */
export const canManageRole = (actor, person) => actor.role === 'admin' || !isManager(person);

/** Returns the schema of the fields that a manager sets on a member, plus `extraFields`. */
export const createMemberSchema = (extraFields) =>
  z
    .object({
      displayName: createRequiredTextSchema('Enter their name.'),
      ...extraFields,
      phone: phoneSchema,
      role: z.enum(ROLES, 'Choose a role.'),
      hospitalId: idSchema.nullable().default(null),
      regionNames: z
        .array(createRequiredTextSchema('Name the region.'))
        .max(MAX_REGION_COUNT, `Choose at most ${MAX_REGION_COUNT} regions.`)
        .default([]),
    })
    .refine(({ role, hospitalId }) => role !== 'staff' || hospitalId !== null, {
      path: ['hospitalId'],
      error: 'Choose their hospital.',
    });

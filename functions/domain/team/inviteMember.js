import { z } from 'zod';
import { isManager, MANAGER_ROLES, ROLES } from '../access/roles.js';
import { insertRow, NOT_FOUND, readRequired, refuse } from '../commands/definition.js';
import { createRequiredTextSchema, emailSchema, idSchema, phoneSchema } from '../common/fields.js';
import { getAccessFields } from './membership.js';

// A Firestore `in` filter takes 30 values, and the offers query adds the wildcard region.
const MAX_REGION_COUNT = 25;

export const inviteMember = {
  type: 'invite.create',
  label: 'Invitation',
  roles: MANAGER_ROLES,
  schema: z
    .object({
      id: z.uuid(),
      email: emailSchema,
      displayName: createRequiredTextSchema('Enter their name.'),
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
    }),
  reads: {
    organization: readRequired('organizations', ({ actor }) => actor.orgId),
    hospital: readRequired('hospitals', ({ payload }) => payload.hospitalId),
  },
  getUserText: (payload) => payload.email,
  decide: ({ organization, hospital, actor, payload, now }) => {
    if (isManager(payload) && actor.role !== 'admin') {
      return refuse('forbidden', 'Only an admin can invite a manager or an admin.');
    }
    if (hospital?.isArchived) return NOT_FOUND;
    return [
      insertRow('invites', {
        ...payload,
        ...getAccessFields(payload),
        organizationName: organization.name,
        invitedByName: actor.displayName,
        status: 'pending',
        sentAt: now,
      }),
    ];
  },
};

import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { putRow, readRequired } from '../commands/definition.js';
import { phoneSchema } from '../common/fields.js';
import { newOrganizationSchema } from './organization.js';

export const updateOrganization = {
  type: 'organization.update',
  label: 'Company settings',
  roles: MANAGER_ROLES,
  schema: newOrganizationSchema
    .pick({ name: true, timeZone: true })
    .extend({ onCallPhone: phoneSchema, trafficFactor: z.number().min(0.5).max(3) }),
  reads: { organization: readRequired('organizations', ({ actor }) => actor.orgId) },
  decide: ({ organization, payload }) => [putRow('organizations', { ...organization, ...payload })],
};

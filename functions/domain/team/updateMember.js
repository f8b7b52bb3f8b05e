import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { NOT_FOUND, putRow, readRequired, refuse } from '../commands/definition.js';
import { dateSchema, idSchema } from '../common/fields.js';
import { ADMIN_REQUIRED, canManageRole, createMemberSchema } from './memberFields.js';
import { getAccessFields } from './membership.js';

const MEMBER_READ = readRequired('memberships', ({ payload }) => payload.id);

export const LAST_ADMIN = refuse('last_admin', 'The last admin cannot be removed. Make someone else an admin first.');

const checkAnotherAdminRemains = async ({ member, findRows }) => {
  if (member.role !== 'admin') return null;
  const admins = await findRows({
    collection: 'memberships',
    where: [
      ['role', '==', 'admin'],
      ['active', '==', true],
    ],
    limit: 2,
  });
  return admins.some((admin) => admin.id !== member.id) ? null : LAST_ADMIN;
};

// Someone who founded a company by mistake must be able to leave it and take their invitation.
const isUnusedCompany = async ({ findRows }) => {
  const [members, hospitals, invites] = await Promise.all([
    findRows({ collection: 'memberships', where: [], limit: 2 }),
    findRows({ collection: 'hospitals', where: [['isArchived', '==', false]], limit: 1 }),
    findRows({ collection: 'invites', where: [['status', '==', 'pending']], limit: 1 }),
  ]);
  return members.length === 1 && hospitals.length === 0 && invites.length === 0;
};

export const updateMember = {
  type: 'member.update',
  label: 'Change team member',
  roles: MANAGER_ROLES,
  schema: createMemberSchema({ id: idSchema }),
  reads: {
    member: MEMBER_READ,
    hospital: readRequired('hospitals', ({ payload }) => getAccessFields(payload).hospitalId),
  },
  getUserText: (payload) => payload.displayName,
  decide: ({ member, hospital, actor, payload }) => {
    if (!canManageRole(actor, member) || !canManageRole(actor, payload)) return ADMIN_REQUIRED;
    if (hospital?.isArchived) return NOT_FOUND;
    return [putRow('memberships', { ...member, ...payload, ...getAccessFields(payload) })];
  },
  guard: async (context) => (context.payload.role === 'admin' ? null : checkAnotherAdminRemains(context)),
};

export const setMemberActive = {
  type: 'member.setActive',
  label: 'Deactivate or reactivate member',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema, active: z.boolean() }),
  reads: { member: MEMBER_READ, hospital: readRequired('hospitals', ({ member }) => member.hospitalId) },
  decide: ({ member, hospital, actor, payload: { active } }) => {
    if (!canManageRole(actor, member)) return ADMIN_REQUIRED;
    if (active && hospital?.isArchived)
      return refuse('hospital_deleted', 'Their hospital was deleted. Choose another for them first.');
    return [putRow('memberships', { ...member, active })];
  },
  guard: async (context) =>
    context.payload.active || (await isUnusedCompany(context)) ? null : checkAnotherAdminRemains(context),
};

export const setAwayUntil = {
  type: 'member.setAwayUntil',
  label: 'Away until',
  roles: ['technician'],
  schema: z.object({ awayUntil: dateSchema.nullable() }),
  decide: ({ actor, payload }) => [putRow('memberships', { ...actor, ...payload })],
};

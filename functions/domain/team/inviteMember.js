import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { insertRow, NOT_FOUND, putRow, readRequired, refuse } from '../commands/definition.js';
import { emailSchema, idSchema } from '../common/fields.js';
import { MINUTE_MS } from '../common/time.js';
import { ADMIN_REQUIRED, canManageRole, createMemberSchema } from './memberFields.js';
import { getAccessFields } from './membership.js';

const MAX_PENDING_INVITE_COUNT = 500;

export const inviteMember = {
  type: 'invite.create',
  label: 'Invitation',
  roles: MANAGER_ROLES,
  schema: createMemberSchema({ id: z.uuid(), email: emailSchema }),
  reads: {
    organization: readRequired('organizations', ({ actor }) => actor.orgId),
    hospital: readRequired('hospitals', ({ payload }) => getAccessFields(payload).hospitalId),
  },
  getUserText: (payload) => payload.email,
  decide: ({ organization, hospital, actor, payload, now }) => {
    if (!canManageRole(actor, payload)) return ADMIN_REQUIRED;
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
  // Both queries are limited to the sender's company, so a refusal says nothing about the address elsewhere.
  guard: async ({ payload, findRows }) => {
    const [members, invites] = await Promise.all([
      findRows({ collection: 'memberships', where: [['email', '==', payload.email]], limit: 1 }),
      findRows({ collection: 'invites', where: [['status', '==', 'pending']] }),
    ]);
    if (members.length > 0) return refuse('already_in_team', 'Someone with this address is already under Team.');
    if (invites.some(({ email }) => email === payload.email))
      return refuse('already_invited', 'This address already has an invitation.');
    return invites.length < MAX_PENDING_INVITE_COUNT
      ? null
      : refuse('too_many_invites', `At most ${MAX_PENDING_INVITE_COUNT} invitations can wait at once.`);
  },
};

const defineInviteChange = (type, label, decide) => ({
  type,
  label,
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema }),
  reads: { invite: readRequired('invites', ({ payload }) => payload.id) },
  decide: ({ invite, actor, now }) => {
    if (!canManageRole(actor, invite)) return ADMIN_REQUIRED;
    return invite.status === 'pending'
      ? decide(invite, now)
      : refuse('invite_ended', 'This invitation was already taken or withdrawn.');
  },
});

export const resendInvite = defineInviteChange('invite.resend', 'Resend invitation', (invite, now) =>
  now - invite.sentAt < MINUTE_MS
    ? refuse('rate_limited', 'Wait a minute before sending it again.')
    : [putRow('invites', { ...invite, sentAt: now })],
);

export const withdrawInvite = defineInviteChange('invite.withdraw', 'Withdraw invitation', (invite) => [
  putRow('invites', { ...invite, status: 'withdrawn' }),
]);

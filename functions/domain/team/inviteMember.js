import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { insertRow, NOT_FOUND, putRow, readRequired, refuse } from '../commands/definition.js';
import { emailSchema, idSchema } from '../common/fields.js';
import { DAY_MS, MINUTE_MS } from '../common/time.js';
import { ADMIN_REQUIRED, canManageRole, createMemberSchema } from './memberFields.js';
import { getAccessFields } from './membership.js';

// Anyone can found a company, so the mail that one can cause is limited.
const MAX_DAILY_INVITE_COUNT = 300;
const MAX_SEND_COUNT = 3;

export const ALREADY_IN_TEAM = refuse('already_in_team', 'Someone with this address is already under Team.');
export const ALREADY_INVITED = refuse('already_invited', 'This address already has an invitation.');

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
        sendCount: 1,
      }),
    ];
  },
  // The queries are limited to the sender's company, so a refusal says nothing about the address elsewhere.
  guard: async ({ payload: { email }, now, findRows }) => {
    const [members, pendingInvites, recentInvites] = await Promise.all([
      findRows({ collection: 'memberships', where: [['email', '==', email]], limit: 1 }),
      findRows({
        collection: 'invites',
        where: [
          ['email', '==', email],
          ['status', '==', 'pending'],
        ],
        limit: 1,
      }),
      findRows({ collection: 'invites', where: [['sentAt', '>', now - DAY_MS]] }),
    ]);
    if (members.length > 0) return ALREADY_IN_TEAM;
    if (pendingInvites.length > 0) return ALREADY_INVITED;
    if (recentInvites.filter((invite) => invite.email === email).length >= MAX_SEND_COUNT) {
      return refuse('rate_limited', `One address can be invited ${MAX_SEND_COUNT} times a day.`);
    }
    return recentInvites.length < MAX_DAILY_INVITE_COUNT
      ? null
      : refuse('rate_limited', `A company can invite ${MAX_DAILY_INVITE_COUNT} people a day.`);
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

export const resendInvite = defineInviteChange('invite.resend', 'Resend invitation', (invite, now) => {
  if (now - invite.sentAt < MINUTE_MS) return refuse('rate_limited', 'Wait a minute before sending it again.');
  if (invite.sendCount >= MAX_SEND_COUNT)
    return refuse(
      'rate_limited',
      `It has been sent ${MAX_SEND_COUNT} times. They can sign in and join without the e-mail.`,
    );
  return [putRow('invites', { ...invite, sentAt: now, sendCount: invite.sendCount + 1 })];
});

export const withdrawInvite = defineInviteChange('invite.withdraw', 'Withdraw invitation', (invite) => [
  putRow('invites', { ...invite, status: 'withdrawn' }),
]);

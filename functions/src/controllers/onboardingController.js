import { randomUUID } from 'node:crypto';
import { buildMembership, idSchema, newOrganizationSchema, refuse } from '@mendward/domain';
import { z } from 'zod';
import { ALREADY_A_MEMBER, updateClaims } from '../services/membershipService.js';
import { runUnitOfWork } from '../services/transactionService.js';

const INVITE_UNAVAILABLE = refuse('invite_unavailable', 'This invitation is no longer valid. Ask for a new one.');

const hasActiveMembership = async (store, user) => (await store.getRow('memberships', user.id))?.active;

const addMember = (store, member) => {
  store.setRow('memberships', member);
  updateClaims(store, member);
  return { member };
};

export const createOrganization = {
  schema: newOrganizationSchema,
  handle: ({ input: { name, timeZone, displayName }, user }, services) =>
    runUnitOfWork(services, async ({ store, now }) => {
      if (await hasActiveMembership(store, user)) return ALREADY_A_MEMBER;

      const orgId = randomUUID();
      store.setRow('organizations', {
        id: orgId,
        orgId,
        name,
        timeZone,
        onCallPhone: '',
        trafficFactor: 1,
        createdAt: now,
      });
      return addMember(store, buildMembership(user, { orgId, displayName, role: 'admin' }, now));
    }),
};

export const acceptInvite = {
  schema: z.object({ inviteId: idSchema }),
  handle: ({ input, user }, services) =>
    runUnitOfWork(services, async ({ store, now }) => {
      const invite = await store.getRow('invites', input.inviteId);
      if (invite?.status !== 'pending' || invite.email !== user.email) return INVITE_UNAVAILABLE;
      if (invite.hospitalId && (await store.getRow('hospitals', invite.hospitalId)).isArchived)
        return INVITE_UNAVAILABLE;
      if (await hasActiveMembership(store, user)) return ALREADY_A_MEMBER;

      store.setRow('invites', { ...invite, status: 'accepted' });
      return addMember(store, buildMembership(user, invite, now));
    }),
};

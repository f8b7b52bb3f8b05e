import { isDeepStrictEqual } from 'node:util';
import { ROLE_LABELS } from '@mendward/domain';
import { getClaims, updateClaims } from '../services/membershipService.js';

const sendInvitation = ({ before, after: invite }, { store }) => {
  if (before?.sentAt === invite.sentAt) return;
  const text = [
    `${invite.invitedByName} has invited you to ${invite.organizationName} on Mendward.`,
    `Your role: ${ROLE_LABELS[invite.role]}.`,
    `Open Mendward, sign in as ${invite.email} and choose Join.`,
  ].join('\n\n');
  store.runAfterCommit(({ mailer }) =>
    mailer.send({ to: invite.email, subject: `Join ${invite.organizationName} on Mendward`, text }),
  );
};

const mirrorClaims = ({ before, after: member }, { store }) => {
  if (!isDeepStrictEqual(getClaims(before), getClaims(member))) updateClaims(store, member);
};

export const teamEffects = [
  { collection: 'invites', run: sendInvitation },
  { collection: 'memberships', run: mirrorClaims },
];

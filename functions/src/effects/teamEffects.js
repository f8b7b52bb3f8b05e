import { isDeepStrictEqual } from 'node:util';
import { isActiveTechnician, ROLE_LABELS, updateVisit } from '@mendward/domain';
import { updateRowsAfterCommit } from '../services/bulkUpdateService.js';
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

const releaseMaintenanceVisits = ({ before, after: member }, { store }) => {
  if (!isActiveTechnician(before) || isActiveTechnician(member)) return;
  const where = [
    ['orgId', '==', member.orgId],
    ['technicianId', '==', member.id],
    ['ticketId', '==', null],
    ['status', '==', 'planned'],
  ];
  updateRowsAfterCommit(store, { collection: 'visits', where }, (visit) =>
    updateVisit(visit, { technicianId: null, technician: null, rescheduleRequest: null }),
  );
};

export const teamEffects = [
  { collection: 'memberships', run: releaseMaintenanceVisits },
  { collection: 'invites', run: sendInvitation },
  { collection: 'memberships', run: mirrorClaims },
];

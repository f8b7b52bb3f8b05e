import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assignVisit,
  inviteMember,
  MINUTE_MS,
  resendInvite,
  saveHospital,
  setMemberActive,
  updateMember,
  withdrawInvite,
} from '@mendward/domain';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { createTestCompany } from '../support/testCompany.mjs';

const INVITE = { email: 'ana@example.org', displayName: 'Ana', role: 'technician' };

test('the last admin cannot be deactivated', async () => {
  const { trySend, admin } = await createTestCompany();
  assert.equal((await trySend(admin, setMemberActive, { id: admin.id, active: false })).code, 'last_admin');
});

test('the last admin cannot be demoted', async () => {
  const { trySend, admin } = await createTestCompany();
  assert.equal((await trySend(admin, updateMember, { ...admin, role: 'manager' })).code, 'last_admin');
});

test('a manager cannot grant a manager role', async () => {
  const { trySend, manager, technician } = await createTestCompany();
  assert.equal((await trySend(manager, updateMember, { ...technician, role: 'manager' })).code, 'forbidden');
});

test('an admin who steps down loses the role for the rest of the batch', async () => {
  const { services, buildCommand, admin, manager, hospital } = await createTestCompany();
  const { outcomes } = await applyCommandBatch(services, admin.id, [
    buildCommand(admin, updateMember, { ...manager, role: 'admin' }),
    buildCommand(admin, updateMember, { ...admin, role: 'technician' }),
    buildCommand(admin, saveHospital, hospital),
  ]);
  assert.deepEqual(
    outcomes.map(({ refusal }) => refusal?.code),
    [undefined, undefined, 'forbidden'],
  );
});

test('deactivation clears the claims', async () => {
  const { services, send, manager, nurse } = await createTestCompany();
  await send(manager, setMemberActive, { id: nurse.id, active: false });
  assert.equal(services.sent.claims[nurse.id], null);
});

test('deactivating a technician unassigns their maintenance visits', async () => {
  const { send, addContract, getContractVisits, manager, technician } = await createTestCompany();
  const contract = await addContract();
  await send(manager, assignVisit, { visitId: (await getContractVisits(contract))[0].id, technicianId: technician.id });
  await send(manager, setMemberActive, { id: technician.id, active: false });
  assert.equal((await getContractVisits(contract))[0].technicianId, null);
});

test('resending an invitation e-mails it again', async () => {
  const { services, send, addRow, advanceClock, manager } = await createTestCompany();
  const invite = await addRow('invites', inviteMember, INVITE);
  advanceClock(MINUTE_MS);
  await send(manager, resendInvite, invite);
  assert.equal(services.sent.mail.filter(({ to }) => to === INVITE.email).length, 2);
});

test('withdrawing and inviting again cannot flood an address', async () => {
  const { send, addRow, manager } = await createTestCompany();
  for (let count = 0; count < 3; count += 1)
    await send(manager, withdrawInvite, await addRow('invites', inviteMember, INVITE));
  await assert.rejects(addRow('invites', inviteMember, INVITE), /rate_limited/);
});

test('someone who founded a company by mistake can leave it and join another', async () => {
  const { send, call, addRow, createUser } = await createTestCompany();
  const { member } = await call(await createUser(INVITE), 'createOrganization', {
    name: 'Mistake',
    displayName: 'Ana',
    timeZone: 'UTC',
  });
  await send(member, setMemberActive, { id: member.id, active: false });
  const invite = await addRow('invites', inviteMember, INVITE);
  assert.equal((await call(member, 'acceptInvite', { inviteId: invite.id })).member.role, 'technician');
});

test('a withdrawn invitation cannot be taken', async () => {
  const { send, call, addRow, createUser, manager } = await createTestCompany();
  const invite = await addRow('invites', inviteMember, INVITE);
  await send(manager, withdrawInvite, invite);
  const reply = await call(await createUser(INVITE), 'acceptInvite', { inviteId: invite.id });
  assert.equal(reply.refusal.code, 'invite_unavailable');
});

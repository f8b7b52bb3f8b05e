import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inviteMember, verifyCodeSchema } from '@mendward/domain';
import { createTestCompany } from '../support/testCompany.mjs';

const CRASH = { name: 'TypeError', operation: 'render', platform: 'ios', stack: 'at render (index.js:1:1)' };

const inviteTechnician = (company, email) =>
  company.addRow('invites', inviteMember, { email, displayName: 'Ana Silva', role: 'technician' });

test('joining sets claims that mirror the membership', async () => {
  const { services, nurse, hospital } = await createTestCompany();
  assert.deepEqual(services.sent.claims[nurse.id], { orgId: hospital.orgId, role: 'staff', hospitalId: hospital.id });
});

test('an invitation is e-mailed', async () => {
  const company = await createTestCompany();
  await inviteTechnician(company, 'ana@example.org');
  const { to, subject } = company.services.sent.mail.at(-1);
  assert.deepEqual([to, subject], ['ana@example.org', 'Join Harbor Service on Mendward']);
});

test('an invitation to "Ana.Silva@Example.org" is found by "ana.silva@example.org "', async () => {
  const company = await createTestCompany();
  const invite = await inviteTechnician(company, 'Ana.Silva@Example.org');
  const user = await company.createUser(verifyCodeSchema.parse({ email: 'ana.silva@example.org ', code: '123456' }));
  assert.equal((await company.call(user, 'acceptInvite', { inviteId: invite.id })).member.displayName, 'Ana Silva');
});

test('an invitation cannot be taken from another address', async () => {
  const company = await createTestCompany();
  const invite = await inviteTechnician(company, 'ana@example.org');
  const reply = await company.call(await company.createUser({}), 'acceptInvite', { inviteId: invite.id });
  assert.equal(reply.refusal.code, 'invite_unavailable');
});

test('a manager cannot invite a manager', async () => {
  const { trySend, manager } = await createTestCompany();
  const refusal = await trySend(manager, inviteMember, {
    id: randomUUID(),
    email: 'a@example.org',
    displayName: 'A',
    role: 'manager',
  });
  assert.equal(refusal.code, 'forbidden');
});

test('an active member cannot found a second company', async () => {
  const { call, nurse } = await createTestCompany();
  const reply = await call(nurse, 'createOrganization', { name: 'Second', displayName: 'Nia', timeZone: 'UTC' });
  assert.equal(reply.refusal.code, 'already_a_member');
});

test('a user’s crash records are capped at 20 an hour', async () => {
  const { call, nurse, services } = await createTestCompany();
  for (let count = 0; count < 25; count += 1) await call(nurse, 'recordCrash', CRASH);
  assert.equal(services.database.collections.get('crashes').size, 20);
});

test('an oversized crash record is refused', async () => {
  const { call, nurse } = await createTestCompany();
  assert.equal((await call(nurse, 'recordCrash', { ...CRASH, stack: 'x'.repeat(4001) })).refusal.code, 'invalid');
});

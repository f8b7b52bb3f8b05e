import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { COMMAND_DEFINITIONS, setMemberActive } from '@mendward/domain';
import { CONTROLLERS } from '../../functions/src/controllers/index.js';
import { runController } from '../../functions/src/services/controllerService.js';
import { createBusyCompany, runAndRollBack } from '../support/busyCompany.mjs';
import { createTestCompany } from '../support/testCompany.mjs';

const MANAGERS = ['manager', 'admin'];

// Whose command changes anything, when its payload names rows of the nurse's hospital and the technician's jobs.
const ACCESS_TABLE = [
  {
    senders: MANAGERS,
    types: [
      'contract.save',
      'contract.delete',
      'contract.acknowledgeEnd',
      'guide.save',
      'guide.delete',
      'hospital.save',
      'hospital.delete',
      'invite.create',
      'invite.resend',
      'invite.withdraw',
      'job.planReturnVisit',
      'machine.save',
      'machine.setRetired',
      'machine.move',
      'machine.delete',
      'member.update',
      'member.setActive',
      'model.save',
      'model.delete',
      'ticket.assign',
      'ticket.handOver',
      'ticket.changePriority',
      'ticket.markReviewed',
      'visit.assign',
      'visit.reschedule',
      'visit.acknowledgeMiss',
      'visit.answerRescheduleRequest',
    ],
  },
  {
    senders: ['technician'],
    types: [
      'attachment.setUploadState',
      'eta.reportLocationOff',
      'job.advance',
      'job.decline',
      'job.hold',
      'job.resume',
      'report.addAddendum',
      'visit.requestReschedule',
      'visit.recordMachine',
      'visit.finish',
    ],
  },
  // The second technician's report does not resolve the ticket: it is kept as a late one.
  { senders: ['technician', 'secondTechnician'], types: ['job.accept', 'report.submit'] },
  {
    senders: ['nurse'],
    types: ['diagnosis.log', 'notification.markRead', 'ticket.confirm', 'ticket.reportStillBroken'],
  },
  { senders: ['nurse', ...MANAGERS], types: ['ticket.create', 'ticket.add', 'ticket.cancel'] },
  { senders: ['nurse', 'technician', ...MANAGERS], types: ['ticket.comment'] },
  // These name no row: they act on the sender's own hospital, membership or company.
  { senders: ['nurse', 'otherNurse', 'otherCompanyNurse'], types: ['ticket.createUnlisted'] },
  {
    senders: ['technician', 'secondTechnician', 'southTechnician', 'otherCompanyTechnician'],
    types: ['member.setAwayUntil'],
  },
  { senders: [...MANAGERS, 'otherCompanyAdmin'], types: ['organization.update'] },
];

const company = await createBusyCompany();
const otherCompany = await createTestCompany(company.services);
const deactivatedAdmin = await company.addMember({ displayName: 'Former Admin', role: 'admin' });
await company.send(company.admin, setMemberActive, { id: deactivatedAdmin.id, active: false });

const { nurse, otherNurse, technician, secondTechnician, southTechnician, manager, admin } = company;
const CALLERS = {
  signedOut: null,
  noMembership: await company.createUser({ email: company.invite.email }),
  nurse,
  otherNurse,
  technician,
  secondTechnician,
  southTechnician,
  manager,
  admin,
  deactivatedAdmin,
  otherCompanyNurse: otherCompany.nurse,
  otherCompanyTechnician: otherCompany.technician,
  otherCompanyAdmin: otherCompany.admin,
};

const callAs = (caller, name, data) =>
  runAndRollBack(company, () =>
    runController(
      CONTROLLERS[name],
      { data, user: caller && { ...caller, isEmailVerified: true }, ipAddress: 'test' },
      company.services,
    ),
  );

const sendAs = (caller, type, payload) => {
  const command = company.buildCommand({ orgId: caller?.orgId ?? admin.orgId }, { type }, payload);
  return callAs(caller, 'applyCommands', { userId: caller?.id ?? admin.id, commands: [command] });
};

const listCallers = async (isAllowed) => {
  const names = [];
  for (const [name, caller] of Object.entries(CALLERS)) if (await isAllowed(caller)) names.push(name);
  return names;
};

const hasWritten = async (attempt) => (await attempt).writtenKeys.length > 0;

test('every command has a row in the access table', () => {
  assert.deepEqual(
    ACCESS_TABLE.flatMap(({ types }) => types).sort(),
    COMMAND_DEFINITIONS.map(({ type }) => type).sort(),
  );
});

for (const { senders, types } of ACCESS_TABLE) {
  for (const type of types) {
    test(`${type} takes effect only for: ${senders.join(', ')}`, async () => {
      assert.deepEqual(
        await listCallers((caller) => hasWritten(sendAs(caller, type, company.validPayloads[type]))),
        senders,
      );
    });
  }
}

const FOREIGN_IDS = {
  hospitalId: otherCompany.hospital.id,
  modelId: otherCompany.model.id,
  machineId: otherCompany.machine.id,
  machineIds: [otherCompany.machine.id],
  technicianId: otherCompany.technician.id,
};

for (const [type, payload] of Object.entries(company.validPayloads)) {
  for (const field of Object.keys(FOREIGN_IDS).filter((name) => name in payload)) {
    test(`${type} is refused with another company's ${field}`, async () => {
      const [senderName] = ACCESS_TABLE.find(({ types }) => types.includes(type)).senders;
      const { writtenKeys } = await sendAs(CALLERS[senderName], type, { ...payload, [field]: FOREIGN_IDS[field] });
      assert.deepEqual(writtenKeys, []);
    });
  }
}

const ping = {
  id: 'ping',
  ticketId: company.ticketIds.travelling,
  technicianId: technician.id,
  lat: 37.8,
  lng: -122.4,
  at: company.services.clock.now(),
};
await company.services.database.runTransaction(async (transaction) => transaction.setRow('locationPings', ping));

const EVERYONE = Object.keys(CALLERS);
const CALLABLE_ACCESS_TABLE = {
  requestCode: { callers: EVERYONE, data: { email: 'anyone@example.org' } },
  verifyCode: { callers: [], data: { email: admin.email, code: '000000' } },
  recordCrash: { callers: EVERYONE, data: { name: 'Error', operation: 'render', platform: 'ios', stack: '' } },
  createOrganization: {
    callers: ['noMembership', 'deactivatedAdmin'],
    data: { name: 'New', displayName: 'Founder', timeZone: 'UTC' },
  },
  acceptInvite: { callers: ['noMembership'], data: { inviteId: company.invite.id } },
  applyCommands: { callers: ['nurse'], data: { userId: nurse.id, commands: [] } },
  readReportPages: {
    callers: ['nurse', ...MANAGERS],
    data: { request: { fromDate: '2027-03-01', toDate: '2027-03-31', hospitalId: nurse.hospitalId }, cursors: {} },
  },
  requestEta: { callers: ['technician'], data: { ticketId: ping.ticketId } },
  importRows: {
    callers: MANAGERS,
    data: {
      orgId: admin.orgId,
      writes: [{ collection: 'hospitals', id: randomUUID(), isInsert: true, fields: { name: 'New' } }],
    },
  },
};

test('every callable has a row in the access table', () => {
  assert.deepEqual(Object.keys(CALLABLE_ACCESS_TABLE).sort(), Object.keys(CONTROLLERS).sort());
});

for (const [name, { callers, data }] of Object.entries(CALLABLE_ACCESS_TABLE)) {
  test(`${name} succeeds only for: ${callers.join(', ') || 'nobody without a code'}`, async () => {
    assert.deepEqual(await listCallers(async (caller) => !(await callAs(caller, name, data)).result.refusal), callers);
  });
}

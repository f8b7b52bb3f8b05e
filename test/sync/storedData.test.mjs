import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, getZonedDate, HOUR_MS } from '@mendward/domain';
import { SCHEDULED_JOBS } from '../../functions/src/cron/index.js';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { runPeriodReport } from '../support/periodReports.mjs';
import * as invariants from './support/invariants.mjs';
import { createSimulatedDevice } from './support/simulatedDevice.mjs';
import { createSimulation } from './support/simulation.mjs';
import { listFixtureNames, readFixture } from './support/storedDataFile.mjs';

const readStoredEntries = (disk) =>
  [...disk.values].filter(([key]) => key.includes(':outbox:')).map(([, value]) => JSON.parse(value));

/** Starts today's code on a fixture's data, with every phone offline. */
const openFixture = async (name) => {
  const { savedAt, collections, phones } = readFixture(name);
  const simulation = createSimulation(collections, { seed: 2, startTime: savedAt });
  for (const phone of phones) {
    phone.storedEntries = readStoredEntries(phone.disk);
    phone.device = createSimulatedDevice(simulation, phone.member, { disk: phone.disk });
    phone.device.setNetwork('offline');
    await simulation.waitFor(phone.device.launch());
  }
  return { savedAt, collections, phones, simulation };
};

for (const name of listFixtureNames()) {
  describe(`data stored by version ${name}`, () => {
    test('each phone opens offline, signed in, on its saved rows', async () => {
      for (const { device, member } of (await openFixture(name)).phones) {
        assert.equal(device.session.sync.getRows('organizations')[0].id, member.orgId);
        assert.ok(device.session.sync.getRows('tickets').some((ticket) => !ticket.isLocalOnly));
      }
    });

    test('each phone has its drafts', async () => {
      for (const { device, drafts } of (await openFixture(name)).phones) {
        assert.deepEqual(device.session.draftStore.getState(), drafts);
      }
    });

    test('each phone has its commands, in order, and their refusals', async () => {
      const summarizeEntry = ({ command, refusal }) => [command.id, refusal?.message];
      for (const { device, storedEntries } of (await openFixture(name)).phones) {
        assert.deepEqual(
          device.session.sync.outbox.getEntries().map(summarizeEntry),
          storedEntries.map(summarizeEntry),
        );
      }
    });

    // The commands conflict with each other, so each one gets its own copy of the documents.
    test('each unsent command applies to the stored documents', async () => {
      const { savedAt, collections, phones } = await openFixture(name);
      for (const { member, storedEntries } of phones) {
        for (const { command } of storedEntries.filter(({ receivedAt }) => receivedAt === null)) {
          const { services } = createSimulation(collections, { startTime: savedAt }).server;
          const { outcomes } = await applyCommandBatch(services, member.id, [command]);
          assert.equal(outcomes[0].refusal, null, `type=${command.type} refusal=${outcomes[0].refusal?.code}`);
        }
      }
    });

    test('back online, the phones send their commands and agree with the server', async () => {
      const { phones, simulation } = await openFixture(name);
      phones.forEach(({ device }) => device.setNetwork('online'));
      await simulation.runFor(HOUR_MS);

      assert.deepEqual([simulation.server.services.sent.errors, simulation.reportedErrors], [[], []]);
      phones.forEach(({ device }) => invariants.assertDeviceMatchesServer(simulation, device));
      invariants.assertLegalHistories(simulation);
      invariants.assertFigures(simulation);
    });

    test('back online, a file that was waiting for a retry is uploaded', async () => {
      const { phones, simulation } = await openFixture(name);
      const { device } = phones.find(({ member }) => member.role === 'staff');
      const [attachmentId] = Object.keys(device.session.uploads.backoffStore.getState());
      device.setNetwork('online');
      await simulation.runFor(HOUR_MS);
      assert.equal((await simulation.server.replica.getRow('attachments', attachmentId)).uploadState, 'uploaded');
    });

    test('the scheduled jobs run on the stored documents', async () => {
      const { server } = (await openFixture(name)).simulation;
      const { id } = server.getRows('tickets').find(({ status }) => status === 'resolved');
      for (const job of Object.values(SCHEDULED_JOBS)) await job.run(server.services);

      assert.deepEqual(server.services.sent.errors, []);
      assert.equal((await server.replica.getRow('tickets', id)).status, 'closed');
    });

    test('a period report lists the stored tickets', async () => {
      const {
        savedAt,
        phones,
        simulation: { server },
      } = await openFixture(name);
      const { member: admin } = phones.find(({ member }) => member.role === 'admin');
      const call = (user, functionName, data) => server.handleCall({ name: functionName, data, user });
      const [fromDate, toDate] = [savedAt - 60 * DAY_MS, savedAt].map((time) => getZonedDate(time, 'UTC'));

      const report = await runPeriodReport({ call }, admin, { fromDate, toDate, hospitalId: null });
      assert.equal(report.allJobs.length, server.getRows('tickets').length);
    });
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptJob, cancelTicket, commentOnTicket, confirmTicket, holdJob, MINUTE_MS } from '@mendward/domain';
import { startScenario } from './support/scenario.mjs';

const CORRUPTIONS = {
  'is truncated': (value) => value.slice(0, 40),
  'is not an object': () => 'null',
  'has an invalid envelope': (value) => value.replace(/"at":\d+/, '"at":null'),
};

for (const [label, corruptValue] of Object.entries(CORRUPTIONS)) {
  test(`an outbox value that ${label} is shown as refused and does not block the queue`, async () => {
    const scenario = await startScenario('nurse');
    const { device, sendComment, restartApp, waitForSync, getOutboxEntries, getServerComments } = scenario;
    device.setNetwork('offline');
    await sendComment('First');
    await sendComment('Second');
    const [key] = scenario.getStoredKeys(':outbox:');
    device.kill();
    device.disk.values.set(key, corruptValue(device.disk.values.get(key)));
    device.setNetwork('online');
    await restartApp();
    await waitForSync();

    const refusalCodes = getOutboxEntries().map(({ refusal }) => refusal.code);
    assert.deepEqual([getServerComments(), refusalCodes], [['Second'], ['corrupt']]);
  });
}

test('a command whose preview throws does not block the queue or the next start', async () => {
  const prepare = ({ services, ticket }) => delete services.database.collections.get('tickets').get(ticket.id).holds;
  const scenario = await startScenario('technician', { status: 'in_progress', prepare });
  const { ticket, send, sendComment, restartApp, waitForSync, getServerComments } = scenario;
  await send(holdJob, { ticketId: ticket.id, reason: 'part', note: 'Ordered.' });
  await sendComment('Bay 2');
  await restartApp();
  await waitForSync();
  assert.deepEqual(getServerComments(), ['Bay 2']);
});

test('a stale row from a closed screen does not bring a ticket back into view', async () => {
  const scenario = await startScenario('technician');
  const { device, nurse, ticket, send, addSyncedDevice, waitFor, waitForSync, getShownRows } = scenario;
  const unsubscribe = device.session.sync.liveQueries.subscribe({ collection: 'tickets', id: ticket.id });
  await waitForSync();
  unsubscribe();
  await waitFor((await addSyncedDevice(nurse)).session.sync.send(cancelTicket, { ticketId: ticket.id }));
  await waitForSync();

  device.setNetwork('offline');
  await send(acceptJob, { ticketId: ticket.id, version: 1 });
  assert.deepEqual(getShownRows('tickets'), []);
});

test('a refusal is still shown after a restart without signal', async () => {
  const { device, ticket, send, waitForSync, restartApp, getOutboxEntries } = await startScenario('nurse');
  await send(confirmTicket, { ticketId: ticket.id });
  await waitForSync();
  device.setNetwork('offline');
  await restartApp();
  assert.equal(getOutboxEntries()[0].refusal.code, 'invalid_transition');
});

test('a refusal whose receipt arrives while an earlier outcome is being stored is shown', async () => {
  const { device, server, nurse, ticket, send, sendComment, runFor, getOutboxEntries } = await startScenario('nurse');
  device.callFaults.push('dropRequest');
  await sendComment('Bay 2');
  await send(confirmTicket, { ticketId: ticket.id });

  device.storageLatencyMs = 2000;
  for (const { command } of getOutboxEntries()) {
    await server.handleCall({ name: 'applyCommands', data: { userId: nurse.id, commands: [command] }, user: nurse });
    await runFor(1000);
  }
  await runFor(MINUTE_MS);
  assert.equal(getOutboxEntries()[0]?.refusal.code, 'invalid_transition');
});

test('Retry in two browser tabs sends a refused command once more, not twice', async () => {
  const scenario = await startScenario('nurse', { platform: 'web' });
  const { device, server, nurse, ticket, send, addSyncedDevice, waitFor, waitForSync } = scenario;
  await send(confirmTicket, { ticketId: ticket.id });
  const secondTab = await addSyncedDevice(nurse, { platform: 'web', disk: device.disk });

  for (const { session } of [device, secondTab]) {
    await waitFor(session.sync.resend(session.sync.outbox.getEntries()[0]));
    await waitForSync();
  }
  assert.equal(server.committedReceipts.length, 2);
});

for (const writeCount of [0, 1, 2]) {
  test(`a form's text survives a kill during its submit as a draft or a command, not both: writeCount=${writeCount}`, async () => {
    const { device, ticket, waitFor, runUntil, restartApp, getOutboxEntries } = await startScenario('nurse');
    const payload = { ticketId: ticket.id, text: 'Bay 2' };
    device.setNetwork('offline');
    await waitFor(device.session.draftStore.setState({ comment: payload }));

    device.writeCountUntilKill = writeCount;
    device.app.sendDraft({ ...device.services, ...device.session }, 'comment', commentOnTicket, payload);
    await runUntil(() => !device.isRunning);
    await restartApp();

    const copies = [device.session.draftStore.getState().comment, getOutboxEntries()[0]?.command.payload];
    assert.deepEqual(
      copies.filter(Boolean).map(({ text }) => text),
      ['Bay 2'],
    );
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptJob, advanceJob, DAY_MS, HOUR_MS, MINUTE_MS, submitReport } from '@mendward/domain';
import { createReportPayload } from '../../dev/demo/companyDriver.mjs';
import { startScenario } from './support/scenario.mjs';
import { CALL_TIMEOUT_MS } from './support/simulatedCalls.mjs';

test('a submit whose reply is lost, and which is sent again, makes one record and no refusal', async () => {
  const { device, server, sendTicket, runUntil, restartApp, waitForSync, getOutboxEntries } =
    await startScenario('nurse');
  device.callFaults.push('dropReply');
  await sendTicket();
  await runUntil(() => server.committedReceipts.length > 0);
  await restartApp();
  await waitForSync();

  assert.equal(server.getRows('tickets').length, 2);
  assert.equal(server.committedReceipts.length, 1);
  assert.deepEqual(getOutboxEntries(), []);
});

test('a finished job stays finished when the signal dies between the reply and the snapshot', async () => {
  const scenario = await startScenario('technician', { status: 'in_progress' });
  const { device, ticket, send, waitForSync, restartApp, getShownRows, getOutboxEntries } = scenario;
  device.callFaults.push('disconnectAfterReply');
  await send(submitReport, createReportPayload(ticket.id));
  await waitForSync();
  await restartApp();

  assert.notEqual(getOutboxEntries()[0].receivedAt, null);
  assert.equal(getShownRows('tickets')[0].status, 'resolved');
});

test('an accepted offer stays in view while the queries catch up, in any order', async () => {
  for (let seed = 1; seed <= 20; seed += 1) {
    const { device, ticket, send, waitForSync, getShownRows } = await startScenario('technician', { seed });
    device.callFaults.push('disconnectAfterReply');
    await send(acceptJob, { ticketId: ticket.id, version: 1 });
    await waitForSync();

    const shownStatuses = new Set();
    device.session.sync.viewStore.subscribe(() => shownStatuses.add(getShownRows('tickets')[0]?.status));
    device.setNetwork('online');
    await waitForSync();
    assert.deepEqual([...shownStatuses], ['accepted'], `seed=${seed}`);
  }
});

test('a start with no signal, a week later, keeps the user signed in and shows the saved rows', async () => {
  const { device, ticket, machine, runFor, restartApp, waitForSync, getShownRows } = await startScenario('nurse');
  device.kill();
  device.setNetwork('offline');
  await runFor(7 * DAY_MS);
  await restartApp();
  await waitForSync();

  assert.deepEqual([getShownRows('tickets')[0].id, getShownRows('machines')[0].id], [ticket.id, machine.id]);
});

for (const network of ['unresponsive', 'loginPage']) {
  test(`a command waits on a connected network that does not reach the server: network=${network}`, async () => {
    const { device, sendComment, runFor, waitForSync, getOutboxEntries, getServerComments } =
      await startScenario('nurse');
    device.setNetwork(network);
    await sendComment('Bay 2');
    await runFor(HOUR_MS);
    assert.equal(getOutboxEntries()[0].receivedAt, null);

    device.setNetwork('online');
    await waitForSync();
    assert.deepEqual(getServerComments(), ['Bay 2']);
  });
}

test('a call that is hanging when the signal returns does not hold the queue until its timeout', async () => {
  const { device, sendComment, runFor, getServerComments } = await startScenario('nurse');
  device.setNetwork('unresponsive');
  await sendComment('Bay 2');
  await runFor(1000);
  device.setNetwork('online');
  await runFor(CALL_TIMEOUT_MS / 10);
  assert.deepEqual(getServerComments(), ['Bay 2']);
});

test('an expired token does not erase saved rows', async () => {
  const { device, waitForSync, getShownRows } = await startScenario('nurse');
  device.setTokenExpired(true);
  await waitForSync();
  assert.equal(getShownRows('hospitals').length, 1);
});

test('a finished job stays finished when the token expires while the queries catch up', async () => {
  for (let seed = 1; seed <= 20; seed += 1) {
    const scenario = await startScenario('technician', { status: 'in_progress', seed });
    const { device, ticket, send, runFor, waitForSync, getShownRows } = scenario;
    device.callFaults.push('disconnectAfterReply');
    await send(submitReport, createReportPayload(ticket.id));
    await waitForSync();

    device.setNetwork('online');
    await runFor(200);
    device.setTokenExpired(true);
    await waitForSync();
    assert.equal(getShownRows('tickets')[0]?.status, 'resolved', `seed=${seed}`);
  }
});

test('250 commands queued offline arrive in order and leave the outbox', async () => {
  const { device, sendComment, runFor, getServerComments, getStoredKeys } = await startScenario('nurse');
  const texts = Array.from({ length: 250 }, (_, index) => `Comment ${index}`);
  device.setNetwork('offline');
  for (const text of texts) await sendComment(text);
  device.setNetwork('online');
  await runFor(MINUTE_MS);
  assert.deepEqual([getServerComments(), getStoredKeys(':outbox:')], [texts, []]);
});

for (const [label, clockSkewMs] of Object.entries({ 'a day fast': DAY_MS, 'a year slow': -365 * DAY_MS })) {
  test(`an offline status change on a phone whose clock is ${label} is recorded at the true time`, async () => {
    const scenario = await startScenario('technician', { status: 'accepted' });
    const { device, server, clock, ticket, send, runFor, restartApp, waitForSync } = scenario;
    device.clockSkewMs = clockSkewMs;
    await restartApp();
    await waitForSync();
    device.setNetwork('offline');
    await restartApp();
    await runFor(HOUR_MS);

    const expectedTime = clock.now;
    await send(advanceJob, { ticketId: ticket.id, toStatus: 'en_route' });
    await runFor(HOUR_MS);
    device.setNetwork('online');
    await waitForSync();
    assert.ok(Math.abs(server.getRows('tickets')[0].statusTimes.en_route - expectedTime) < 1000);
  });
}

test('the cache is still saved after the clock is set back', async () => {
  const { device, sendTicket, waitForSync, getStoredKeys } = await startScenario('nurse');
  device.clockSkewMs = -DAY_MS;
  await sendTicket();
  await waitForSync();
  assert.deepEqual(getStoredKeys(':outbox:'), []);
});

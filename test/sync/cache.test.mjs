import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@mendward/domain';
import { startScenario } from './support/scenario.mjs';
import { getUsedLength } from './support/simulatedStorage.mjs';

test('a cache several times the size of Android’s row limit is read back', async () => {
  const location = '集中治療室🛏'.repeat(25);
  const prepare = ({ services, machine }) => {
    const machinesById = services.database.collections.get('machines');
    for (let id = 0; id < 6000; id += 1) machinesById.set(`${id}`, { ...machine, id: `${id}`, location });
  };
  const { device, restartApp, getShownRows } = await startScenario('manager', { prepare });
  device.setNetwork('offline');
  await restartApp();

  assert.equal(getShownRows('machines').filter((machine) => machine.location === location).length, 6000);
  assert.ok([...device.disk.values.values()].every((value) => value.isWellFormed()));
});

test('a corrupt cache is fetched again', async () => {
  const { device, restartApp, waitForSync, getShownRows, getStoredKeys } = await startScenario('nurse');
  getStoredKeys(':cache:directory:').forEach((key) => device.disk.values.set(key, '{"buster'));
  await restartApp();
  await waitForSync();
  assert.equal(getShownRows('machines').length, 1);
});

test('on a full disk, the cache gives up its space to a new command', async () => {
  const { device, sendComment, getStoredKeys } = await startScenario('nurse');
  device.disk.capacity = getUsedLength(device.disk);
  await sendComment('Bay 2');
  assert.equal(getStoredKeys(':outbox:').length, 1);
});

test('a command that cannot be stored is rejected, and is not sent', async () => {
  const { device, sendComment, waitForSync, getServerComments } = await startScenario('nurse');
  device.disk.capacity = 0;
  await assert.rejects(sendComment('Bay 2'), { code: 'SQLITE_FULL' });
  await waitForSync();
  assert.deepEqual(getServerComments(), []);
});

test('a disk that fills up does not stop the batches that are already queued', async () => {
  const { device, sendComment, runFor, getServerComments } = await startScenario('nurse');
  device.setNetwork('offline');
  for (let index = 0; index < 101; index += 1) await sendComment(`Comment ${index}`);
  device.disk.capacity = 0;
  device.setNetwork('online');
  await runFor(MINUTE_MS);
  assert.equal(getServerComments().length, 101);
});

test('a refusal that arrives on a full disk is stored once there is space', async () => {
  const { device, createId, sendTicket, runFor, restartApp, getOutboxEntries } = await startScenario('nurse');
  await sendTicket({ machineId: createId() });
  device.disk.capacity = 0;
  await runFor(MINUTE_MS);
  device.disk.capacity = Infinity;
  await runFor(MINUTE_MS);
  device.setNetwork('offline');
  await restartApp();

  assert.equal(getOutboxEntries()[0].refusal?.code, 'not_found');
});

const startFullDiskScenario = async () => {
  const scenario = await startScenario('nurse');
  const fullDevice = await scenario.addSyncedDevice(scenario.manager);
  fullDevice.disk.capacity = getUsedLength(fullDevice.disk);
  for (let index = 0; index < 10; index += 1) {
    await scenario.sendTicket();
    await scenario.runFor(2000);
  }
  return { ...scenario, fullDevice };
};

test('a cache that does not fit is not written, or reported, again on every change', async () => {
  const { fullDevice, reportedErrors } = await startFullDiskScenario();
  assert.deepEqual([fullDevice.disk.failedWriteCount, reportedErrors.length], [1, 1]);
});

test('a cache that did not fit is saved once there is space', async () => {
  const { fullDevice, runFor, waitFor } = await startFullDiskScenario();
  fullDevice.disk.capacity = Infinity;
  fullDevice.setNetwork('offline');
  await runFor(MINUTE_MS);
  await waitFor(fullDevice.launch());
  assert.equal(fullDevice.session.sync.getRows('tickets').length, 11);
});

test('the saved cache keeps only the first page of the most recent paged queries', async () => {
  const { device, ticket, runFor, waitForSync, restartApp } = await startScenario('manager');
  const page = Array(25).fill(ticket);
  for (let index = 0; index < 60; index += 1) {
    const queryKey = ['pages', { collection: 'tickets', where: [['reference', '==', index]] }];
    device.session.sync.queryClient.setQueryData(queryKey, { pages: [page, page], pageParams: [null, ticket] });
    await runFor(10);
  }
  await waitForSync();
  await restartApp();

  const saved = device.session.sync.queryClient
    .getQueriesData({ queryKey: ['pages'] })
    .map(([[, query], { pages }]) => ({ index: query.where[0][2], pageCount: pages.length }));
  assert.deepEqual(
    saved,
    Array.from({ length: 20 }, (_, offset) => ({ index: 40 + offset, pageCount: 1 })),
  );
});

test('a start fetches only the machines that changed since the last sync', async () => {
  const { device, server, machine, sendComment, runFor, restartApp, waitForSync, getShownRows } =
    await startScenario('nurse');
  await runFor(HOUR_MS);
  await sendComment('Advances the watermark');
  await waitForSync();
  device.kill();
  // Only a full fetch would see an edit that leaves `updatedAt` as it was.
  server.replica.collections.get('machines').set(machine.id, { ...machine, location: 'Theatre' });
  await restartApp();
  await waitForSync();
  assert.equal(getShownRows('machines')[0].location, 'ICU');
});

test('two tabs that save the same change leave a readable cache', async () => {
  const { manager, addSyncedDevice, sendTicket, runFor, waitFor } = await startScenario('nurse');
  const firstTab = await addSyncedDevice(manager, { platform: 'web' });
  const secondTab = await addSyncedDevice(manager, { platform: 'web', disk: firstTab.disk });
  for (const tab of [firstTab, secondTab]) tab.storageLatencyMs = 1000;
  await sendTicket();
  await runFor(MINUTE_MS);

  firstTab.setNetwork('offline');
  await waitFor(firstTab.launch());
  assert.equal(firstTab.session.sync.getRows('tickets').length, 2);
});

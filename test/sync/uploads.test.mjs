import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@mendward/domain';
import { startScenario } from './support/scenario.mjs';

const startFailingUpload = async () => {
  const scenario = await startScenario('nurse');
  scenario.simulation.isMediaStoreDown = true;
  await scenario.sendTicket({ attachments: [scenario.device.pickPhoto()] });
  return { ...scenario, getUploadState: () => scenario.server.getRows('attachments')[0].uploadState };
};

const getIntervalsInMinutes = (times) =>
  times.slice(1).map((time, index) => Math.round((time - times[index]) / MINUTE_MS));

test('a failing upload is retried after 1, 5 and 30 minutes, and is then marked as failed', async () => {
  const { runFor, uploadAttemptTimes, getUploadState } = await startFailingUpload();
  await runFor(2 * HOUR_MS);
  assert.deepEqual([getIntervalsInMinutes(uploadAttemptTimes), getUploadState()], [[1, 5, 30], 'failed']);
});

test('a restart keeps an upload’s retry schedule', async () => {
  const { runFor, restartApp, uploadAttemptTimes } = await startFailingUpload();
  await runFor(3 * MINUTE_MS);
  await restartApp();
  await runFor(2 * HOUR_MS);
  assert.deepEqual(getIntervalsInMinutes(uploadAttemptTimes), [1, 5, 30]);
});

test('Retry uploads a failed file, and only then is the local copy deleted', async () => {
  const { simulation, device, runFor, waitFor, waitForSync, getShownRows, getUploadState } = await startFailingUpload();
  await runFor(HOUR_MS);
  assert.equal(device.disk.filePaths.size, 1);

  simulation.isMediaStoreDown = false;
  await waitFor(device.session.uploads.retryUpload(getShownRows('attachments')[0]));
  await waitForSync();
  assert.deepEqual([getUploadState(), device.disk.filePaths.size], ['uploaded', 0]);
});

for (const network of ['offline', 'unresponsive', 'loginPage']) {
  test(`losing the connection during an upload uses no attempt: network=${network}`, async () => {
    const { device, runFor, runUntil, uploadAttemptTimes } = await startFailingUpload();
    await runUntil(() => uploadAttemptTimes.length === 1);
    device.setNetwork(network);
    await runFor(HOUR_MS);

    const offlineAttemptCount = uploadAttemptTimes.length;
    device.setNetwork('online');
    await runFor(HOUR_MS);
    assert.deepEqual(getIntervalsInMinutes(uploadAttemptTimes.slice(offlineAttemptCount)), [1, 5, 30]);
  });
}

test('setting the clock back does not postpone an upload’s retries', async () => {
  const { device, runFor, uploadAttemptTimes } = await startFailingUpload();
  await runFor(3 * MINUTE_MS);
  device.clockSkewMs = -24 * HOUR_MS;
  await runFor(2 * HOUR_MS);
  assert.deepEqual(getIntervalsInMinutes(uploadAttemptTimes), [1, 5, 30]);
});

test('an upload that finishes after sign-out writes nothing to the stored queue', async () => {
  const scenario = await startScenario('nurse');
  const { device, sendTicket, runUntil, waitFor, waitForSync, uploadAttemptTimes } = scenario;
  await sendTicket({ attachments: [device.pickPhoto()] });
  await runUntil(() => uploadAttemptTimes.length === 1);
  await waitFor(device.account.signOut());

  const expectedValues = new Map(device.disk.values);
  await waitForSync();
  assert.deepEqual(device.disk.values, expectedValues);
});

test('an upload that ends on a full disk is recorded once there is space, without a second transfer', async () => {
  const { device, server, sendTicket, runUntil, runFor, waitForSync, uploadAttemptTimes } =
    await startScenario('nurse');
  await sendTicket({ attachments: [device.pickPhoto()] });
  await runUntil(() => uploadAttemptTimes.length === 1);
  device.disk.capacity = 0;
  await runFor(10 * MINUTE_MS);
  device.disk.capacity = Infinity;
  await waitForSync();

  assert.deepEqual([server.getRows('attachments')[0].uploadState, uploadAttemptTimes.length], ['uploaded', 1]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startScenario } from './support/scenario.mjs';

/** The first nurse leaves an unsent comment and a draft, and a nurse of another hospital signs in. */
const startSharedPhoneScenario = async () => {
  const scenario = await startScenario('nurse');
  const { device, sendComment, waitFor, waitForSync } = scenario;
  const switchUser = async (member) => {
    await waitFor(device.account.signOut());
    device.setNetwork('online');
    device.signIn(member);
    await waitForSync();
  };
  device.setNetwork('offline');
  await sendComment('Bay 2');
  await waitFor(device.session.draftStore.setState({ comment: { text: 'Half written' } }));
  await switchUser(scenario.otherNurse);
  return { ...scenario, switchUser };
};

test('a second user of a phone sees none of the first one’s rows, commands or drafts', async () => {
  const { device, otherMachine, getShownRows, getOutboxEntries } = await startSharedPhoneScenario();
  assert.deepEqual(getShownRows('machines'), [otherMachine]);
  assert.deepEqual([getShownRows('tickets'), getOutboxEntries(), device.session.draftStore.getState()], [[], [], {}]);
});

test('the first user’s commands are sent only when that user signs in again', async () => {
  const { nurse, switchUser, getServerComments } = await startSharedPhoneScenario();
  assert.deepEqual(getServerComments(), []);
  await switchUser(nurse);
  assert.deepEqual(getServerComments(), ['Bay 2']);
});

for (const writeCount of [1, 2, 3, 4, 5]) {
  test(`a sign-out that is killed is finished at the next start: writeCount=${writeCount}`, async () => {
    const { device, runUntil, restartApp, waitForSync, getStoredKeys } = await startScenario('nurse');
    device.writeCountUntilKill = writeCount;
    device.account.signOut();
    await runUntil(() => !device.isRunning);
    await restartApp();
    await waitForSync();
    assert.deepEqual([Boolean(device.session), device.disk.authUser, getStoredKeys(':cache:')], [false, null, []]);
  });
}

test('a company that is created after its founder has signed out starts no session', async () => {
  const { createUser, addSyncedDevice, waitFor } = await startScenario('nurse');
  const device = await addSyncedDevice(await createUser({}));
  const details = { name: 'Lakeside Service', timeZone: 'UTC', displayName: 'Fay Founder' };
  await waitFor(Promise.all([device.account.createOrganization(details), device.account.signOut()]));
  assert.equal(device.session, null);
});

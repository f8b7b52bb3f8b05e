import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, saveMachine } from '@mendward/domain';
import { startScenario } from './support/scenario.mjs';

const MACHINE_COUNT = 300;

/** Starts a manager's device whose saved directory has `MACHINE_COUNT` more machines, none of them recently changed. */
const startDirectoryScenario = async (deviceOptions) => {
  const machines = [];
  const prepare = async ({ addMachine, advanceClock, reportFault, nurse, machine, hospital, model }) => {
    while (machines.length < MACHINE_COUNT)
      machines.push(await addMachine({ hospitalId: hospital.id, modelId: model.id }));
    advanceClock(HOUR_MS);
    await reportFault(nurse, machine);
  };
  const scenario = await startScenario('manager', { prepare, ...deviceOptions });
  const { send, sendComment, runFor, waitForSync, getShownRows } = scenario;

  return {
    ...scenario,
    machines,
    moveMachines: async (movedMachines, location) => {
      for (const machine of movedMachines) await send(saveMachine, { ...machine, location });
      await runFor(HOUR_MS);
      await sendComment('Advances the watermark');
      await waitForSync();
    },
    countMachinesIn: (location) => getShownRows('machines').filter((machine) => machine.location === location).length,
  };
};

test('a change to one machine does not write the other machines again', async () => {
  const { device, machines, moveMachines } = await startDirectoryScenario();
  let writtenText = '';
  device.disk.onWrite = (key, value) => (writtenText += value);
  await moveMachines([machines[0]], 'Theatre');

  assert.deepEqual(
    machines.filter(({ id }) => writtenText.includes(id)),
    [machines[0]],
  );
});

for (const changedCount of [1, MACHINE_COUNT]) {
  test(`changed machines are shown after a start with no signal: changedCount=${changedCount}`, async () => {
    const { device, machines, moveMachines, restartApp, countMachinesIn } = await startDirectoryScenario();
    await moveMachines(machines.slice(0, changedCount), 'Theatre');
    device.setNetwork('offline');
    await restartApp();

    assert.equal(countMachinesIn('Theatre'), changedCount);
  });
}

test('a change from an earlier run of the app stays saved beside a new one', async () => {
  const { device, machines, moveMachines, restartApp, countMachinesIn } = await startDirectoryScenario();
  await moveMachines([machines[0]], 'Theatre');
  await restartApp();
  await moveMachines([machines[1]], 'Theatre');
  device.setNetwork('offline');
  await restartApp();

  assert.equal(countMachinesIn('Theatre'), 2);
});

test('machines are fetched again after another tab has saved an older directory', async () => {
  const scenario = await startDirectoryScenario({ platform: 'web' });
  const { device, machines, moveMachines, restartApp, waitForSync, countMachinesIn } = scenario;
  const directoryKey = scenario.getStoredKeys(':cache:').find((key) => key.endsWith(':directory'));
  const olderDirectory = device.disk.values.get(directoryKey);
  await moveMachines(machines.slice(1), 'Theatre');
  await moveMachines([machines[0]], 'Theatre');

  device.disk.values.set(directoryKey, olderDirectory);
  await restartApp();
  await waitForSync();
  assert.equal(countMachinesIn('Theatre'), MACHINE_COUNT);
});

test('the directory is saved whole after another tab has erased it', async () => {
  const scenario = await startDirectoryScenario({ platform: 'web' });
  const { device, machines, moveMachines, restartApp, getShownRows } = scenario;
  const expectedCount = getShownRows('machines').length;
  scenario.getStoredKeys(':cache:').forEach((key) => device.disk.values.delete(key));
  await moveMachines([machines[0]], 'Theatre');
  device.setNetwork('offline');
  await restartApp();

  assert.equal(getShownRows('machines').length, expectedCount);
});

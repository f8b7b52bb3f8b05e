import { DAY_MS, HOUR_MS } from '@mendward/domain';
import fc from 'fast-check';
import { CALL_FAULTS } from './simulatedCalls.mjs';
import { getUsedLength } from './simulatedStorage.mjs';
import { chooseCommand } from './userActions.mjs';

// The members of the test company who take part, one per device. The manager's devices are tabs of one browser.
const MEMBER_NAME_LISTS = [
  ['nurse', 'technician'],
  ['technician', 'secondTechnician'],
  ['nurse', 'technician', 'secondTechnician'],
  ['technician', 'manager', 'manager'],
  ['nurse', 'technician', 'secondTechnician', 'manager'],
];

/** Runs until `promise` settles or the app is killed. Resolves to whether it succeeded. Only a full disk may fail it. */
export const runUserAction = async (simulation, device, promise) => {
  let result;
  Promise.allSettled([promise]).then(([settled]) => (result = settled));
  await simulation.runUntil(() => result || !device.isRunning);
  if (result?.reason && result.reason.code !== 'SQLITE_FULL') throw result.reason;
  return result?.status === 'fulfilled';
};

const sendCommands = async ({ simulation, ledger, technicianIds }, device, choices) => {
  for (const choice of choices) {
    const command = device.session && chooseCommand(simulation, device, { choice, technicianIds });
    if (!command) return;
    const commandId = simulation.createId();
    const isConfirmed = await runUserAction(simulation, device, device.session.sync.send(...command, commandId));
    if (isConfirmed) ledger.confirmedIds.add(commandId);
  }
};

const handleRefusal = async ({ simulation, ledger }, device, shouldRetry) => {
  const sync = device.session?.sync;
  const entry = sync?.outbox.getEntries().find(({ refusal }) => refusal);
  if (!entry) return;
  ledger.acknowledgedRefusalIds.add(entry.command.id);
  await runUserAction(simulation, device, shouldRetry ? sync.resend(entry) : sync.outbox.remove([entry]));
};

const signOutAndIn = async ({ simulation, ledger }, device) => {
  // Tabs share one sign-in, which the simulated Auth does not broadcast.
  if (!device.session || device.platform === 'web') return;
  ledger.disksWithErasedCache.add(device.disk);
  await runUserAction(simulation, device, device.account.signOut());
};

const fillDisk = ({ ledger }, { disk }, freeLength) => {
  ledger.disksWithErasedCache.add(disk);
  disk.capacity = getUsedLength(disk) + freeLength;
};

/** Each kind of step: how often it occurs, the values of its argument, and `run(context, device, argument)`. */
export const STEP_TYPES = {
  sendCommands: { weight: 14, argument: fc.array(fc.nat(99), { minLength: 1, maxLength: 5 }), run: sendCommands },
  handleRefusal: { weight: 2, argument: fc.boolean(), run: handleRefusal },
  signOutAndIn: { weight: 1, run: signOutAndIn },
  injectCallFault: {
    weight: 7,
    argument: fc.constantFrom(...CALL_FAULTS),
    run: (context, device, fault) => device.callFaults.push(fault),
  },
  disconnect: {
    weight: 2,
    argument: fc.constantFrom('offline', 'unresponsive', 'loginPage'),
    run: (context, device, network) => device.setNetwork(network),
  },
  killAfterWrites: {
    weight: 3,
    argument: fc.nat(12),
    run: (context, device, writeCount) => (device.writeCountUntilKill = writeCount),
  },
  kill: { weight: 1, run: (context, device) => device.kill() },
  fillDisk: { weight: 1, argument: fc.constantFrom(2000, 0, -Infinity), run: fillDisk },
  skewClock: {
    weight: 1,
    argument: fc.constantFrom(0, HOUR_MS, DAY_MS, -365 * DAY_MS),
    run: (context, device, skewMs) => (device.clockSkewMs = skewMs),
  },
  expireToken: { weight: 1, run: (context, device) => device.setTokenExpired(true) },
  clearFaults: {
    weight: 6,
    run: (context, device) => {
      device.disk.capacity = Infinity;
      device.setTokenExpired(false);
      device.setNetwork('online');
    },
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEP_TYPES).map(([type, { weight, argument = fc.constant(null) }]) => ({
    weight,
    arbitrary: fc.record(
      {
        type: fc.constant(type),
        deviceChoice: fc.nat(11),
        argument,
        delayMs: fc.constantFrom(0, 20, 100, 300, 1000, 5000),
      },
      { noNullPrototype: true },
    ),
  })),
);

/** A schedule: who takes part, steps, each followed by a delay, and the seed of the latencies between them. */
export const scheduleArbitrary = fc.noBias(
  fc.record(
    {
      seed: fc.noShrink(fc.nat()),
      memberNames: fc.constantFrom(...MEMBER_NAME_LISTS),
      steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    },
    { noNullPrototype: true },
  ),
);

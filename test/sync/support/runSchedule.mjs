import assert from 'node:assert/strict';
import { createTestCompany } from '../../support/testCompany.mjs';
import * as invariants from './invariants.mjs';
import { runUserAction, STEP_TYPES } from './schedule.mjs';
import { CALL_TIMEOUT_MS } from './simulatedCalls.mjs';
import { createSimulatedDevice } from './simulatedDevice.mjs';
import { createDisk } from './simulatedStorage.mjs';
import { createSimulation, SYNC_DURATION_MS } from './simulation.mjs';

// The longest that a delayed request takes, and time to sync what it changes.
const RECOVERY_DURATION_MS = 2 * CALL_TIMEOUT_MS + SYNC_DURATION_MS;

const getFixedId = (index) => `00000000-0000-4000-8000-00000000000${index}`;

/** Creates the company that schedules start from. Rows that steps select have fixed ids, so that a seed replays. */
export const createScheduleCompany = async () => {
  const company = await createTestCompany();
  const { collections } = company.services.database;
  collections.get('machines').clear();
  for (const index of [1, 2, 3]) {
    const fields = { hospitalId: company.hospital.id, modelId: company.model.id, serial: `N-${index}` };
    const machine = await company.addMachine({ id: getFixedId(index), ...fields });
    if (index < 3) await company.reportFault(company.nurse, machine, { ticketId: getFixedId(index) });
  }
  return { ...company, collections };
};

/** What the users did and saw, recorded apart from the app. */
const createLedger = () => ({
  /** `{ command, device, ticketUpdatedAt }` for each command that reached a disk, in that order. */
  storedById: new Map(),
  /** Commands that the user was told were saved. */
  confirmedIds: new Set(),
  acknowledgedRefusalIds: new Set(),
  disksWithErasedCache: new Set(),
  rollbackErrors: [],
});

/** Returns the `updatedAt` of the cached ticket that `command` acts on, or 0. */
const getTicketUpdatedAt = ({ app, session }, { payload }) =>
  (session && app.findCachedRow(session.sync.queryClient, 'tickets', payload.ticketId))?.updatedAt ?? 0;

/** True when the app was killed before it had saved a ticket that had just arrived and that the user acted on. */
const hasLostUnsavedTicket = (device, ledger) =>
  [...ledger.storedById.values()].some(
    (stored) => stored.device === device && getTicketUpdatedAt(device, stored.command) < stored.ticketUpdatedAt,
  );

const observeDevice = (simulation, device, ledger) => {
  device.disk.onWrite = (key, value, writer) => {
    const command = key.includes(':outbox:') && JSON.parse(value).command;
    if (!command || ledger.storedById.has(command.id)) return;
    ledger.storedById.set(command.id, {
      command,
      device: writer,
      ticketUpdatedAt: getTicketUpdatedAt(writer, command),
    });
  };

  let sessionCount = 0;
  device.onSessionStart = ({ sync }) => {
    sessionCount += 1;
    // A reloaded tab opens on whichever tab's cache was saved last.
    if ((device.platform === 'web' && sessionCount > 1) || hasLostUnsavedTicket(device, ledger)) return;
    const checkView = () => {
      try {
        if (!ledger.disksWithErasedCache.has(device.disk))
          invariants.assertNoRollback(simulation, device, sync, ledger);
      } catch (error) {
        ledger.rollbackErrors.push(error);
      }
    };
    checkView();
    sync.viewStore.subscribe(checkView);
  };
};

/** Does what a user does with a closed or signed-out app: opens it and signs in. */
const reopenApp = async (simulation, device) => {
  if (!device.isRunning) await runUserAction(simulation, device, device.launch());
  if (!device.disk.authUser) await runUserAction(simulation, device, device.signIn(device.member));
};

/**
 * Runs one schedule, clears every fault, and checks the end state.
 * Resolves to the receipts of the commands that ran.
 */
export const runSchedule = async (company, { seed, memberNames, steps }, database) => {
  const simulation = createSimulation(company.collections, { seed, database });
  const technicians = [company.technician, company.secondTechnician];
  const browser = { platform: 'web', disk: createDisk() };
  const devices = memberNames.map((name) =>
    createSimulatedDevice(simulation, company[name], name === 'manager' ? browser : {}),
  );
  const ledger = createLedger();
  const context = { simulation, ledger, technicianIds: technicians.map(({ id }) => id) };

  for (const device of devices) {
    observeDevice(simulation, device, ledger);
    device.launch();
  }
  await simulation.runFor(SYNC_DURATION_MS);

  for (const { type, deviceChoice, argument, delayMs } of steps) {
    const device = devices[deviceChoice % devices.length];
    await reopenApp(simulation, device);
    await STEP_TYPES[type].run(context, device, argument);
    await simulation.runFor(delayMs);
  }

  for (const device of devices) {
    Object.assign(device, { callFaults: [], writeCountUntilKill: Infinity });
    STEP_TYPES.clearFaults.run(context, device);
    await reopenApp(simulation, device);
  }
  // A call that was already in flight can still cut the connection.
  await simulation.runFor(2000);
  devices.forEach((device) => device.setNetwork('online'));
  await simulation.runFor(RECOVERY_DURATION_MS);

  assert.ifError(ledger.rollbackErrors[0]);
  assert.ifError(simulation.server.services.sent.errors[0]?.error);
  assert.ifError(simulation.reportedErrors.find(({ error }) => error.code !== 'SQLITE_FULL')?.error);
  devices.forEach(invariants.assertOnline);
  devices.forEach((device) => invariants.assertDeviceMatchesServer(simulation, device));
  invariants.assertAppliedOnceOrRefused(simulation, devices, ledger);
  invariants.assertAppliedInOrder(simulation, devices, ledger);
  invariants.assertLegalHistories(simulation);
  invariants.assertMachineStatuses(simulation);
  invariants.assertFigures(simulation);
  invariants.assertFilesUploaded(simulation);

  // What is saved must match too, so each device dismisses its refusals and restarts without a connection.
  for (const device of devices) {
    const { outbox } = device.session.sync;
    await simulation.waitFor(outbox.remove(outbox.getEntries().filter(({ refusal }) => refusal)));
    device.setNetwork('offline');
    await simulation.waitFor(device.launch());
    invariants.assertDeviceMatchesServer(simulation, device);
  }
  return simulation.server.committedReceipts;
};

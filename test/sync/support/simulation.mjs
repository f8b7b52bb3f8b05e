import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { MINUTE_MS } from '@mendward/domain';
import { v4 } from 'uuid';
import { START_TIME } from '../../support/testCompany.mjs';
import { createSimulatedDevice } from './simulatedDevice.mjs';
import { createSimulatedServer } from './simulatedServer.mjs';
import { createVirtualClock } from './virtualClock.mjs';

/** Long enough for an online device to send, receive and save everything. */
export const SYNC_DURATION_MS = 10_000;

// A linear congruential generator: a schedule draws thousands of numbers, too many to hash each one.
const createRandom = (seed) => {
  let state = seed;
  return {
    nextInt: (min, max) => {
      state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
      return min + Math.floor((state / 2 ** 32) * (max - min + 1));
    },
  };
};

/**
 * A server and devices in virtual time. Latencies and ids depend only on `seed`. The server starts with a copy of
 * `collections`, so one company can be shared by many simulations.
 */
export const createSimulation = (collections, { seed = 1, startTime = START_TIME + 1000, database } = {}) => {
  const clock = createVirtualClock(startTime);
  const random = createRandom(seed);
  const server = createSimulatedServer(clock, collections, database);

  /** Runs timers in order until `isDone()`. Throws if that takes longer than `timeoutMs` of virtual time. */
  const runUntil = async (isDone, timeoutMs = 5 * MINUTE_MS) => {
    let hasTimedOut = false;
    const timer = clock.setTimeout(() => (hasTimedOut = true), timeoutMs);
    await flushMicrotasks();
    while (!isDone()) {
      if (hasTimedOut) throw new Error(`Timed out: timeoutMs=${timeoutMs} condition=${isDone}`);
      clock.runNextTimer();
      await server.waitUntilIdle();
      await flushMicrotasks();
    }
    clock.clearTimer(timer);
  };

  const runFor = (durationMs) => {
    let hasElapsed = false;
    clock.setTimeout(() => (hasElapsed = true), durationMs);
    return runUntil(() => hasElapsed, durationMs + 1);
  };

  /** Runs timers until `promise` settles, and returns it. */
  const waitFor = async (promise) => {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    await runUntil(() => isSettled);
    return promise;
  };

  const simulation = {
    clock,
    random,
    server,
    reportedErrors: [],
    isMediaStoreDown: false,
    uploadAttemptTimes: [],
    uploadedKeys: new Set(),
    runUntil,
    runFor,
    waitFor,
    createId: () => v4({ random: Uint8Array.from({ length: 16 }, () => random.nextInt(0, 255)) }),
    /** Resolves to a device on which `member` is signed in and everything has been fetched and saved. */
    addSyncedDevice: async (member, options) => {
      const device = createSimulatedDevice(simulation, member, options);
      device.launch();
      await runFor(SYNC_DURATION_MS);
      return device;
    },
  };
  return simulation;
};

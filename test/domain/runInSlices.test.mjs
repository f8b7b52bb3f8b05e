import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { runInSlices } from '../../src/utils/runInSlices.mjs';

// Each reading of the clock is a second later, so every step of a task ends its slice.
let clockTime = 0;
mock.method(performance, 'now', () => (clockTime += 1000));

function* createTask(yieldedValues, log = []) {
  for (const value of yieldedValues) {
    log.push(value);
    yield value;
  }
  return 'result';
}

test('resolves to the return value of the task', async () => {
  assert.equal(await runInSlices(createTask([0.5])), 'result');
});

test('lets a timer run between slices', async () => {
  const log = [];
  setTimeout(() => log.push('timer'));
  await runInSlices(createTask([0.1, 0.2], log));
  assert.deepEqual(log, [0.1, 'timer', 0.2]);
});

test('reports the last fraction that the task yielded', async () => {
  const fractions = [];
  await runInSlices(createTask([undefined, 0.5, undefined]), { onProgress: (fraction) => fractions.push(fraction) });
  assert.deepEqual(fractions, [0, 0.5, 0.5]);
});

test('stops the task and resolves to null when signal aborts', async () => {
  const controller = new AbortController();
  const log = [];
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  assert.deepEqual([await runInSlices(createTask([0.1, 0.2], log), options), log], [null, [0.1]]);
});

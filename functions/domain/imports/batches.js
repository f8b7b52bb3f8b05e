import { addToGroup } from '../common/groups.js';

/**
 * A long computation, written as a generator so that its caller can interleave it with other work. It yields
 * wherever it can be suspended: the fraction completed if that has changed, or else nothing.
 * @template Result
 * @typedef {Generator<number|undefined, Result>} Task
 */

const BATCH_SIZE = 100;

/** The part of an import plan's progress that each of its slowest passes covers, as `[start, end]`. */
export const PROGRESS_RANGES = { parsing: [0, 0.35], keying: [0.35, 0.55], matching: [0.55, 0.85], diffing: [0.85, 1] };

/** `items.forEach` as a task. It reports progress only if given a `progressRange`. */
export function* forEachInBatches(items, visitItem, progressRange) {
  const getProgress = ([start, end], index) => start + ((end - start) * index) / items.length;
  for (let index = 0; index < items.length; index += 1) {
    if (index % BATCH_SIZE === 0) yield progressRange && getProgress(progressRange, index);
    visitItem(items[index]);
  }
}

/** `items.map` as a task. */
export function* mapInBatches(items, mapItem, progressRange) {
  const results = [];
  yield* forEachInBatches(items, (item) => results.push(mapItem(item)), progressRange);
  return results;
}

/** `groupByKey` as a task. */
export function* groupInBatches(items, getKey) {
  const groups = new Map();
  yield* forEachInBatches(items, (item) => addToGroup(groups, getKey(item), item));
  return groups;
}

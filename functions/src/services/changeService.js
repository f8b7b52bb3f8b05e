import { EFFECTS } from '../effects/index.js';

// Events are append-only and inserts are known to be new, so neither has an earlier version to read.
const getPreviousRow = (store, { collection, row, isInsert }) =>
  isInsert || collection === 'events' ? null : store.getRow(collection, row.id);

/** Writes `changes` to `store`, then runs the effects of each. Rows that effects write trigger no further effects. */
export const applyChanges = async (store, changes, context) => {
  const previousRows = await Promise.all(changes.map((change) => getPreviousRow(store, change)));
  for (const { collection, row } of changes) store.setRow(collection, row);

  for (const [index, { collection, row }] of changes.entries()) {
    for (const effect of EFFECTS.filter((candidate) => candidate.collection === collection)) {
      await effect.run({ before: previousRows[index], after: row }, { ...context, store });
    }
  }
};

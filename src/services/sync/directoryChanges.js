import { indexRows, mergeRows } from './rows';
import { getNewestUpdatedAt } from './watermarks';

/**
 * By query hash, the `rows` that differ from the saved directory, and that directory's newest `updatedAt`.
 * @typedef {Object<string, { baseUpdatedAt: number, rows: object[] }>} DirectoryChanges
 */

const MAX_CHANGED_ROW_COUNT = 200;

/**
 * Returns the changes of a directory that has just been saved whole. `queries` are dehydrated queries.
 * @returns {DirectoryChanges}
 */
export const createEmptyChanges = (queries) =>
  Object.fromEntries(
    queries.map(({ queryHash, state }) => [queryHash, { baseUpdatedAt: getNewestUpdatedAt(state.data), rows: [] }]),
  );

/**
 * Returns `savedChanges` with the rows of `queries` that differ from `baseQueries`. Returns null when the directory
 * must be saved whole: too many rows differ, or another browser tab has erased it or saved an older one.
 * @returns {DirectoryChanges|null}
 */
export const updateChanges = (savedChanges, queries, baseQueries) => {
  const changes = {};
  for (const { queryHash, state } of queries) {
    const baseRows = baseQueries.find((baseQuery) => baseQuery.queryHash === queryHash)?.state.data;
    const saved = savedChanges[queryHash];
    if (!baseRows || !saved || saved.baseUpdatedAt < getNewestUpdatedAt(baseRows)) return null;

    const baseRowsById = indexRows(baseRows);
    changes[queryHash] = { ...saved, rows: state.data.filter((row) => row !== baseRowsById.get(row.id)) };
  }
  return Object.values(changes).flatMap(({ rows }) => rows).length <= MAX_CHANGED_ROW_COUNT ? changes : null;
};

/** Merges `changes` into the cached rows of `baseQueries`, which have just been restored. */
export const applyChanges = (queryClient, baseQueries, changes) => {
  for (const { queryKey, queryHash, state } of baseQueries) {
    const change = changes[queryHash];
    // Rows that are older than the changes expect are left to fail the watermark check, and are fetched again.
    if (change?.rows.length > 0 && getNewestUpdatedAt(state.data) >= change.baseUpdatedAt) {
      queryClient.setQueryData(queryKey, mergeRows([change.rows, state.data]));
    }
  }
};

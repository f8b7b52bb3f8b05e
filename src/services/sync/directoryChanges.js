import { indexRows, mergeRows } from './rows';
import { getNewestUpdatedAt } from './watermarks';

/**
 * The rows of one incremental query that differ from its saved ones.
 * @typedef {object} DirectoryChange
 * @property {Array} queryKey
 * @property {object[]} rows
 * @property {number} baseUpdatedAt The newest `updatedAt` of the saved rows.
 */

export const MAX_CHANGED_ROW_COUNT = 200;

/**
 * Compares two lists of dehydrated queries. Returns null when the directory must be saved whole: a query has no saved
 * rows, or too many rows have changed.
 * @returns {DirectoryChange[]|null}
 */
export const findDirectoryChanges = (queries, savedQueries) => {
  const changes = [];
  for (const { queryKey, queryHash, state } of queries) {
    const savedRows = savedQueries.find((savedQuery) => savedQuery.queryHash === queryHash)?.state.data;
    if (!savedRows) return null;

    const savedRowsById = indexRows(savedRows);
    const rows = state.data.filter((row) => row !== savedRowsById.get(row.id));
    if (rows.length > 0) changes.push({ queryKey, rows, baseUpdatedAt: getNewestUpdatedAt(savedRows) });
  }
  return changes.flatMap(({ rows }) => rows).length <= MAX_CHANGED_ROW_COUNT ? changes : null;
};

/** Merges `changes` into the restored directory. */
export const applyDirectoryChanges = (queryClient, changes) => {
  for (const { queryKey, rows, baseUpdatedAt } of changes) {
    const savedRows = queryClient.getQueryData(queryKey);
    // Another browser tab may have saved older rows since. They then fail the watermark check, and are fetched again.
    if (savedRows && getNewestUpdatedAt(savedRows) >= baseUpdatedAt) {
      queryClient.setQueryData(queryKey, mergeRows([rows, savedRows]));
    }
  }
};

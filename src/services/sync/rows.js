import { matchesFilters } from '@mendward/domain';
import { hashKey } from '@tanstack/react-query';

const indexesByRows = new WeakMap();
const hashesByQuery = new WeakMap();

/** Returns the React Query key under which a live query's rows are cached. */
export const getQueryKey = (query) => [query.collection, query];

/** Returns the hash of a live query's key. It is computed once per query object. */
export const getQueryHash = (query) => {
  if (!hashesByQuery.has(query)) hashesByQuery.set(query, hashKey(getQueryKey(query)));
  return hashesByQuery.get(query);
};

/** Returns a live query's cached rows, or undefined before its first result. */
export const getCachedRows = (queryClient, query) => queryClient.getQueryCache().get(getQueryHash(query))?.state.data;

/** Returns `rows` as a map by id. The map is built once per array. */
export const indexRows = (rows) => {
  if (!indexesByRows.has(rows)) indexesByRows.set(rows, new Map(rows.map((row) => [row.id, row])));
  return indexesByRows.get(rows);
};

const selectNewer = (current, candidate) =>
  !current || candidate?.updatedAt > current.updatedAt ? candidate : current;

/** Returns the newest cached version of a row, from the queries that satisfy `predicate`, or from any. */
export const findCachedRow = (queryClient, collection, id, predicate) =>
  queryClient
    .getQueriesData({ queryKey: [collection], predicate })
    .map(([, rows]) => rows && indexRows(rows).get(id))
    .reduce(selectNewer, undefined);

/** True when `row` would be in the cached result of one of `queries` but is not, so it has changed since. */
export const isStaleRow = (queryClient, queries, row) =>
  queries.some((query) => {
    if (query.id || query.limit || !matchesFilters(row, query.where)) return false;
    const rows = getCachedRows(queryClient, query);
    return rows !== undefined && !indexRows(rows).has(row.id);
  });

/** Merges query results by id, keeping the newest version of each row, then lays `previewRows` over them. */
export const mergeRows = (rowLists, previewRows) => {
  if (rowLists.length === 1 && !previewRows) return rowLists[0] ?? [];

  const rowsById = new Map();
  for (const rows of rowLists) rows?.forEach((row) => rowsById.set(row.id, selectNewer(rowsById.get(row.id), row)));
  previewRows?.forEach((row) => rowsById.set(row.id, row));
  return [...rowsById.values()];
};

import { MINUTE_MS } from '@mendward/domain';
import { getCachedRows } from './rows';

// `updatedAt` is a transaction's start time, so a row can be committed after rows with a later one.
const OVERLAP_MS = 5 * MINUTE_MS;

const newestTimesByRows = new WeakMap();

const getWatermarkKey = (query) => ['watermark', query.collection];

/** Returns the latest `updatedAt` in `rows`, or 0. It is computed once per array. */
export const getNewestUpdatedAt = (rows) => {
  if (!newestTimesByRows.has(rows)) {
    const newestTime = rows.reduce((newest, row) => Math.max(newest, row.updatedAt), 0);
    newestTimesByRows.set(rows, newestTime);
  }
  return newestTimesByRows.get(rows);
};

/** Records that the cached rows of an incremental query include every change up to the server time `syncedAt`. */
export const setWatermark = (queryClient, query, syncedAt) => {
  const newestUpdatedAt = getNewestUpdatedAt(getCachedRows(queryClient, query));
  queryClient.setQueryData(getWatermarkKey(query), (saved) => ({
    syncedAt: Math.max(syncedAt, saved?.syncedAt ?? 0),
    newestUpdatedAt,
  }));
};

/** Returns an incremental query narrowed to the rows that changed after the server time `syncedAt`. */
export const getChangesQuery = (query, syncedAt) => ({
  ...query,
  where: [...query.where, ['updatedAt', '>', syncedAt - OVERLAP_MS]],
});

/** Returns the query for the changes since an incremental query's watermark, or null if it has no valid one. */
export const getResumeQuery = (queryClient, query) => {
  const rows = getCachedRows(queryClient, query);
  const watermark = queryClient.getQueryData(getWatermarkKey(query));
  // The two are saved separately, so another browser tab may have saved older rows than the watermark describes.
  if (!rows || !watermark || getNewestUpdatedAt(rows) < watermark.newestUpdatedAt) return null;
  return getChangesQuery(query, watermark.syncedAt);
};

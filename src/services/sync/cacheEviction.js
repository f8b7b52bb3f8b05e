import { DAY_MS } from '@mendward/domain';

const UNUSED_QUERY_LIFETIME_MS = 14 * DAY_MS;
const MAX_UNUSED_QUERY_COUNT = 100;
const MAX_UNUSED_ROW_COUNT = 500;

const countRows = (data) => (data.pages?.[0] ?? data).length;

/** Removes the results of screens that are no longer open, oldest first, so that the cache does not grow with use. */
export const evictUnusedQueries = (queryClient, isSubscribed) => {
  const queryCache = queryClient.getQueryCache();
  const unusedQueries = queryCache
    .getAll()
    .filter((query) => query.queryKey[1]?.collection && query.state.data)
    .filter((query) => !isSubscribed(query) && query.getObserversCount() === 0)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let rowCount = 0;
  for (const [index, query] of unusedQueries.entries()) {
    rowCount += countRows(query.state.data);
    const isExpired = Date.now() - query.state.dataUpdatedAt > UNUSED_QUERY_LIFETIME_MS;
    if (isExpired || index >= MAX_UNUSED_QUERY_COUNT || rowCount > MAX_UNUSED_ROW_COUNT) queryCache.remove(query);
  }
};

/** Returns a dehydrated query with only the first page, if it is paged. */
export const keepFirstPage = (query) => {
  const { pages, pageParams } = query.state.data;
  if (!pages) return query;
  return {
    ...query,
    state: { ...query.state, data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } },
  };
};

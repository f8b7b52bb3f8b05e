import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useIsOffline } from './useSyncStatus';

const PAGE_SIZE = 25;

/**
 * Reads an ordered query a page at a time, without replay. It is read again on focus and when `revision` changes.
 * @returns {import('./useRows').Source}
 */
export const usePagedQuery = (query, { revision, isEnabled = true } = {}) => {
  const { api } = useServices();
  const isFocused = useIsFocused();
  const canFetch = !useIsOffline() && isFocused && isEnabled;
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery(
    {
      queryKey: ['pages', query],
      queryFn: ({ pageParam }) => api.fetchRows({ ...query, limit: PAGE_SIZE, after: pageParam }),
      initialPageParam: query.after ?? null,
      getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
      enabled: canFetch,
    },
    useSession().sync.queryClient,
  );

  useEffect(() => {
    if (canFetch) refetch({ cancelRefetch: false });
  }, [revision, canFetch, refetch]);

  const rows = useMemo(() => data?.pages.flat() ?? [], [data]);
  const loadMore = hasNextPage && canFetch ? () => fetchNextPage({ cancelRefetch: false }) : undefined;
  return { rows, isLoading: !data, error, retry: refetch, loadMore };
};

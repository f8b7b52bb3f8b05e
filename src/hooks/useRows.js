import { idSchema, matchesFilters } from '@mendward/domain';
import { hashKey, skipToken, useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getQueryKey, indexRows, mergeRows } from '../services/sync/rows';
import { useMember, useSession } from './useSession';

/**
 * Rows and the state of their loading, as `LiveList` and `SourceState` take them.
 * @typedef {{ rows: object[], isLoading: boolean, error: Error|null, retry: Function, loadMore?: Function }} Source
 */

const useCachedSource = (collection, queries, previewFilters) => {
  const { queryClient, viewStore, liveQueries } = useSession().sync;
  const queryKeys = queries.map(getQueryKey);
  const results = useQueries({ queries: queryKeys.map((queryKey) => ({ queryKey, queryFn: skipToken })) }, queryClient);
  const selectRowLists = useShallow((queryResults) => queryResults.map((result) => result.data));
  const rowLists = selectRowLists(results);
  const previewRows = useStore(viewStore, (state) => state.preview[collection]);
  const error = useStore(liveQueries.errorStore, (errors) =>
    queryKeys.map((key) => errors[hashKey(key)]).find(Boolean),
  );

  const rows = useMemo(() => {
    const mergedRows = mergeRows(rowLists, previewRows);
    return previewRows && previewFilters ? mergedRows.filter((row) => matchesFilters(row, previewFilters)) : mergedRows;
  }, [rowLists, previewRows, previewFilters]);

  return { rows, isLoading: rowLists.includes(undefined), error, retry: liveQueries.retryFailed };
};

const useStandingSource = (collection) => useCachedSource(collection, useSession().sync.getQueries(collection));

/**
 * Returns the rows of a collection's standing queries, with waiting commands applied and archived rows left out.
 * @returns {Source}
 */
export const useRows = (collection) => {
  const source = useStandingSource(collection);
  const rows = useMemo(() => source.rows.filter((row) => !row.isArchived), [source.rows]);
  return { ...source, rows };
};

const getPreviewFilters = ({ id, ticketId, where = [] }) => [
  ...where,
  ...(id ? [['id', '==', id]] : []),
  ...(ticketId ? [['ticketId', '==', ticketId]] : []),
];

/**
 * Subscribes to `query` while the component is mounted. Its rows are unordered, with waiting commands applied.
 * @returns {Source}
 */
export const useLiveQuery = (query, { isEnabled = true } = {}) => {
  const { liveQueries } = useSession().sync;
  const serializedQuery = JSON.stringify(query);
  const stableQuery = useMemo(() => JSON.parse(serializedQuery), [serializedQuery]);
  const previewFilters = useMemo(() => getPreviewFilters(stableQuery), [stableQuery]);

  useEffect(() => (isEnabled ? liveQueries.subscribe(stableQuery) : undefined), [liveQueries, stableQuery, isEnabled]);
  return useCachedSource(query.collection, isEnabled ? [stableQuery] : [], previewFilters);
};

/** Returns a source with `row`: the row from the standing queries, or else from a listener of its own. */
export const useRow = (collection, id) => {
  const standing = useStandingSource(collection);
  const standingRow = indexRows(standing.rows).get(id);
  // The id can come from a link, and Firestore throws on one that is not a document id.
  const isEnabled = idSchema.safeParse(id).success && !standingRow && !standing.isLoading;
  const single = useLiveQuery({ collection, id }, { isEnabled });

  const row = isEnabled ? single.rows[0] : standingRow;
  return { ...(isEnabled ? single : standing), row, rows: row ? [row] : [] };
};

/** Returns the member's organization, or undefined before its first load. */
export const useOrganization = () => useRow('organizations', useMember().orgId).row;

/** Returns a collection's standing rows by id, archived ones included. */
export const useRowsById = (collection) => indexRows(useStandingSource(collection).rows);

/** Like `useRows`, limited to one hospital unless `hospitalId` is empty. */
export const useHospitalRows = (collection, hospitalId) => {
  const source = useRows(collection);
  const rows = useMemo(
    () => (hospitalId ? source.rows.filter((row) => row.hospitalId === hospitalId) : source.rows),
    [source.rows, hospitalId],
  );
  return { ...source, rows };
};

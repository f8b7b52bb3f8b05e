import { MINUTE_MS } from '@mendward/domain';
import { hashKey, notifyManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { getQueryKey, mergeRows } from './rows';

const RESUBSCRIBE_DELAY_MS = 15_000;

// The newest `updatedAt` seen while every query was current. Incremental queries resume from it.
const WATERMARK_KEY = ['watermark'];
// `updatedAt` is a transaction's start time, so a row can be committed after rows with a later one.
const WATERMARK_OVERLAP_MS = 5 * MINUTE_MS;

/**
 * Keeps Firestore listeners and copies their rows into `queryClient`. The snapshots of one server change are
 * copied together, and `onChange` is then called once.
 */
export const createLiveQueries = ({ api, queryClient, onChange, onConnectionChange, reportError }) => {
  const subscriptions = new Map();
  const errorStore = createStore(() => ({}));
  let newestUpdatedAt = 0;

  const storeRows = (subscription) => {
    const { query, bufferedRows } = subscription;
    newestUpdatedAt = bufferedRows.reduce((newest, row) => Math.max(newest, row.updatedAt), newestUpdatedAt);
    queryClient.setQueryData(getQueryKey(query), (savedRows) => {
      if (!query.isIncremental || !savedRows) return bufferedRows;
      return bufferedRows.length === 0 ? savedRows : mergeRows([bufferedRows, savedRows]);
    });
    subscription.bufferedRows = null;
  };

  const flushSnapshots = () => {
    const all = [...subscriptions.values()];
    const areAllCurrent = all.every(({ isCurrent, isDenied }) => isCurrent || isDenied);
    // A receipt ends its command's preview, so it waits until every query has caught up with that command.
    const ready = all.filter(
      ({ query, bufferedRows }) => bufferedRows && (areAllCurrent || query.collection !== 'receipts'),
    );
    if (ready.length === 0) return;

    notifyManager.batch(() => ready.forEach(storeRows));
    if (areAllCurrent) queryClient.setQueryData(WATERMARK_KEY, (saved = 0) => Math.max(saved, newestUpdatedAt));
    onChange();
  };

  const getServerQuery = (query) => {
    const watermark = queryClient.getQueryData(WATERMARK_KEY);
    if (!query.isIncremental || !watermark || !queryClient.getQueryData(getQueryKey(query))) return query;
    return { ...query, where: [...query.where, ['updatedAt', '>', watermark - WATERMARK_OVERLAP_MS]] };
  };

  const startListener = (subscription) => {
    const { query, hash } = subscription;
    const handleResult = ({ rows, isCurrent }) => {
      subscription.isCurrent = isCurrent;
      // Rows are archived, never deleted, so a document's empty snapshot does not replace its saved row.
      const isEmptyDocument = Boolean(query.id) && rows.length === 0;
      if (isCurrent && !isEmptyDocument) subscription.bufferedRows = rows;
      if (isCurrent && errorStore.getState()[hash]) errorStore.setState({ [hash]: null });
      if (query.collection === 'receipts') onConnectionChange(isCurrent);
    };
    const handleError = (error) => {
      subscription.isCurrent = false;
      subscription.isDenied = error.code === 'permission-denied';
      // Rules deny a document that is missing or no longer the member's to read.
      if (subscription.isDenied && query.id) subscription.bufferedRows = [];
      else errorStore.setState({ [hash]: error });
      if (!subscription.isDenied) reportError(error, `listen:${query.collection}`);

      const timer = setTimeout(() => startListener(subscription), RESUBSCRIBE_DELAY_MS);
      subscription.stopListener = () => clearTimeout(timer);
      flushSnapshots();
    };
    subscription.stopListener?.();
    subscription.stopListener = api.subscribeToQuery(getServerQuery(query), handleResult, handleError);
  };

  const unsubscribeFromSync = api.subscribeToSnapshotsInSync(flushSnapshots);

  return {
    /** Listener errors by query hash. */
    errorStore,
    /** Subscribes to `query`, sharing one listener among subscribers. Returns a function that unsubscribes. */
    subscribe: (query) => {
      const hash = hashKey(getQueryKey(query));
      if (!subscriptions.has(hash)) {
        subscriptions.set(hash, { query, hash, subscriberCount: 0 });
        startListener(subscriptions.get(hash));
      }
      const subscription = subscriptions.get(hash);
      subscription.subscriberCount += 1;
      return () => {
        subscription.subscriberCount -= 1;
        if (subscription.subscriberCount > 0) return;
        subscription.stopListener();
        subscriptions.delete(hash);
      };
    },
    isSubscribed: (queryKey) => subscriptions.has(hashKey(queryKey)),
    retryFailed: () =>
      [...subscriptions.values()].filter(({ hash }) => errorStore.getState()[hash]).forEach(startListener),
    stop: () => {
      unsubscribeFromSync();
      subscriptions.forEach((subscription) => subscription.stopListener());
      subscriptions.clear();
    },
  };
};

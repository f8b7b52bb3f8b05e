import { notifyManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { subscribeFromStart } from './firstLoad';
import { getQueryHash, getQueryKey, mergeRows } from './rows';
import { createStallWatchdog } from './stallWatchdog';
import { getNewestUpdatedAt, getResumeQuery, setWatermark } from './watermarks';

const RESUBSCRIBE_DELAY_MS = 15_000;

// Rules deny what is missing or no longer the member's to read. A standing query is theirs to read until their
// membership says otherwise, so its denial means that their token has expired, and its saved rows stay.
const getErrorStatus = (error, isStandingQuery) => {
  if (error.code !== 'permission-denied') return 'failed';
  return isStandingQuery ? 'unauthorized' : 'denied';
};

const pauseListener = (subscription) => {
  subscription.stopListener?.();
  subscription.status = 'catchingUp';
  subscription.hasBeenCurrent = false;
};

const hasFailed = ({ status }) => ['unauthorized', 'failed'].includes(status);

/**
 * Keeps Firestore listeners and copies their rows into `queryClient`. The snapshots of one server change are
 * copied together, and `onChange` is then called once. A subscription's `status` is "catchingUp", "current",
 * "denied", "unauthorized" or "failed".
 */
export const createLiveQueries = ({
  api,
  queryClient,
  standingQueries,
  hasWaitingCommands,
  onChange,
  onConnectionChange,
  reportError,
}) => {
  const subscriptions = new Map();
  const errorStore = createStore(() => ({}));
  let newestUpdatedAt = 0;

  const storeRows = (subscription) => {
    const { query, bufferedRows } = subscription;
    newestUpdatedAt = Math.max(newestUpdatedAt, getNewestUpdatedAt(bufferedRows));
    queryClient.setQueryData(getQueryKey(query), (savedRows) => {
      if (!query.isIncremental || !savedRows) return bufferedRows;
      return bufferedRows.length === 0 ? savedRows : mergeRows([bufferedRows, savedRows]);
    });
    subscription.bufferedRows = null;
  };

  // One listener that stays behind while the others are current would hold back every query's rows. An incremental
  // query that has never been current may just be large.
  const findLagging = () => {
    const all = [...subscriptions.values()];
    if (!all.some(({ status }) => status === 'current')) return [];
    return all.filter(
      ({ query, status, hasBeenCurrent }) =>
        status === 'catchingUp' && (hasBeenCurrent || (!query.isIncremental && hasWaitingCommands())),
    );
  };

  const flushSnapshots = () => {
    watchdog.check();
    const all = [...subscriptions.values()];
    // Queries catch up one at a time, and a command cannot be previewed over rows that hold part of its result.
    const isCatchingUp = all.some(({ status }) => ['catchingUp', 'unauthorized'].includes(status));
    if (isCatchingUp && hasWaitingCommands()) return;

    // A receipt ends its command's preview, so it waits until every query has caught up with that command.
    const isComplete = !isCatchingUp && !all.some(hasFailed);
    const ready = all.filter(
      ({ query, bufferedRows }) => bufferedRows && (isComplete || query.collection !== 'receipts'),
    );
    if (ready.length === 0) return;

    notifyManager.batch(() => ready.forEach(storeRows));
    for (const { query } of all) {
      if (isComplete && query.isIncremental) setWatermark(queryClient, query, newestUpdatedAt);
    }
    onChange();
  };

  const startListener = (subscription) => {
    const { query, hash } = subscription;
    const handleResult = ({ rows, isCurrent }) => {
      // Whatever made other listeners fail, such as an expired token, may be over.
      if (isCurrent && subscription.status !== 'current') restartListeners(hasFailed);
      subscription.hasBeenCurrent ||= isCurrent;
      subscription.status = isCurrent ? 'current' : 'catchingUp';
      // Rows are archived, never deleted, so a document's empty snapshot does not replace its saved row.
      const isEmptyDocument = Boolean(query.id) && rows.length === 0;
      if (isCurrent && !isEmptyDocument) subscription.bufferedRows = rows;
      if (isCurrent && errorStore.getState()[hash]) errorStore.setState({ [hash]: null });
      if (query.collection === 'receipts') onConnectionChange(isCurrent);
    };
    const handleError = (error) => {
      subscription.status = getErrorStatus(error, standingQueries.includes(query));
      if (subscription.status === 'denied' && query.id) subscription.bufferedRows = [];
      else errorStore.setState({ [hash]: error });
      if (subscription.status === 'failed') reportError(error, `listen:${query.collection}`);

      const timer = setTimeout(() => startListener(subscription), RESUBSCRIBE_DELAY_MS);
      subscription.stopListener = () => clearTimeout(timer);
      // Deferred, because other snapshots of the change that caused a denial may still follow.
      setTimeout(flushSnapshots, 0);
    };
    pauseListener(subscription);
    const serverQuery = query.isIncremental ? getResumeQuery(queryClient, query) : query;
    subscription.stopListener = serverQuery
      ? api.subscribeToQuery(serverQuery, handleResult, handleError)
      : subscribeFromStart(api, query, handleResult, handleError);
  };

  const restartListeners = (predicate) => [...subscriptions.values()].filter(predicate).forEach(startListener);

  const watchdog = createStallWatchdog({ findLagging, restartListener: startListener });
  const unsubscribeFromSync = api.subscribeToSnapshotsInSync(flushSnapshots);

  return {
    /** Listener errors by query hash. */
    errorStore,
    /** Subscribes to `query`, sharing one listener among subscribers. Returns a function that unsubscribes. */
    subscribe: (query) => {
      const hash = getQueryHash(query);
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
        // Buffered rows may have been waiting for this query. Deferred, because `onChange` can be the caller.
        Promise.resolve().then(flushSnapshots);
      };
    },
    /** Takes a query of the React Query cache. */
    isSubscribed: ({ queryHash }) => subscriptions.has(queryHash),
    /** Stops the incremental queries during `action`, a bulk write, so that the cache is rebuilt and saved once. */
    pauseDirectoryDuring: async (action) => {
      const isIncremental = ({ query }) => query.isIncremental;
      [...subscriptions.values()].filter(isIncremental).forEach(pauseListener);
      try {
        return await action();
      } finally {
        restartListeners(isIncremental);
      }
    },
    retryFailed: () => restartListeners(({ hash }) => errorStore.getState()[hash]),
    stop: () => {
      unsubscribeFromSync();
      watchdog.reset();
      subscriptions.forEach((subscription) => subscription.stopListener());
      subscriptions.clear();
    },
  };
};

import { QueryClient } from '@tanstack/react-query';
import { createLiveQueries } from '../../src/services/sync/liveQueries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Subscribes to tickets and visits while a command is waiting. */
const startListeners = (visitQueryOptions) => {
  const listenersByCollection = {};
  const restartedCollections = [];
  const onChange = jest.fn();
  let onSnapshotsInSync;
  const api = {
    subscribeToQuery: ({ collection }, onResult, onError) => {
      if (listenersByCollection[collection]) restartedCollections.push(collection);
      listenersByCollection[collection] = { onResult, onError };
      return () => {};
    },
    subscribeToSnapshotsInSync: (listener) => (onSnapshotsInSync = listener),
  };
  const liveQueries = createLiveQueries({
    api,
    queryClient: new QueryClient(),
    standingQueries: [],
    hasWaitingCommands: () => true,
    onChange,
  });
  liveQueries.subscribe({ collection: 'tickets' });
  liveQueries.subscribe({ collection: 'visits', ...visitQueryOptions });

  const publishSnapshots = (isCurrentByCollection) => {
    for (const [collection, isCurrent] of Object.entries(isCurrentByCollection)) {
      listenersByCollection[collection].onResult({ rows: [], isCurrent });
    }
    onSnapshotsInSync();
  };
  return { listenersByCollection, onChange, publishSnapshots, restartedCollections };
};

test('a listener that falls behind alone is restarted', () => {
  const { publishSnapshots, restartedCollections } = startListeners();
  publishSnapshots({ tickets: true, visits: true });
  publishSnapshots({ visits: false });
  jest.advanceTimersByTime(2000);
  expect(restartedCollections).toEqual(['visits']);
});

test('listeners that fall behind together, as they do offline, are not restarted', () => {
  const { publishSnapshots, restartedCollections } = startListeners();
  publishSnapshots({ tickets: true, visits: true });
  publishSnapshots({ tickets: false, visits: false });
  jest.advanceTimersByTime(60_000);
  expect(restartedCollections).toEqual([]);
});

test('a listener that never becomes current is restarted after 2, 4 and 8 seconds', () => {
  const { publishSnapshots, restartedCollections } = startListeners();
  publishSnapshots({ tickets: true });
  jest.advanceTimersByTime(14_000);
  expect(restartedCollections).toEqual(['visits', 'visits', 'visits']);
});

test('the first load of an incremental query is not restarted', () => {
  const { publishSnapshots, restartedCollections } = startListeners({ isIncremental: true });
  publishSnapshots({ tickets: true });
  jest.advanceTimersByTime(60_000);
  expect(restartedCollections).toEqual([]);
});

test('a denial between two snapshots of one change does not publish the first alone', () => {
  const { listenersByCollection, onChange } = startListeners();
  listenersByCollection.tickets.onResult({ rows: [], isCurrent: true });
  listenersByCollection.visits.onError({ code: 'permission-denied' });
  expect(onChange).not.toHaveBeenCalled();

  jest.advanceTimersByTime(0);
  expect(onChange).toHaveBeenCalledTimes(1);
});

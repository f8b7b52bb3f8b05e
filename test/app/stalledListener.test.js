import { QueryClient } from '@tanstack/react-query';
import { createLiveQueries } from '../../src/services/sync/liveQueries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a listener that falls behind alone is restarted', ['tickets'], ['tickets']],
  ['listeners that fall behind together, as they do offline, are not restarted', ['tickets', 'visits'], []],
])('%s', (_, stalledCollections, expectedRestarts) => {
  const api = { subscribeToQuery: jest.fn(() => () => {}), subscribeToSnapshotsInSync: () => () => {} };
  const liveQueries = createLiveQueries({ api, queryClient: new QueryClient(), standingQueries: [] });
  for (const collection of ['tickets', 'visits']) liveQueries.subscribe({ collection });

  for (const [{ collection }, onResult] of api.subscribeToQuery.mock.calls.splice(0)) {
    onResult({ rows: [], isCurrent: true });
    if (stalledCollections.includes(collection)) onResult({ rows: [], isCurrent: false });
  }
  jest.runOnlyPendingTimers();

  expect(api.subscribeToQuery.mock.calls.map(([{ collection }]) => collection)).toEqual(expectedRestarts);
});

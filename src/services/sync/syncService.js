import { getStandingQueries, parseInput, replayCommands } from '@mendward/domain';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { UserError } from '../../utils/errors';
import { createCachePersistence } from './cachePersistence';
import { createDetailSubscriptions } from './detailSubscriptions';
import { createLiveQueries } from './liveQueries';
import { createOutbox } from './outbox';
import { createOutboxSender } from './outboxSender';
import { partitionEntries } from './receipts';
import { findCachedRow, getQueryKey, mergeRows } from './rows';
import { loadServerClock } from './serverClock';

const SAVE_DELAY_MS = 300;
const QUERY_DEFAULTS = { gcTime: Infinity, structuralSharing: false, retry: false, networkMode: 'always' };

/**
 * Starts the read and write path for `member`. What the user sees is the cached server rows with the outbox's
 * commands replayed over them. Resolves once saved state has loaded, without waiting for the network.
 */
export const startSync = async (member, { api, storage, reportError }) => {
  const queryClient = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  const standingQueries = getStandingQueries(member);
  const viewStore = createStore(() => ({ preview: {} }));
  const connectionStore = createStore(() => ({ status: 'connecting' }));
  const settleListeners = new Set();
  let saveTimer = null;
  let isStopped = false;

  const getQueries = (collection) => standingQueries.filter((query) => query.collection === collection);
  const getRows = (collection) =>
    mergeRows(
      getQueries(collection).map((query) => queryClient.getQueryData(getQueryKey(query))),
      viewStore.getState().preview[collection],
    );

  const getLiveRow = (collection, id) =>
    findCachedRow(queryClient, collection, id, ({ queryKey }) => liveQueries.isSubscribed(queryKey));
  const partitionOutbox = () =>
    partitionEntries(outbox.getEntries(), { receipts: getRows('receipts'), member, getLiveRow });

  const updateView = () => {
    if (isStopped) return;
    const commands = partitionOutbox().waiting.map((entry) => entry.command);
    viewStore.setState({
      preview: replayCommands(commands, member, (collection, id) => findCachedRow(queryClient, collection, id)),
    });
    updateDetailSubscriptions(getRows('tickets'), outbox.getEntries());
  };

  // A command leaves the outbox only after a cache that includes its result has been saved.
  const saveAndSettle = async () => {
    saveTimer = null;
    await outbox.recordOutcomes(getRows('receipts'));
    if (isStopped) return;
    const settled = partitionOutbox().reflected;
    await persistence.save();
    if (settled.length === 0) return;
    await Promise.all([...settleListeners].flatMap((listener) => settled.map((entry) => listener(entry.command))));
    await outbox.remove(settled);
  };

  const scheduleSave = () => {
    if (isStopped) return;
    saveTimer ??= setTimeout(() => saveAndSettle().catch((error) => reportError(error, 'saveCache')), SAVE_DELAY_MS);
  };

  const reconnectIfOffline = () => {
    if (connectionStore.getState().status === 'offline') api.reconnect();
  };
  const setOnline = (isOnline) => connectionStore.setState({ status: isOnline ? 'online' : 'offline' });

  const clock = await loadServerClock(storage);
  const liveQueries = createLiveQueries({
    api,
    queryClient,
    reportError,
    onChange: updateView,
    onConnectionChange: setOnline,
  });
  const persistence = createCachePersistence({ member, queryClient, storage, isSubscribed: liveQueries.isSubscribed });
  const outbox = createOutbox({ member, storage, clock, freeSpace: persistence.erase });
  const sender = createOutboxSender({ member, api, outbox, clock, onReply: reconnectIfOffline });
  const updateDetailSubscriptions = createDetailSubscriptions(member, liveQueries);

  await Promise.all([persistence.restore(), outbox.reload()]);
  queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type === 'success') scheduleSave();
  });
  standingQueries.forEach(liveQueries.subscribe);
  outbox.store.subscribe(updateView);
  updateView();
  sender.flush();
  sender.probeServer();

  return {
    queryClient,
    liveQueries,
    outbox,
    clock,
    /** Holds the preview, and notifies whenever rows or the outbox change. */
    viewStore,
    /** `status` is "connecting", "online" or "offline". */
    connectionStore,
    getQueries,
    getRows,
    probeServer: sender.probeServer,
    /** Stores a command and resolves without waiting for the network. */
    send: async (definition, payload) => {
      const { data, refusal } = parseInput(definition.schema, payload);
      if (refusal) throw new UserError(refusal.message);
      await outbox.enqueue(definition.type, data);
      sender.flush();
    },
    resend: async (entry) => {
      await outbox.requeue(entry);
      sender.flush();
    },
    /** Awaits `listener(command)` for each applied command, just before it leaves the outbox. */
    onSettle: (listener) => settleListeners.add(listener),
    markOffline: () => setOnline(false),
    resume: () => {
      reconnectIfOffline();
      liveQueries.retryFailed();
      sender.flush();
    },
    /** Stops syncing and erases the cache. The outbox stays for this user's next session. */
    stop: async () => {
      isStopped = true;
      clearTimeout(saveTimer);
      sender.stop();
      liveQueries.stop();
      queryClient.clear();
      await persistence.erase();
    },
  };
};

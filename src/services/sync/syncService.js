import { getStandingQueries, parseInput, replayCommands } from '@mendward/domain';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createSaveScheduler } from '../../utils/createSaveScheduler';
import { UserError } from '../../utils/errors';
import { evictUnusedQueries } from './cacheEviction';
import { createCachePersistence } from './cachePersistence';
import { createDetailSubscriptions } from './detailSubscriptions';
import { createLiveQueries } from './liveQueries';
import { createOutbox, isUnsent } from './outbox';
import { createOutboxSender } from './outboxSender';
import { partitionEntries } from './receipts';
import { findCachedRow, getCachedRows, isStaleRow, mergeRows } from './rows';
import { loadServerClock } from './serverClock';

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
  let isStopped = false;

  const getQueries = (collection) => standingQueries.filter((query) => query.collection === collection);
  const getRows = (collection) =>
    mergeRows(
      getQueries(collection).map((query) => getCachedRows(queryClient, query)),
      viewStore.getState().preview[collection],
    );

  const getLiveRow = (collection, id) => findCachedRow(queryClient, collection, id, liveQueries.isSubscribed);
  // The result of a screen that has closed is no longer updated, so the standing queries can contradict it.
  const getSavedRow = (collection, id) => {
    const row = findCachedRow(queryClient, collection, id);
    return row && !getLiveRow(collection, id) && isStaleRow(queryClient, getQueries(collection), row) ? undefined : row;
  };
  const partitionOutbox = () =>
    partitionEntries(outbox.getEntries(), { receipts: getRows('receipts'), member, getLiveRow });

  const updateView = () => {
    if (isStopped) return;
    const commands = partitionOutbox().waiting.map((entry) => ({ ...entry.command, isAcknowledged: !isUnsent(entry) }));
    viewStore.setState({ preview: replayCommands(commands, member, getSavedRow) });
    updateDetailSubscriptions(getRows('tickets'), outbox.getEntries());
  };

  // A command leaves the outbox only after a cache that includes its result has been saved.
  const saveAndSettle = async () => {
    await outbox.recordOutcomes(getRows('receipts'));
    if (isStopped) return;
    // An entry that is still unsent has a receipt that arrived during the write above, and may be a refusal.
    const settled = partitionOutbox().reflected.filter((entry) => !isUnsent(entry));
    evictUnusedQueries(queryClient, liveQueries.isSubscribed);
    await persistence.save();
    await Promise.all([...settleListeners].flatMap((listener) => settled.map((entry) => listener(entry.command))));
    await outbox.remove(settled);
  };
  const saveScheduler = createSaveScheduler({
    save: saveAndSettle,
    onError: (error) => reportError(error, 'saveCache'),
  });

  const reconnectIfOffline = () => {
    if (connectionStore.getState().status === 'offline') api.reconnect();
  };
  const setOnline = (isOnline) => {
    // The OS reports nothing when a connected network starts to reach the server again.
    if (isOnline && connectionStore.getState().status === 'offline') {
      sender.restart();
      sender.probeServer();
    }
    connectionStore.setState({ status: isOnline ? 'online' : 'offline' });
  };

  const clock = await loadServerClock(storage);
  const liveQueries = createLiveQueries({
    api,
    queryClient,
    standingQueries,
    reportError,
    hasWaitingCommands: () => outbox.getEntries().some((entry) => !entry.refusal),
    onChange: updateView,
    onConnectionChange: setOnline,
  });
  const persistence = createCachePersistence({ member, queryClient, storage });
  const freeSpace = () => persistence.erase().finally(saveScheduler.schedule);
  const outbox = createOutbox({ member, storage, clock, freeSpace });
  const sender = createOutboxSender({ member, api, outbox, clock, onReply: reconnectIfOffline });
  const updateDetailSubscriptions = createDetailSubscriptions(member, liveQueries);

  await Promise.all([persistence.restore(), outbox.reload()]);
  queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type === 'success') saveScheduler.schedule();
  });
  standingQueries.forEach(liveQueries.subscribe);
  outbox.store.subscribe(updateView);
  viewStore.subscribe(saveScheduler.schedule);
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
    /** Stores a command and resolves without waiting for the network. `commandId` defaults to a new id. */
    send: async (definition, payload, commandId) => {
      // An upload can finish after sign-out, when the next session may already own the stored queue.
      if (isStopped) throw new Error(`The session has ended: type=${definition.type}`);
      const { data, refusal } = parseInput(definition.schema, payload);
      if (refusal) throw new UserError(refusal.message);
      await outbox.enqueue(definition.type, data, commandId);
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
      sender.restart();
    },
    /** Stops syncing and erases the cache. The outbox stays for this user's next session. */
    stop: async () => {
      isStopped = true;
      saveScheduler.stop();
      sender.stop();
      liveQueries.stop();
      queryClient.clear();
      await persistence.erase();
    },
  };
};

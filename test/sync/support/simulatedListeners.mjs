import { isOfferedTo } from '@mendward/domain';

const haveSameRows = (first, second) => first.length === second.length && first.every((row, i) => row === second[i]);

/**
 * Firestore's listeners for a device. As in the SDK, current queries change together, queries that are catching up
 * become current in any order, and an offline query reports an empty result from the cache.
 */
export const createSimulatedListeners = ({ random, server }, device, appProcess) => {
  const listeners = new Set();
  const inSyncListeners = new Set();
  let isPublishScheduled = false;
  let isNetworkDisabled = false;

  // The one security rule whose answer changes during a session: a technician loses a ticket's details with it.
  const isDenied = ({ ticketId, where = [] }) => {
    const id = ticketId ?? where.find(([field]) => field === 'ticketId')?.[2];
    const [ticket] = id ? server.selectRows({ collection: 'tickets', id }) : [];
    const { member } = device;
    return ticket && member.role === 'technician' && ticket.technicianId !== member.id && !isOfferedTo(ticket, member);
  };

  /** Returns true if the listener got a snapshot. */
  const updateListener = (listener) => {
    if (isNetworkDisabled || device.network !== 'online') {
      if (listener.isCurrent === false) return false;
      Object.assign(listener, { rows: [], isCurrent: false });
    } else if (!listener.isCurrent && random.nextInt(0, 3) === 0) {
      schedulePublish();
      return false;
    } else if (device.isTokenExpired || isDenied(listener.query)) {
      listeners.delete(listener);
      listener.onError({ code: 'permission-denied' });
      return false;
    } else {
      const rows = server.selectRows(listener.query);
      if (listener.isCurrent && haveSameRows(rows, listener.rows)) return false;
      Object.assign(listener, { rows, isCurrent: true });
    }
    listener.onResult({ rows: listener.rows, isCurrent: listener.isCurrent });
    return true;
  };

  const publishSnapshots = () => {
    isPublishScheduled = false;
    const updatedListeners = [...listeners].filter((listener) => listeners.has(listener) && updateListener(listener));
    if (updatedListeners.length > 0) inSyncListeners.forEach((listener) => listener());
  };

  const schedulePublish = () => {
    if (isPublishScheduled) return;
    isPublishScheduled = true;
    appProcess.globals.setTimeout(publishSnapshots, random.nextInt(10, 200));
  };
  appProcess.onKill(server.subscribeToCommits(schedulePublish));

  return {
    schedulePublish,
    /** The SDK's `disableNetwork` and `enableNetwork`: every query falls behind, and then catches up. */
    reconnect: async () => {
      await appProcess.sleep(1);
      isNetworkDisabled = true;
      publishSnapshots();
      isNetworkDisabled = false;
      schedulePublish();
    },
    subscribeToQuery: (query, onResult, onError) => {
      const listener = { query, onResult, onError };
      listeners.add(listener);
      schedulePublish();
      return () => listeners.delete(listener);
    },
    subscribeToSnapshotsInSync: (listener) => {
      inSyncListeners.add(listener);
      return () => inSyncListeners.delete(listener);
    },
  };
};

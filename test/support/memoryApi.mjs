/**
 * The interface of src/api/createApi.js over an in-memory test company, signed in as `user`. It runs the real
 * controllers, and enforces no security rules.
 */
export const createMemoryApi = (company, user) => {
  const { database } = company.services;
  const listeners = new Set();
  const inSyncListeners = new Set();
  let isOnline = true;

  const publishSnapshots = () => {
    for (const { query, onResult } of [...listeners])
      onResult({ rows: isOnline ? database.selectRows(query) : [], isCurrent: isOnline });
    inSyncListeners.forEach((listener) => listener());
  };
  const assertOnline = () => {
    if (!isOnline) throw new Error('The network is offline');
  };
  const addListener = (set, listener) => {
    set.add(listener);
    return () => set.delete(listener);
  };

  return {
    callFunction: async (name, data) => {
      assertOnline();
      const reply = await company.call(user, name, JSON.parse(JSON.stringify(data)));
      publishSnapshots();
      return reply;
    },
    signOut: async () => {},
    subscribeToUser: (listener) => listener({ id: user.id, email: user.email }),
    subscribeToQuery: (query, onResult) => {
      Promise.resolve().then(publishSnapshots);
      return addListener(listeners, { query, onResult });
    },
    subscribeToSnapshotsInSync: (listener) => addListener(inSyncListeners, listener),
    fetchRows: async (query) => {
      assertOnline();
      return database.selectRows(query);
    },
    writePing: async (ping) => {
      assertOnline();
      await database.runTransaction(async (transaction) => transaction.setRow('locationPings', ping));
    },
    reconnect: async () => {},

    /** For tests: delivers the changes that others have made. */
    publishSnapshots,
    /** For tests: connects or disconnects the device. */
    setOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      publishSnapshots();
    },
  };
};

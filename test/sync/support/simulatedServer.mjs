import { createMemoryDatabase } from '../../../dev/standIns/memoryDatabase.mjs';
import { createMemoryServices } from '../../../dev/standIns/memoryServices.mjs';
import { CONTROLLERS } from '../../../functions/src/controllers/index.js';
import { runController } from '../../../functions/src/services/controllerService.js';

/**
 * The real controllers on the simulation's clock.
 * @param {Map<string, Map<string, object>>} collections The initial rows, by collection and id.
 * @param {object} [externalDatabase] A database that already holds those rows. Each committed row is read back from
 *   it into a memory replica, which feeds the listeners and the final checks.
 */
export const createSimulatedServer = (clock, collections, externalDatabase) => {
  const replica = createMemoryDatabase();
  for (const [name, rowsById] of collections) replica.collections.set(name, new Map(rowsById));
  const database = externalDatabase ?? replica;
  const commitListeners = new Set();
  const committedReceipts = [];
  const resultCachesByCollection = new Map();
  let lastCall = Promise.resolve();

  /** Returns the same array for a query object until its collection changes. */
  const selectRows = (query) => {
    if (!resultCachesByCollection.has(query.collection)) resultCachesByCollection.set(query.collection, new Map());
    const resultCache = resultCachesByCollection.get(query.collection);
    if (!resultCache.has(query)) resultCache.set(query, replica.selectRows(query));
    return resultCache.get(query);
  };

  const copyToReplica = async (writes) => {
    const rows = await database.getRows(writes.map(({ collection, row }) => ({ ...row, collection })));
    await replica.runTransaction(async ({ setRow }) => rows.forEach((row, i) => setRow(writes[i].collection, row)));
  };

  const runTransaction = async (callback) => {
    let writes;
    const result = await database.runTransaction((transaction) => {
      writes = [];
      const recordWrites = (write) => (collection, row, amounts) => {
        writes.push({ collection, row });
        write(collection, row, amounts);
      };
      const { setRow, incrementRow } = transaction;
      return callback({ ...transaction, setRow: recordWrites(setRow), incrementRow: recordWrites(incrementRow) });
    });
    if (externalDatabase) await copyToReplica(writes);
    writes.forEach(({ collection }) => resultCachesByCollection.delete(collection));
    committedReceipts.push(...writes.filter(({ collection }) => collection === 'receipts').map(({ row }) => row));
    if (writes.length > 0) commitListeners.forEach((listener) => listener());
    return result;
  };

  const services = {
    ...createMemoryServices(),
    clock: { now: () => clock.now },
    database: { ...database, runTransaction },
  };

  return {
    services,
    replica,
    /** One receipt for each time that a command was run, in commit order. */
    committedReceipts,
    selectRows,
    getRows: (collection) => [...(replica.collections.get(collection)?.values() ?? [])],
    handleCall: ({ name, data, user }) => {
      lastCall = runController(CONTROLLERS[name], { data, user: user && { ...user, isEmailVerified: true } }, services);
      return lastCall;
    },
    waitUntilIdle: () => lastCall,
    subscribeToCommits: (listener) => {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
};

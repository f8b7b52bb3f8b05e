import { getAccessKey } from '@mendward/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import pLimit from 'p-limit';
import { shallow } from 'zustand/shallow';
import { getUserKey } from '../../config/storageKeys';
import { createChunkedStorage } from '../../store/chunkedStorage';
import { keepFirstPage } from './cacheEviction';
import { applyChanges, createEmptyChanges, updateChanges } from './directoryChanges';

const CACHE_KEY_PATTERN = new RegExp(`^${getUserKey('[^:]+', 'cache:')}`);

const isDirectoryQuery = ({ queryKey }) => Boolean(queryKey[1]?.isIncremental);
const getData = (queries) => queries.map((query) => query.state.data);
const shouldDehydrateQuery = ({ state, meta }) => state.data !== undefined && !meta?.isTransient;

const writeClient = async (options, persistedClient) => {
  let writeError;
  // A new persister per write: a reused one throttles by the device time, and stalls if that is set back.
  const persister = createAsyncStoragePersister({
    ...options,
    // The persister reports a failed write only through this callback.
    retry: ({ error }) => {
      writeError = error;
    },
  });
  await persister.persistClient(persistedClient);
  if (writeError) throw writeError;
};

/** Erases the saved cache of every user but `keptUserId`, which may be null. */
export const eraseOtherCaches = async (storage, keptUserId) => {
  const keys = (await storage.getAllKeys()).filter(
    (key) => CACHE_KEY_PATTERN.test(key) && !key.startsWith(getUserKey(keptUserId, '')),
  );
  await Promise.all(keys.map((key) => storage.removeItem(key)));
};

/**
 * Saves and restores one member's query cache. A cache saved under different access is discarded. The directory
 * (hospitals, machines) is large, so it is saved apart from the rest, and most saves write only its changed rows.
 */
export const createCachePersistence = ({ member, queryClient, storage }) => {
  const buster = getAccessKey(member);
  const chunkedStorage = createChunkedStorage(storage);
  const [directoryKey, changesKey, workKey] = ['directory', 'directoryChanges', 'work'].map((name) =>
    getUserKey(member.id, `cache:${name}`),
  );
  const runExclusive = pLimit(1);
  const savedDataByKey = new Map();
  let baseQueries = [];

  const readQueries = (key) => {
    const persister = createAsyncStoragePersister({ storage: chunkedStorage, key });
    return persistQueryClientRestore({ queryClient, persister, buster, maxAge: Infinity });
  };

  const writeQueries = (key, queries) => {
    const clientState = { queries: queries.map(keepFirstPage), mutations: [] };
    return writeClient({ storage: chunkedStorage, key }, { buster, timestamp: Date.now(), clientState });
  };

  const dehydrateQueries = () => {
    const { queries } = dehydrate(queryClient, { shouldDehydrateQuery });
    return { directory: queries.filter(isDirectoryQuery), work: queries.filter((query) => !isDirectoryQuery(query)) };
  };

  const readChanges = async () => {
    const stored = await chunkedStorage
      .getItem(changesKey)
      .then(JSON.parse)
      .catch(() => null);
    return stored?.buster === buster ? stored.changes : {};
  };

  const restoreDirectory = async () => {
    await readQueries(directoryKey);
    baseQueries = dehydrateQueries().directory;
    applyChanges(queryClient, baseQueries, await readChanges());
  };

  const writeDirectory = async (key, queries) => {
    let changes = updateChanges(await readChanges(), queries, baseQueries);
    if (!changes) {
      await writeQueries(key, queries);
      baseQueries = queries;
      changes = createEmptyChanges(queries);
    }
    await chunkedStorage.setItem(changesKey, JSON.stringify({ buster, changes }));
  };

  const saveIfChanged = async (key, queries, write) => {
    if (shallow(getData(queries), savedDataByKey.get(key))) return;
    await write(key, queries);
    savedDataByKey.set(key, getData(queries));
  };

  return {
    /** A value that cannot be read is left out, and its rows are fetched again. */
    restore: async () => {
      await Promise.allSettled([restoreDirectory(), readQueries(workKey)]);
      const { directory, work } = dehydrateQueries();
      savedDataByKey.set(directoryKey, getData(directory)).set(workKey, getData(work));
    },
    /** Saves the cache as it is at the time of the call. Rejects if the write fails. */
    save: () => {
      const { directory, work } = dehydrateQueries();
      return runExclusive(async () => {
        // The directory goes first, because the receipts and watermarks in `work` describe it.
        await saveIfChanged(directoryKey, directory, writeDirectory);
        await saveIfChanged(workKey, work, writeQueries);
      });
    },
    erase: () =>
      runExclusive(async () => {
        savedDataByKey.clear();
        baseQueries = [];
        for (const key of [directoryKey, changesKey, workKey]) await chunkedStorage.removeItem(key);
      }),
  };
};

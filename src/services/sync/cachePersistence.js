import { getAccessKey } from '@mendward/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import pLimit from 'p-limit';
import { shallow } from 'zustand/shallow';
import { getUserKey } from '../../config/storageKeys';
import { createChunkedStorage } from '../../store/chunkedStorage';
import { keepFirstPage } from './cacheEviction';

const CACHE_KEY_PATTERN = new RegExp(`^${getUserKey('[^:]+', 'cache:')}`);

// The directory (hospitals, machines) is large and rarely changes, so it is saved apart from the rest.
// It is saved first, because the receipts and watermarks in `work` describe it.
const PARTITION_NAMES = ['directory', 'work'];
const getPartitionName = ({ queryKey }) => (queryKey[1]?.isIncremental ? 'directory' : 'work');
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

/** Saves and restores one member's query cache. A cache saved under different access is discarded. */
export const createCachePersistence = ({ member, queryClient, storage }) => {
  const buster = getAccessKey(member);
  const chunkedStorage = createChunkedStorage(storage);
  const savedDataByPartition = new Map();
  const runExclusive = pLimit(1);

  const getPersisterOptions = (name) => ({ storage: chunkedStorage, key: getUserKey(member.id, `cache:${name}`) });
  const persisters = PARTITION_NAMES.map((name) => createAsyncStoragePersister(getPersisterOptions(name)));

  const dehydratePartitions = () => {
    const allQueries = dehydrate(queryClient, { shouldDehydrateQuery }).queries;
    return PARTITION_NAMES.map((name) => {
      const queries = allQueries.filter((query) => getPartitionName(query) === name);
      return { name, queries, data: queries.map((query) => query.state.data) };
    });
  };

  const savePartition = async ({ name, queries, data }) => {
    if (shallow(data, savedDataByPartition.get(name))) return;
    const clientState = { queries: queries.map(keepFirstPage), mutations: [] };
    await writeClient(getPersisterOptions(name), { buster, timestamp: Date.now(), clientState });
    savedDataByPartition.set(name, data);
  };

  return {
    /** A partition that cannot be read is discarded and fetched again. */
    restore: async () => {
      await Promise.allSettled(
        persisters.map((persister) => persistQueryClientRestore({ queryClient, persister, buster, maxAge: Infinity })),
      );
      dehydratePartitions().forEach(({ name, data }) => savedDataByPartition.set(name, data));
    },
    /** Saves the cache as it is at the time of the call. Rejects if the write fails. */
    save: () => {
      const partitions = dehydratePartitions();
      return runExclusive(async () => {
        for (const partition of partitions) await savePartition(partition);
      });
    },
    erase: () =>
      runExclusive(async () => {
        savedDataByPartition.clear();
        for (const persister of persisters) await persister.removeClient();
      }),
  };
};

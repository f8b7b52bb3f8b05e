import { DAY_MS, getAccessKey } from '@mendward/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import pLimit from 'p-limit';
import { shallow } from 'zustand/shallow';
import { getUserKey } from '../../config/storageKeys';
import { createChunkedStorage } from '../../store/chunkedStorage';

const UNUSED_QUERY_LIFETIME_MS = 14 * DAY_MS;

// The directory (hospitals, machines) is large and rarely changes, so it is saved apart from the rest.
// It is saved first: the receipts and the watermark in `work` vouch for it.
const PARTITION_NAMES = ['directory', 'work'];
const getPartitionName = ({ queryKey }) => (queryKey[1]?.isIncremental ? 'directory' : 'work');

const createPartition = (name, storage, member) => {
  const partition = { name, savedData: null, writeError: null };
  partition.persister = createAsyncStoragePersister({
    storage: createChunkedStorage(storage),
    key: getUserKey(member.id, `cache:${name}`),
    throttleTime: 0,
    // The persister reports a failed write only through this callback.
    retry: ({ error }) => {
      partition.writeError = error;
    },
  });
  return partition;
};

/** Saves and restores one member's query cache. A cache saved under different access is discarded. */
export const createCachePersistence = ({ member, queryClient, storage, isSubscribed }) => {
  const buster = getAccessKey(member);
  const partitions = PARTITION_NAMES.map((name) => createPartition(name, storage, member));
  const runExclusive = pLimit(1);

  const shouldDehydrateQuery = ({ queryKey, state, meta }) =>
    state.data !== undefined &&
    !meta?.isTransient &&
    (isSubscribed(queryKey) || Date.now() - state.dataUpdatedAt < UNUSED_QUERY_LIFETIME_MS);

  const savePartition = async (partition, allQueries) => {
    const queries = allQueries.filter((query) => getPartitionName(query) === partition.name);
    const data = queries.map((query) => query.state.data);
    if (shallow(data, partition.savedData)) return;

    partition.writeError = null;
    await partition.persister.persistClient({ buster, timestamp: Date.now(), clientState: { queries, mutations: [] } });
    if (partition.writeError) throw partition.writeError;
    partition.savedData = data;
  };

  return {
    /** A partition that cannot be read is discarded and fetched again. */
    restore: () =>
      Promise.allSettled(
        partitions.map(({ persister }) =>
          persistQueryClientRestore({ queryClient, persister, buster, maxAge: Infinity }),
        ),
      ),
    /** Saves the cache as it is at the time of the call. Rejects if the write fails. */
    save: () => {
      const { queries } = dehydrate(queryClient, { shouldDehydrateQuery });
      return runExclusive(async () => {
        for (const partition of partitions) await savePartition(partition, queries);
      });
    },
    erase: () =>
      runExclusive(async () => {
        for (const partition of partitions) {
          partition.savedData = null;
          await partition.persister.removeClient();
        }
      }),
  };
};

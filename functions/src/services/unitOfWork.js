import { matchesFilters } from '@mendward/domain';

/** Returns `total` with the nested numbers in `amounts` added to it. */
export const addAmounts = (total = {}, amounts) => {
  const sum = { ...total };
  for (const [field, amount] of Object.entries(amounts)) {
    sum[field] = typeof amount === 'number' ? (sum[field] ?? 0) + amount : addAmounts(sum[field], amount);
  }
  return sum;
};

/**
 * Buffers writes over `parent`, a reader or another unit of work. Reads see the buffered writes, which Firestore's
 * own transactions do not allow. Dropping a unit of work without flushing it is a rollback.
 */
export const createUnitOfWork = (parent) => {
  const writes = new Map();
  const increments = new Map();
  const afterCommitTasks = [];

  const findRows = async (query) => {
    const writtenRows = [...writes.values()]
      .filter((write) => write.collection === query.collection)
      .map((write) => write.row);
    // A buffered write can remove a stored row from the result, so read enough to fill the limit regardless.
    const storedRows = await parent.findRows({ ...query, limit: query.limit && query.limit + writtenRows.length });
    return [
      ...storedRows.filter((row) => !writes.has(`${query.collection}/${row.id}`)),
      ...writtenRows.filter((row) => matchesFilters(row, query.where)),
    ].slice(0, query.limit);
  };

  return {
    getRow: async (collection, id) => writes.get(`${collection}/${id}`)?.row ?? parent.getRow(collection, id),
    /** The result has no defined order. */
    findRows,
    setRow: (collection, row) => {
      writes.set(`${collection}/${row.id}`, { collection, row });
    },
    /** Merges `row` and adds the nested numbers in `amounts`, without reading the document. */
    incrementRow: (collection, row, amounts) => {
      const key = `${collection}/${row.id}`;
      increments.set(key, { collection, row, amounts: addAmounts(increments.get(key)?.amounts, amounts) });
    },
    /** Runs `task(services)` once the transaction has committed. Its failure is logged and fails nothing. */
    runAfterCommit: (task) => {
      afterCommitTasks.push(task);
    },
    flushTo: (target) => {
      writes.forEach(({ collection, row }) => target.setRow(collection, row));
      increments.forEach(({ collection, row, amounts }) => target.incrementRow(collection, row, amounts));
      afterCommitTasks.forEach((task) => target.runAfterCommit(task));
    },
  };
};

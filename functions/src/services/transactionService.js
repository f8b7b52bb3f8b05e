import { createCachedReader } from './cachedReader.js';
import { createUnitOfWork } from './unitOfWork.js';
import { replaceLoneSurrogates } from './wellFormedText.js';

const runTask = async (task, services) => {
  try {
    await task(services);
  } catch (error) {
    services.logger.error('After-commit task failed', error);
  }
};

/**
 * Runs `callback({ store, now })` in one transaction, where `store` is a unit of work. Commits its writes with
 * `updatedAt` set to `now`, runs its after-commit tasks, and returns the callback's result.
 */
export const runUnitOfWork = async (services, callback) => {
  const committed = await services.database.runTransaction(async (transaction) => {
    const now = services.clock.now();
    const store = createUnitOfWork(createCachedReader(transaction));
    const result = await callback({ store, now });

    const tasks = [];
    store.flushTo({
      setRow: (collection, row) => transaction.setRow(collection, replaceLoneSurrogates({ ...row, updatedAt: now })),
      incrementRow: (collection, row, amounts) =>
        transaction.incrementRow(collection, { ...row, updatedAt: now }, amounts),
      runAfterCommit: (task) => tasks.push(task),
    });
    return { result, tasks };
  });

  await Promise.all(committed.tasks.map((task) => runTask(task, services)));
  return committed.result;
};

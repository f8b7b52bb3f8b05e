import DataLoader from 'dataloader';
import { replaceLoneSurrogates } from './wellFormedText.js';

/** A failed database read. It aborts the whole transaction, unlike an exception in one command. */
export class DatabaseReadError extends Error {
  constructor(cause) {
    super(`Database read failed: ${cause.message}`, { cause });
    // Firestore decides from `code` whether to retry the transaction.
    this.code = cause.code;
  }
}

const throwReadError = (error) => {
  throw new DatabaseReadError(error);
};

/** Wraps a transaction so that concurrent reads share a round trip and nothing is read twice. */
export const createCachedReader = (transaction) => {
  const rowLoader = new DataLoader((keys) => transaction.getRows(keys).catch(throwReadError), {
    cacheKeyFn: ({ collection, id }) => `${collection}/${id}`,
  });
  const queryLoader = new DataLoader(
    (queries) => Promise.all(queries.map((query) => transaction.findRows(query))).catch(throwReadError),
    { cacheKeyFn: JSON.stringify },
  );
  return {
    getRow: (collection, id) => rowLoader.load({ collection, id }),
    findRows: (query) => queryLoader.load(replaceLoneSurrogates(query)),
  };
};

import { getCollectionPath } from '@mendward/domain';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

/**
 * Firestore in terms of plain rows and the domain's query objects.
 * @typedef {object} Reader
 * @property {(collection: string, id: string) => Promise<object|null>} getRow
 * @property {(keys: { collection: string, id: string }[]) => Promise<(object|null)[]>} getRows
 * @property {(query: object) => Promise<object[]>} findRows `query.after` is the last row of the previous page.
 *
 * @typedef {Reader & { setRow: Function, deleteRow: Function, incrementRow: Function }} Transaction
 * @typedef {Reader & { runTransaction: (callback: (transaction: Transaction) => Promise<*>) => Promise<*> }} Database
 */

const buildQuery = (firestore, { collection, ticketId, where = [], orderBy, limit, after, select }) => {
  let query = firestore.collection(getCollectionPath(collection, ticketId));
  for (const filter of where) query = query.where(...filter);
  if (select) query = query.select(...select);
  if (orderBy) query = query.orderBy(...orderBy);
  if (after) {
    const cursor = orderBy ? [after[orderBy[0]], after.id] : [after.id];
    query = query.orderBy(FieldPath.documentId(), orderBy?.[1]).startAfter(...cursor);
  }
  return limit ? query.limit(limit) : query;
};

const toIncrements = (amounts) =>
  Object.fromEntries(
    Object.entries(amounts).map(([field, amount]) => [
      field,
      typeof amount === 'number' ? FieldValue.increment(amount) : toIncrements(amount),
    ]),
  );

/** @returns {Database} */
export const createFirestoreDatabase = (firestore) => {
  const getReference = (collection, { id, ticketId }) =>
    firestore.collection(getCollectionPath(collection, ticketId)).doc(id);

  const createReader = (documentSource, runQuery) => {
    const getRows = async (keys) => {
      if (keys.length === 0) return [];
      const snapshots = await documentSource.getAll(...keys.map((key) => getReference(key.collection, key)));
      return snapshots.map((snapshot) => snapshot.data() ?? null);
    };
    return {
      getRows,
      getRow: async (collection, id) => (await getRows([{ collection, id }]))[0],
      findRows: async (query) => (await runQuery(buildQuery(firestore, query))).docs.map((snapshot) => snapshot.data()),
    };
  };

  const wrapTransaction = (transaction) => ({
    ...createReader(transaction, (query) => transaction.get(query)),
    setRow: (collection, row) => transaction.set(getReference(collection, row), row),
    deleteRow: (collection, id) => transaction.delete(getReference(collection, { id })),
    incrementRow: (collection, row, amounts) =>
      transaction.set(getReference(collection, row), { ...row, ...toIncrements(amounts) }, { merge: true }),
  });

  return {
    ...createReader(firestore, (query) => query.get()),
    runTransaction: (callback) => firestore.runTransaction((transaction) => callback(wrapTransaction(transaction))),
  };
};

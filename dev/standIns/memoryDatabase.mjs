import { matchesFilters } from '@mendward/domain';
import pLimit from 'p-limit';
import { addAmounts } from '../../functions/src/services/unitOfWork.js';
import { assertIndexed } from './indexCheck.mjs';

const compareValues = (first, second) => Number(first > second) - Number(first < second);

const createComparator =
  ([field, direction] = ['id', 'asc']) =>
  (first, second) =>
    (direction === 'desc' ? -1 : 1) *
    (compareValues(first[field], second[field]) || compareValues(first.id, second.id));

const pickFields = (row, fields) => Object.fromEntries(Object.entries(row).filter(([field]) => fields.includes(field)));

const assertStorable = (value, fieldPath) => {
  if (value === undefined) throw new Error(`Firestore rejects undefined: field=${fieldPath}`);
  if (value !== null && typeof value === 'object') {
    for (const [key, child] of Object.entries(value)) assertStorable(child, `${fieldPath}.${key}`);
  }
};

/** An in-memory `Database`, for running the real commands thousands of times without an emulator. */
export const createMemoryDatabase = () => {
  const collections = new Map();
  const runExclusive = pLimit(1);
  const getCollection = (name) => collections.get(name) ?? collections.set(name, new Map()).get(name);
  const readRow = (collection, id) => getCollection(collection).get(id) ?? null;

  const selectRows = (query) => {
    assertIndexed(query);
    const { collection, id, ticketId, where, orderBy, limit, after } = query;
    if (id) return [readRow(collection, id)].filter(Boolean);
    const compareRows = createComparator(orderBy);
    return [...getCollection(collection).values()]
      .filter(
        (row) =>
          (!ticketId || row.ticketId === ticketId) &&
          matchesFilters(row, where) &&
          (!after || compareRows(row, after) > 0),
      )
      .sort(compareRows)
      .slice(0, limit);
  };

  const reader = {
    getRow: async (collection, id) => readRow(collection, id),
    getRows: async (keys) => keys.map(({ collection, id }) => readRow(collection, id)),
    findRows: async (query) => selectRows(query).map((row) => (query.select ? pickFields(row, query.select) : row)),
  };

  const runTransaction = async (callback) => {
    const writes = [];
    const result = await callback({
      ...reader,
      setRow: (collection, row) => {
        assertStorable(row, collection);
        writes.push(() => getCollection(collection).set(row.id, row));
      },
      deleteRow: (collection, id) => writes.push(() => getCollection(collection).delete(id)),
      incrementRow: (collection, row, amounts) =>
        writes.push(() =>
          getCollection(collection).set(row.id, addAmounts({ ...readRow(collection, row.id), ...row }, amounts)),
        ),
    });
    writes.forEach((write) => write());
    return result;
  };

  return { ...reader, runTransaction: (callback) => runExclusive(runTransaction, callback), selectRows, collections };
};

import { normalizeText } from '../common/text.js';
import { cleanText } from './cells.js';
import { pairRecordsWithRows } from './pairing.js';

/** Joins `parts` into a key that ignores case, accents and spacing. A null or undefined part is empty. */
export const createKey = (...parts) => JSON.stringify(parts.map((part) => normalizeText(cleanText(`${part ?? ''}`))));

/** Returns a map from each key to its rows. Rows whose key is falsy are left out. */
export const groupByKey = (rows, getKey) => {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (!key) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
};

/**
 * Indexes the stored rows of `collection`.
 * @param {import('./plan.js').PlanContext} context
 */
export const indexCollection = (collection, { orgId, storedRows, deriveId }) => {
  const rowsById = new Map(storedRows[collection].map((row) => [row.id, row]));
  return {
    activeRows: storedRows[collection].filter((row) => !row.isArchived),
    getActiveRow: (id) => (rowsById.get(id)?.isArchived ? undefined : rowsById.get(id)),
    /** Returns the same id for `key` in every import, skipping the ids of archived rows and `excludedIds`. */
    deriveRowId: (key, excludedIds) => {
      for (let attempt = 0; ; attempt += 1) {
        const id = deriveId(`${orgId}/${collection}/${key}/${attempt}`);
        if (!rowsById.get(id)?.isArchived && !excludedIds?.has(id)) return id;
      }
    },
  };
};

/**
 * Gives each record the `id` of its row, and `storedRow` if that row exists. Records are paired one to one with
 * stored rows: by exported id, then by each of `matchers`, and last by the id that derives from `record.key`.
 * @param {{ getKey: (row: object) => *, isMatch?: Function }[]} matchers See `pairRecordsWithRows` for `isMatch`.
 */
export const matchRecords = (records, index, matchers) => {
  const idsByRecord = new Map();
  const matchedIds = new Set();

  for (const { getKey, isMatch = () => true } of [{ getKey: (row) => row.id }, ...matchers]) {
    const unmatchedRows = index.activeRows.filter((row) => !matchedIds.has(row.id));
    if (unmatchedRows.length === 0) break;

    const rowsByKey = groupByKey(unmatchedRows, getKey);
    const unmatchedRecords = records.filter((record) => !idsByRecord.has(record));
    for (const [key, sameKeyRecords] of groupByKey(unmatchedRecords, ({ values }) => getKey(values))) {
      for (const [{ id }, record] of pairRecordsWithRows(sameKeyRecords, rowsByKey.get(key) ?? [], isMatch)) {
        idsByRecord.set(record, id);
        matchedIds.add(id);
      }
    }
  }

  return records.map((record) => {
    const id = idsByRecord.get(record) ?? index.deriveRowId(record.key, matchedIds);
    return { ...record, id, storedRow: index.getActiveRow(id) };
  });
};

export const isValidRecord = (record) => record.errors.length === 0;

/** Returns `record` with an error that skips it. */
export const rejectRecord = (record, message) => ({ ...record, errors: [message] });

/** Rejects each record that has the exported id of an earlier one or, if it has no such id, its `key`. */
export const rejectDuplicates = (records, index, keyDescription) => {
  const linesByIdentity = new Map();
  return records.map((record) => {
    if (!isValidRecord(record)) return record;
    const identity = index.getActiveRow(record.values.id)?.id ?? record.key;
    const earlierLine = linesByIdentity.get(identity);
    if (earlierLine) {
      const reason = identity === record.key ? keyDescription : 'Mendward ID';
      return rejectRecord(record, `Repeats line ${earlierLine}: the same ${reason}.`);
    }
    linesByIdentity.set(identity, record.line).set(record.key, record.line);
    return record;
  });
};

/** True when a file's `value` is absent, or equals `storedValue` apart from whitespace. */
export const isValueUnchanged = (value, storedValue) =>
  value === undefined || value === storedValue || (typeof storedValue === 'string' && value === cleanText(storedValue));

/**
 * Returns the write that gives a matched record's row these `fields`, or null if it already has them.
 * @returns {import('./writes.js').ImportWrite|null}
 */
export const createWrite = (collection, { id, storedRow }, fields) => {
  const changedFields = Object.entries(fields).filter(([name, value]) => !isValueUnchanged(value, storedRow?.[name]));
  if (changedFields.length === 0) return null;
  return { collection, id, isInsert: !storedRow, fields: Object.fromEntries(changedFields) };
};

import { groupInBatches, PROGRESS_RANGES } from './batches.js';
import { pairRecordsWithRows } from './pairing.js';
import { isValidRecord, mapValidRecords } from './rejection.js';

/**
 * One way to recognize a stored row. A record can match only the rows that have its key, and a falsy key has none.
 * @typedef {object} Matcher
 * @property {(fields: object) => *} getKey Takes a stored row or a record's values.
 * @property {(values: object) => boolean} [isApplicable] False for a record that this matcher cannot match.
 * @property {Function} [isMatch] See `pairRecordsWithRows`.
 */

const EXPORTED_ID_MATCHER = { getKey: ({ id }) => id };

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

function* findPairs(records, rows, { getKey, isApplicable = () => true, isMatch = () => true }) {
  if (records.length === 0) return [];
  const rowsByKey = yield* groupInBatches(rows, getKey);
  if (rowsByKey.size === 0) return [];

  const findCandidateRows = ({ values }) => isApplicable(values) && rowsByKey.get(getKey(values));
  const pairs = [];
  for (const [candidateRows, sameKeyRecords] of yield* groupInBatches(records, findCandidateRows)) {
    const recordsByRow = yield* pairRecordsWithRows(sameKeyRecords, candidateRows, isMatch);
    recordsByRow.forEach((record, row) => pairs.push({ record, row }));
  }
  return pairs;
}

/**
 * A task that gives each valid record the `id` of its row, and `storedRow` if that row exists. Records are paired one
 * to one with stored rows: by exported id, then by each of `matchers`, and last by the id that derives from `record.key`.
 * @param {Matcher[]} matchers
 */
export function* matchRecords(records, index, matchers) {
  const idsByRecord = new Map();
  const matchedIds = new Set();
  let unmatchedRecords = records.filter(isValidRecord);
  let unmatchedRows = index.activeRows;

  for (const matcher of [EXPORTED_ID_MATCHER, ...matchers]) {
    for (const { record, row } of yield* findPairs(unmatchedRecords, unmatchedRows, matcher)) {
      idsByRecord.set(record, row.id);
      matchedIds.add(row.id);
    }
    yield;
    unmatchedRecords = unmatchedRecords.filter((record) => !idsByRecord.has(record));
    unmatchedRows = unmatchedRows.filter((row) => !matchedIds.has(row.id));
  }

  const assignRow = (record) => {
    const id = idsByRecord.get(record) ?? index.deriveRowId(record.key, matchedIds);
    return { ...record, id, storedRow: index.getActiveRow(id) };
  };
  return yield* mapValidRecords(records, assignRow, PROGRESS_RANGES.matching);
}

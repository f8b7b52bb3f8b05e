import { groupInBatches, PROGRESS_RANGES } from './batches.js';
import {
  areAddressesCompatible,
  createKey,
  getAddressKey,
  getHospitalKey,
  getNameKey,
  getPositionKey,
} from './keys.js';
import { indexCollection, matchRecords } from './matching.js';
import { isValidRecord, mapValidRecords, rejectDuplicates, rejectRecord } from './rejection.js';
import { createWrite } from './writes.js';

const AMBIGUOUS_NAME_MESSAGE = 'More than one hospital has this name. Add its address to say which this is.';
const SAME_NAME_MESSAGE = 'You already have a hospital of this name elsewhere. This adds another.';

/** True when `values` has no address, and its position or region does not distinguish it from `other`. */
const isIndistinguishable = (values, other) => {
  if (values.address) return false;
  if (values.lat !== undefined) return values.lat === other.lat && values.lng === other.lng;
  return !values.regionName || !other.regionName || createKey(values.regionName) === createKey(other.regionName);
};

const getValidValues = (records) => records.filter(isValidRecord).map(({ values }) => values);

/** A task that returns a function, which lists the `hospitals` with the same key as its argument. */
function* createLookup(hospitals, getKey) {
  const hospitalsByKey = yield* groupInBatches(hospitals, getKey);
  return (hospital) => hospitalsByKey.get(getKey(hospital)) ?? [];
}

function* rejectAmbiguousRecords(records, index) {
  const isIdentified = (values) => Boolean(values.address || index.getActiveRow(values.id));
  const fileRows = getValidValues(records);
  if (fileRows.every(isIdentified)) return records;

  const findByName = yield* createLookup(fileRows, getNameKey);
  const findByPosition = yield* createLookup(fileRows, getPositionKey);
  return yield* mapValidRecords(records, (record) => {
    const { values } = record;
    if (isIdentified(values)) return record;
    const similarRows = values.lat === undefined ? findByName(values) : findByPosition(values);
    const isAmbiguous = similarRows.some((other) => other !== values && isIndistinguishable(values, other));
    return isAmbiguous ? rejectRecord(record, AMBIGUOUS_NAME_MESSAGE) : record;
  });
}

// In order of precedence.
function* createMatchers(records, findStoredRows) {
  const findFileRows = yield* createLookup(getValidValues(records), getNameKey);
  const isMatchByName = (values, row, sameNameRows) => {
    if (sameNameRows.length === 1 && findStoredRows(values).length === 1 && findFileRows(values).length === 1) {
      return areAddressesCompatible(values.address, row.address);
    }
    if (!row.regionName || !isIndistinguishable(values, row)) return false;
    return !sameNameRows.some((other) => other !== row && isIndistinguishable(values, other));
  };
  return [
    { getKey: getAddressKey },
    { getKey: getPositionKey, isMatch: (values, row, samePositionRows) => samePositionRows.length === 1 },
    { getKey: getNameKey, isMatch: isMatchByName },
  ];
}

const assignKey = (record) => ({ ...record, key: getHospitalKey(record.values) });

/** A task that returns `{ records, referenceWrites }`, where each record has either `errors` or its `write`. */
export function* planHospitals(parsedRecords, context) {
  const index = indexCollection('hospitals', context);
  const keyedRecords = yield* mapValidRecords(parsedRecords, assignKey, PROGRESS_RANGES.keying);
  const uniqueRecords = yield* rejectDuplicates(keyedRecords, index, 'name and address');
  const distinctRecords = yield* rejectAmbiguousRecords(uniqueRecords, index);

  const findStoredRows = yield* createLookup(index.activeRows, getNameKey);
  const matchers = yield* createMatchers(distinctRecords, findStoredRows);
  const matchedRecords = yield* matchRecords(distinctRecords, index, matchers);
  const matchedRows = new Set(matchedRecords.map(({ storedRow }) => storedRow));

  const planRecord = (record) => {
    const { id, ...fields } = record.values;
    const otherRows = record.storedRow ? [] : findStoredRows(fields).filter((row) => !matchedRows.has(row));
    if (otherRows.some((row) => isIndistinguishable(fields, row))) return rejectRecord(record, AMBIGUOUS_NAME_MESSAGE);
    const warnings = otherRows.length > 0 ? [...record.warnings, SAME_NAME_MESSAGE] : record.warnings;
    return { ...record, warnings, write: createWrite('hospitals', record, fields) };
  };
  return { records: yield* mapValidRecords(matchedRecords, planRecord, PROGRESS_RANGES.diffing), referenceWrites: [] };
}

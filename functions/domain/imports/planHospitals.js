import {
  createKey,
  createWrite,
  groupByKey,
  indexCollection,
  isValidRecord,
  matchRecords,
  rejectDuplicates,
  rejectRecord,
} from './matching.js';

const AMBIGUOUS_NAME_MESSAGE = 'More than one hospital has this name. Add its address to say which this is.';
const SAME_NAME_MESSAGE = 'You already have a hospital of this name elsewhere. This adds another.';

export const getHospitalNameKey = ({ name }) => createKey(name);

const getAddressKey = ({ name, address }) => address && createKey(name, address.replace(/[.,]/g, ' '));

const getPositionKey = ({ name, lat = null, lng }) => lat !== null && createKey(name, lat, lng);

/** Returns a hospital's identity: its name with its address, or else its position, or else its region. */
export const getHospitalKey = (hospital) =>
  getAddressKey(hospital) || getPositionKey(hospital) || createKey(hospital.name, '', hospital.regionName);

const isStreetOf = (street, address) => createKey(address.split(',')[0]) === createKey(street);

/** True when either address is empty, or is the first line of the other. */
export const areAddressesCompatible = (first, second) =>
  !first || !second || isStreetOf(first, second) || isStreetOf(second, first);

/** True when `values` has no address, and its position or region does not distinguish it from `other`. */
const isIndistinguishable = (values, other) => {
  if (values.address) return false;
  if (values.lat !== undefined) return values.lat === other.lat && values.lng === other.lng;
  return !values.regionName || !other.regionName || createKey(values.regionName) === createKey(other.regionName);
};

/** Returns a function that lists the `hospitals` with the same name as its argument. */
const createNameLookup = (hospitals) => {
  const hospitalsByName = groupByKey(hospitals, getHospitalNameKey);
  return (hospital) => hospitalsByName.get(getHospitalNameKey(hospital)) ?? [];
};

const rejectAmbiguousRecords = (records, index) => {
  const findFileRows = createNameLookup(records.filter(isValidRecord).map(({ values }) => values));
  return records.map((record) => {
    const { values } = record;
    if (!isValidRecord(record) || values.address || index.getActiveRow(values.id)) return record;
    const isAmbiguous = findFileRows(values).some((other) => other !== values && isIndistinguishable(values, other));
    return isAmbiguous ? rejectRecord(record, AMBIGUOUS_NAME_MESSAGE) : record;
  });
};

/** Returns `{ records, referenceWrites }`, where each record has either `errors` or its `write`. */
export const planHospitals = (validRecords, context) => {
  const index = indexCollection('hospitals', context);
  const keyedRecords = validRecords.map((record) => ({ ...record, key: getHospitalKey(record.values) }));
  const records = rejectAmbiguousRecords(rejectDuplicates(keyedRecords, index, 'name and address'), index);
  const uniqueRecords = records.filter(isValidRecord);
  const findStoredRows = createNameLookup(index.activeRows);
  const findFileRows = createNameLookup(uniqueRecords.map(({ values }) => values));

  const isMatchByName = (values, row, sameNameRows) => {
    if (sameNameRows.length === 1 && findStoredRows(values).length === 1 && findFileRows(values).length === 1) {
      return areAddressesCompatible(values.address, row.address);
    }
    if (!row.regionName || !isIndistinguishable(values, row)) return false;
    return sameNameRows.filter((other) => isIndistinguishable(values, other)).length === 1;
  };
  const matchedRecords = matchRecords(uniqueRecords, index, [
    { getKey: getAddressKey },
    { getKey: getPositionKey, isMatch: (values, row, samePositionRows) => samePositionRows.length === 1 },
    { getKey: getHospitalNameKey, isMatch: isMatchByName },
  ]);
  const matchedIds = new Set(matchedRecords.map(({ id }) => id));

  const plannedRecords = matchedRecords.map((record) => {
    const { id, ...fields } = record.values;
    const otherRows = record.storedRow ? [] : findStoredRows(fields).filter((row) => !matchedIds.has(row.id));
    if (otherRows.some((row) => isIndistinguishable(fields, row))) return rejectRecord(record, AMBIGUOUS_NAME_MESSAGE);
    const warnings = otherRows.length > 0 ? [...record.warnings, SAME_NAME_MESSAGE] : record.warnings;
    return { ...record, warnings, write: createWrite('hospitals', record, fields) };
  });
  return { records: [...plannedRecords, ...records.filter((record) => !isValidRecord(record))], referenceWrites: [] };
};

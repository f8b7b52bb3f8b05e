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

export const getHospitalNameKey = ({ name }) => createKey(name);

/** Returns a hospital's identity: its name and address or, with no address, its name, position and region. */
export const getHospitalKey = ({ name, address, lat, lng, regionName }) =>
  address ? createKey(name, address.replace(/[.,]/g, ' ')) : createKey(name, lat, lng, regionName);

/** Returns `{ records, referenceWrites }`, where each record has either `errors` or its `write`. */
export const planHospitals = (validRecords, context) => {
  const index = indexCollection('hospitals', context);
  const keyedRecords = validRecords.map((record) => ({ ...record, key: getHospitalKey(record.values) }));
  const records = rejectDuplicates(keyedRecords, index, 'name and address');
  const uniqueRecords = records.filter(isValidRecord);

  const storedRowsByName = groupByKey(index.activeRows, getHospitalNameKey);
  const recordsByName = groupByKey(uniqueRecords, ({ values }) => getHospitalNameKey(values));
  const countByName = (groups, values) => groups.get(getHospitalNameKey(values))?.length ?? 0;
  const isMatchByName = (values, row) =>
    !(values.address && row.address) &&
    countByName(storedRowsByName, values) === 1 &&
    countByName(recordsByName, values) === 1;

  const planRecord = (record) => {
    const { id, ...fields } = record.values;
    const write = createWrite('hospitals', record, fields);
    if (record.storedRow || countByName(storedRowsByName, fields) === 0) return { ...record, write };
    if (!fields.address && fields.lat === undefined) {
      return rejectRecord(record, 'More than one hospital has this name. Add its address to say which this is.');
    }
    return { ...record, write, warnings: [...record.warnings, 'You already have a hospital of this name elsewhere.'] };
  };

  const matchers = [{ getKey: getHospitalKey }, { getKey: getHospitalNameKey, isMatch: isMatchByName }];
  const plannedRecords = matchRecords(uniqueRecords, index, matchers).map(planRecord);
  return { records: [...plannedRecords, ...records.filter((record) => !isValidRecord(record))], referenceWrites: [] };
};

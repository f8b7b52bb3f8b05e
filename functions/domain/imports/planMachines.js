import { groupInBatches, PROGRESS_RANGES } from './batches.js';
import { createKey } from './keys.js';
import { indexCollection, matchRecords } from './matching.js';
import { createReferenceResolver } from './references.js';
import { isValidRecord, mapValidRecords, rejectDuplicates, rejectRecord } from './rejection.js';
import { createWrite, isValueUnchanged } from './writes.js';

const MACHINE_FIELDS = ['hospitalId', 'modelId', 'serial', 'location', 'assetTag', 'udi', 'installedAt', 'warrantyEnd'];

const getContentKey = (machine) => createKey(...MACHINE_FIELDS.map((name) => machine[name]));

const getSerialKey = ({ modelId, serial }, references) =>
  serial && `${references.getModelIdentity(modelId)}${createKey(serial)}`;

const getAssetTagKey = ({ hospitalId, modelId, assetTag }) => assetTag && createKey(hospitalId, modelId, assetTag);

const getHospitalModelKey = ({ hospitalId, modelId }) => `${hospitalId}/${modelId}`;

const getNoSerialKey = (machine) => !machine.serial && getHospitalModelKey(machine);

// A row with no serial can refer to a stored machine that has one only through its asset tag.
const isUnchangedWithoutSerial = (values, row) =>
  (!row.serial || Boolean(values.assetTag)) &&
  MACHINE_FIELDS.every((name) => isValueUnchanged(values[name], row[name]));

/** Returns a predicate that is true unless two machines have different non-empty values for one of `fieldNames`. */
const requireCompatible = (fieldNames) => (values, row) =>
  fieldNames.every((name) => !values[name] || !row[name] || values[name].toLowerCase() === row[name].toLowerCase());

// Pairs identical rows in linear time. A tag that several stored machines share needs the full search instead.
function* createExactMatcher(storedMachines) {
  const machinesByTag = yield* groupInBatches(storedMachines, getAssetTagKey);
  const hasSharedTag = (machine) => machinesByTag.get(getAssetTagKey(machine))?.length > 1;
  return {
    getKey: (machine) => !hasSharedTag(machine) && JSON.stringify(MACHINE_FIELDS.map((name) => machine[name] ?? '')),
  };
}

// In order of precedence. Those after the serial number identify machines that have none.
const createMatchers = (references, exactMatcher) => [
  { getKey: (machine) => getSerialKey(machine, references), isMatch: requireCompatible(['hospitalId']) },
  { getKey: (machine) => getSerialKey(machine, references) },
  exactMatcher,
  { getKey: getHospitalModelKey, isApplicable: ({ serial }) => !serial, isMatch: isUnchangedWithoutSerial },
  { getKey: getAssetTagKey, isMatch: requireCompatible(['serial']) },
  {
    getKey: getNoSerialKey,
    isMatch: requireCompatible(['location', 'assetTag', 'udi', 'installedAt']),
  },
];

const resolveReferences = (record, index, references) => {
  const exportedRow = index.getActiveRow(record.values.id);
  const hospitalIds = references.resolveHospitalIds(record.values);
  if (hospitalIds.length > 1 && !hospitalIds.includes(exportedRow?.hospitalId)) {
    const message = `${hospitalIds.length} hospitals have this name. Add a “Hospital address” column to say which.`;
    return rejectRecord(record, message);
  }

  const selectId = (ids, currentId) => (ids.includes(currentId) ? currentId : ids[0]);
  const hospitalId = selectId(hospitalIds, exportedRow?.hospitalId);
  const modelId = selectId(references.resolveModelIds(record.values), exportedRow?.modelId);
  // The preview shows the spelling that is stored, which may differ from this row's.
  const { name: hospital } = references.getFields('hospitals', hospitalId);
  const { manufacturer, modelName } = references.getFields('machineModels', modelId);
  return { ...record, values: { ...record.values, hospitalId, hospital, modelId, manufacturer, modelName } };
};

// Identical rows with no serial are separate machines, so their keys include an occurrence number.
const createKeyGenerator = (references) => {
  const occurrenceCounts = new Map();
  return (values) => {
    if (values.serial) return getSerialKey(values, references);
    const contentKey = getContentKey(values);
    occurrenceCounts.set(contentKey, (occurrenceCounts.get(contentKey) ?? 0) + 1);
    return `${contentKey}${occurrenceCounts.get(contentKey)}`;
  };
};

const planRecord = (record, references) => {
  const { values, storedRow } = record;
  if (storedRow && storedRow.hospitalId !== values.hospitalId) {
    const hospitalName = references.getFields('hospitals', storedRow.hospitalId)?.name ?? 'another hospital';
    return rejectRecord(record, `This machine is registered at ${hospitalName}. To move it, open it in Equipment.`);
  }
  return { ...record, write: createWrite('machines', record, values, MACHINE_FIELDS) };
};

/** Like `planHospitals`. `referenceWrites` inserts the hospitals and models that the written machines need. */
export function* planMachines(parsedRecords, context) {
  const index = indexCollection('machines', context);
  const references = yield* createReferenceResolver(parsedRecords.filter(isValidRecord), context);
  const generateKey = createKeyGenerator(references);
  const identifyRecord = (parsedRecord) => {
    const record = resolveReferences(parsedRecord, index, references);
    return isValidRecord(record) ? { ...record, key: generateKey(record.values) } : record;
  };
  const keyedRecords = yield* mapValidRecords(parsedRecords, identifyRecord, PROGRESS_RANGES.keying);
  const uniqueRecords = yield* rejectDuplicates(keyedRecords, index, 'model and serial number');

  const exactMatcher = yield* createExactMatcher(index.activeRows);
  const matchedRecords = yield* matchRecords(uniqueRecords, index, createMatchers(references, exactMatcher));
  const records = yield* mapValidRecords(
    matchedRecords,
    (record) => planRecord(record, references),
    PROGRESS_RANGES.diffing,
  );

  const usedIds = new Set();
  for (const { write } of records) usedIds.add(write?.fields.hospitalId).add(write?.fields.modelId);
  return { records, referenceWrites: [...references.insertsById.values()].filter(({ id }) => usedIds.has(id)) };
}

import {
  createKey,
  createWrite,
  groupByKey,
  indexCollection,
  isValidRecord,
  isValueUnchanged,
  matchRecords,
  rejectDuplicates,
  rejectRecord,
} from './matching.js';
import { createReferenceResolver } from './references.js';

const MACHINE_FIELDS = ['hospitalId', 'modelId', 'serial', 'location', 'assetTag', 'udi', 'installedAt', 'warrantyEnd'];

const getContentKey = (machine) => createKey(...MACHINE_FIELDS.map((name) => machine[name]));

const getSerialKey = ({ modelId, serial }, references) =>
  serial && `${references.getModelIdentity(modelId)}${createKey(serial)}`;

const getAssetTagKey = ({ hospitalId, modelId, assetTag }) => assetTag && createKey(hospitalId, modelId, assetTag);

const getHospitalModelKey = ({ hospitalId, modelId }) => `${hospitalId}/${modelId}`;

const getNoSerialKey = (machine) => !machine.serial && getHospitalModelKey(machine);

// A row with no serial can refer to a stored machine that has one only through its asset tag.
const isUnchangedWithoutSerial = (values, row) =>
  !values.serial &&
  (!row.serial || Boolean(values.assetTag)) &&
  MACHINE_FIELDS.every((name) => isValueUnchanged(values[name], row[name]));

/** Returns a predicate that is true unless two machines have different non-empty values for one of `fieldNames`. */
const requireCompatible = (fieldNames) => (values, row) =>
  fieldNames.every((name) => !values[name] || !row[name] || values[name].toLowerCase() === row[name].toLowerCase());

// Pairs identical rows in linear time. A tag that several stored machines share needs the full search instead.
const createExactMatcher = (storedMachines) => {
  const machinesByTag = groupByKey(storedMachines, getAssetTagKey);
  const hasSharedTag = (machine) => machinesByTag.get(getAssetTagKey(machine))?.length > 1;
  return {
    getKey: (machine) => !hasSharedTag(machine) && JSON.stringify(MACHINE_FIELDS.map((name) => machine[name] ?? '')),
  };
};

// In order of precedence. Those after the serial number identify machines that have none.
const createMatchers = (index, references) => [
  { getKey: (machine) => getSerialKey(machine, references), isMatch: requireCompatible(['hospitalId']) },
  { getKey: (machine) => getSerialKey(machine, references) },
  createExactMatcher(index.activeRows),
  { getKey: getHospitalModelKey, isMatch: isUnchangedWithoutSerial },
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
const assignKeys = (records, references) => {
  const occurrenceCounts = new Map();
  return records.map((record) => {
    if (record.values.serial) return { ...record, key: getSerialKey(record.values, references) };
    const contentKey = getContentKey(record.values);
    occurrenceCounts.set(contentKey, (occurrenceCounts.get(contentKey) ?? 0) + 1);
    return { ...record, key: `${contentKey}${occurrenceCounts.get(contentKey)}` };
  });
};

const planRecord = (record, references) => {
  const { values, storedRow } = record;
  if (storedRow && storedRow.hospitalId !== values.hospitalId) {
    const hospitalName = references.getFields('hospitals', storedRow.hospitalId)?.name ?? 'another hospital';
    return rejectRecord(record, `This machine is registered at ${hospitalName}. To move it, open it in Equipment.`);
  }
  const fields = Object.fromEntries(MACHINE_FIELDS.map((name) => [name, values[name]]));
  return { ...record, write: createWrite('machines', record, fields) };
};

/** Like `planHospitals`. `referenceWrites` inserts the hospitals and models that the written machines need. */
export const planMachines = (validRecords, context) => {
  const index = indexCollection('machines', context);
  const references = createReferenceResolver(validRecords, context);
  const resolvedRecords = validRecords.map((record) => resolveReferences(record, index, references));
  const records = rejectDuplicates(assignKeys(resolvedRecords, references), index, 'model and serial number');
  const matchedRecords = matchRecords(records.filter(isValidRecord), index, createMatchers(index, references));
  const plannedRecords = matchedRecords.map((record) => planRecord(record, references));

  const usedIds = new Set(plannedRecords.flatMap(({ write }) => [write?.fields.hospitalId, write?.fields.modelId]));
  return {
    records: [...plannedRecords, ...records.filter((record) => !isValidRecord(record))],
    referenceWrites: [...references.insertsById.values()].filter(({ id }) => usedIds.has(id)),
  };
};

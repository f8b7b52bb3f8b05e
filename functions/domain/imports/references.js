import { groupInBatches } from './batches.js';
import { areAddressesCompatible, createKey, getHospitalKey, getModelKey, getNameKey } from './keys.js';
import { indexCollection } from './matching.js';
import { memoize } from './memoize.js';
import { createWrite } from './writes.js';

/**
 * A task that returns a resolver of the hospitals and models that the machine `records` name. Its `insertsById` collects
 * a write for each one that is not stored yet.
 */
export function* createReferenceResolver(records, context) {
  const indexes = {
    hospitals: indexCollection('hospitals', context),
    machineModels: indexCollection('machineModels', context),
  };
  const hospitalsByName = yield* groupInBatches(indexes.hospitals.activeRows, getNameKey);
  const hospitalsByKey = yield* groupInBatches(indexes.hospitals.activeRows, getHospitalKey);
  const modelsByKey = yield* groupInBatches(indexes.machineModels.activeRows, getModelKey);
  const addressedRecordsByName = yield* groupInBatches(
    records,
    ({ values }) => values.hospitalAddress && createKey(values.hospital),
  );
  const derivedIds = new Map();
  const insertsById = new Map();

  const deriveReferenceId = (collection, key, fields) => {
    const cacheKey = `${collection}/${key}`;
    if (!derivedIds.has(cacheKey)) {
      const id = indexes[collection].deriveRowId(key);
      derivedIds.set(cacheKey, id);
      if (!indexes[collection].getActiveRow(id)) insertsById.set(id, createWrite(collection, { id }, fields));
    }
    return derivedIds.get(cacheKey);
  };

  const findHospitals = (fields) => {
    const sameNameRows = hospitalsByName.get(getNameKey(fields)) ?? [];
    if (!fields.address) return sameNameRows;
    return (
      hospitalsByKey.get(getHospitalKey(fields)) ??
      sameNameRows.filter((row) => areAddressesCompatible(row.address, fields.address))
    );
  };

  // A list may give a hospital's address on only its first row, so a row without one takes those of the others.
  const deriveHospitalIds = ({ name, address }) => {
    const sameNameRecords = address ? undefined : addressedRecordsByName.get(createKey(name));
    const addresses = new Set(sameNameRecords?.map(({ values }) => values.hospitalAddress) ?? [address]);
    const ids = [...addresses]
      .map((hospitalAddress) => ({ name, address: hospitalAddress }))
      .map((fields) => deriveReferenceId('hospitals', getHospitalKey(fields), fields));
    return [...new Set(ids)];
  };

  const getFields = (collection, id) => indexes[collection].getActiveRow(id) ?? insertsById.get(id)?.fields;

  const resolveHospitalIds = ({ hospitalId, hospital: name, hospitalAddress: address }) => {
    if (indexes.hospitals.getActiveRow(hospitalId)) return [hospitalId];
    const fields = { name, address };
    const ids = findHospitals(fields).map(({ id }) => id);
    return ids.length > 0 ? ids : deriveHospitalIds(fields);
  };

  const resolveModelIds = ({ manufacturer, modelName, kind }) => {
    const fields = { manufacturer, modelName, kind };
    const key = getModelKey(fields);
    return modelsByKey.get(key)?.map(({ id }) => id) ?? [deriveReferenceId('machineModels', key, fields)];
  };

  const getModelIdentity = (modelId) => {
    const model = getFields('machineModels', modelId);
    return model ? getModelKey(model) : modelId;
  };

  // Thousands of rows name the same few hospitals and models. A parsed cell has no newline, so cache keys are unique.
  return {
    insertsById,
    /** Returns the fields of a stored or planned hospital or model. */
    getFields,
    /** Returns the ids of all the hospitals that a record's values can refer to; at least one. */
    resolveHospitalIds: memoize(resolveHospitalIds, (values) =>
      [values.hospitalId, values.hospital, values.hospitalAddress].join('\n'),
    ),
    /** Returns the ids of all the models that a record's values can refer to; at least one. */
    resolveModelIds: memoize(resolveModelIds, (values) => [values.manufacturer, values.modelName].join('\n')),
    /** Returns a key that is equal for models of the same name, which the model form does not prevent. */
    getModelIdentity: memoize(getModelIdentity),
  };
}

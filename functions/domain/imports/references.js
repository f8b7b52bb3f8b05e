import { createKey, createWrite, groupByKey, indexCollection } from './matching.js';
import { areAddressesCompatible, getHospitalKey, getHospitalNameKey } from './planHospitals.js';

const getModelKey = ({ manufacturer, modelName }) => createKey(manufacturer, modelName);

/**
 * Resolves the hospitals and models that the machine `records` name. `insertsById` collects a write for each one that is
 * not stored yet.
 */
export const createReferenceResolver = (records, context) => {
  const indexes = {
    hospitals: indexCollection('hospitals', context),
    machineModels: indexCollection('machineModels', context),
  };
  const hospitalsByName = groupByKey(indexes.hospitals.activeRows, getHospitalNameKey);
  const hospitalsByKey = groupByKey(indexes.hospitals.activeRows, getHospitalKey);
  const modelsByKey = groupByKey(indexes.machineModels.activeRows, getModelKey);
  const addressedRecordsByName = groupByKey(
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
    const sameNameRows = hospitalsByName.get(getHospitalNameKey(fields)) ?? [];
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

  return {
    insertsById,
    /** Returns the fields of a stored or planned hospital or model. */
    getFields,
    /** Returns the ids of all the hospitals that `values` can refer to; at least one. */
    resolveHospitalIds: ({ hospitalId, hospital: name, hospitalAddress: address }) => {
      if (indexes.hospitals.getActiveRow(hospitalId)) return [hospitalId];
      const fields = { name, address };
      const ids = findHospitals(fields).map(({ id }) => id);
      return ids.length > 0 ? ids : deriveHospitalIds(fields);
    },
    /** Returns the ids of all the models that `values` can refer to; at least one. */
    resolveModelIds: ({ manufacturer, modelName, kind }) => {
      const fields = { manufacturer, modelName, kind };
      const key = getModelKey(fields);
      return modelsByKey.get(key)?.map(({ id }) => id) ?? [deriveReferenceId('machineModels', key, fields)];
    },
    /** Returns a key that is equal for models of the same name, which the model form does not prevent. */
    getModelIdentity: (modelId) => {
      const model = getFields('machineModels', modelId);
      return model ? getModelKey(model) : modelId;
    },
  };
};

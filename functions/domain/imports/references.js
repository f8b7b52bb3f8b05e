import { createKey, createWrite, groupByKey, indexCollection } from './matching.js';
import { getHospitalKey, getHospitalNameKey } from './planHospitals.js';

const getModelKey = ({ manufacturer, modelName }) => createKey(manufacturer, modelName);

// A machine list often has only the street, where the stored address continues with the city.
const hasCompatibleAddress = (hospital, address) =>
  !hospital.address || createKey(hospital.address.split(',')[0]) === createKey(address);

/**
 * Resolves the hospitals and models that machine rows name. `insertsById` collects a write for each one that is
 * not stored yet.
 */
export const createReferenceResolver = (context) => {
  const indexes = {
    hospitals: indexCollection('hospitals', context),
    machineModels: indexCollection('machineModels', context),
  };
  const hospitalsByName = groupByKey(indexes.hospitals.activeRows, getHospitalNameKey);
  const hospitalsByKey = groupByKey(indexes.hospitals.activeRows, getHospitalKey);
  const modelsByKey = groupByKey(indexes.machineModels.activeRows, getModelKey);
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
      sameNameRows.filter((row) => hasCompatibleAddress(row, fields.address))
    );
  };

  return {
    insertsById,
    getHospitalName: (id) => indexes.hospitals.getActiveRow(id)?.name ?? 'another hospital',
    /** Returns the ids of all the hospitals that `values` can refer to; at least one. */
    resolveHospitalIds: ({ hospitalId, hospital: name, hospitalAddress: address }) => {
      if (hospitalId) return [hospitalId];
      const fields = { name, address };
      const ids = findHospitals(fields).map(({ id }) => id);
      return ids.length > 0 ? ids : [deriveReferenceId('hospitals', getHospitalKey(fields), fields)];
    },
    /** Returns the ids of all the models that `values` can refer to; at least one. */
    resolveModelIds: ({ manufacturer, modelName, kind }) => {
      const fields = { manufacturer, modelName, kind };
      const key = getModelKey(fields);
      return modelsByKey.get(key)?.map(({ id }) => id) ?? [deriveReferenceId('machineModels', key, fields)];
    },
    /** Returns a key that is equal for models of the same name, which the model form does not prevent. */
    getModelIdentity: (modelId) => {
      const model = indexes.machineModels.getActiveRow(modelId) ?? insertsById.get(modelId)?.fields;
      return model ? getModelKey(model) : modelId;
    },
  };
};

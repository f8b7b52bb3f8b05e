import { ALREADY_IN_TEAM, ALREADY_INVITED, getModelName, normalizeText } from '@mendward/domain';
import { useRows } from './useRows';

// `getKeyParts` returns nothing for a row that cannot be compared.
const CHECKS = {
  hospitals: {
    field: 'name',
    message: 'You already have a hospital with this name and address.',
    getKeyParts: ({ name, address }) => [name, address],
  },
  machineModels: {
    field: 'modelName',
    message: 'You already have this model.',
    getKeyParts: (model) => [getModelName(model)],
  },
  machines: {
    field: 'serial',
    message: 'A machine of this model already has this serial number.',
    getKeyParts: ({ modelId, serial }) => (serial ? [modelId, serial] : []),
  },
  memberships: {
    field: 'email',
    message: ALREADY_IN_TEAM.refusal.message,
    getKeyParts: ({ email }) => [email],
  },
  invites: {
    field: 'email',
    message: ALREADY_INVITED.refusal.message,
    getKeyParts: ({ email, status = 'pending' }) => [email, status],
  },
};

/** Returns `schema` with a check that rejects a copy of a row of `collection`. An existing copy stays editable. */
export const useDuplicateCheck = (collection, schema) => {
  const { rows } = useRows(collection);
  const { field, message, getKeyParts } = CHECKS[collection];
  const getKey = (row) => normalizeText(getKeyParts(row).join('|'));

  const isUnique = (values) => {
    const key = getKey(values);
    const matches = key === '' ? [] : rows.filter((row) => getKey(row) === key);
    return matches.length === 0 || matches.some(({ id }) => id === values.id);
  };
  return schema.refine(isUnique, { path: [field], error: message });
};

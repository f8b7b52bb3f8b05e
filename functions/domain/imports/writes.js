import { cleanText } from './cells.js';

/**
 * One row to save. An update carries only the fields that change, and an insert never overwrites a row.
 * @typedef {{ collection: string, id: string, isInsert: boolean, fields: object }} ImportWrite
 */

/** True when a file's `value` is absent, or equals `storedValue` apart from whitespace. */
export const isValueUnchanged = (value, storedValue) =>
  value === undefined || value === storedValue || (typeof storedValue === 'string' && value === cleanText(storedValue));

/**
 * Returns the write that gives a matched record's row the `values` of `fieldNames`, or null if it already has them.
 * @returns {ImportWrite|null}
 */
export const createWrite = (collection, { id, storedRow }, values, fieldNames = Object.keys(values)) => {
  const changedNames = fieldNames.filter((name) => !isValueUnchanged(values[name], storedRow?.[name]));
  if (changedNames.length === 0) return null;

  const fields = {};
  for (const name of changedNames) fields[name] = values[name];
  return { collection, id, isInsert: !storedRow, fields };
};

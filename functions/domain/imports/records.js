import { z } from 'zod';
import { normalizeText } from '../common/text.js';
import { saveMachine } from '../equipment/saveMachine.js';
import { saveModel } from '../equipment/saveModel.js';
import { hospitalFieldsSchema } from '../hospitals/saveHospital.js';
import { mapInBatches, PROGRESS_RANGES } from './batches.js';
import { getCellText, getFilledCells, isPlaceholder } from './cells.js';
import { getImportFieldLabel, IMPORT_FIELDS } from './importFields.js';
import { memoize } from './memoize.js';

/**
 * One parsed row. `values` has no key for an empty cell, so an import never erases a stored field.
 * @typedef {{ line: number, values: object, errors: string[], warnings: string[] }} ImportRecord
 */

const TOTAL_PATTERN = /^(grand |sub)?totals?( ?:.*|[\s\d,.]*)$/i;
const COMMENT_PATTERN = /^(#|\/\/|\*|(source|notes?) ?:|[-=_`]+$)/i;

const VALUE_SCHEMAS = {
  hospitals: hospitalFieldsSchema.partial(),
  machines: z
    .object({ ...saveModel.schema.shape, ...saveMachine.schema.shape })
    .omit({ id: true })
    .extend({ hospital: hospitalFieldsSchema.shape.name, hospitalAddress: hospitalFieldsSchema.shape.address })
    .partial(),
};

const joinAddress = ({ address = '', city, state, postcode }) => {
  const addressSuffix = ` ${normalizeText(address.split(',').slice(1).join(' '))} `;
  const joinNewParts = (...parts) =>
    parts.filter((part) => part && !addressSuffix.includes(` ${normalizeText(part)} `)).join(' ');
  return [address, joinNewParts(city), joinNewParts(state, postcode)].filter(Boolean).join(', ');
};

const combineHospitalColumns = (record, { mapping }) => {
  const { city, state, postcode, position, lat = position?.lat, lng = position?.lng, ...otherValues } = record.values;
  const address = joinAddress(record.values);
  const values = address ? { ...otherValues, address } : otherValues;

  if (mapping.address !== undefined && values.name && Object.keys(record.values).length === 1) {
    return { ...record, warnings: [...record.warnings, 'This row has only a name. Check that it is a hospital.'] };
  }
  if (record.errors.length > 0 || (lat === undefined && lng === undefined)) return { ...record, values };
  if (lat === undefined || lng === undefined) {
    return { ...record, values, errors: ['Give both latitude and longitude, or neither.'] };
  }
  if (lat === 0 && lng === 0) {
    return { ...record, values, warnings: [...record.warnings, 'The position 0, 0 is at sea, so it is left out.'] };
  }
  return { ...record, values: { ...values, lat, lng } };
};

const parseField = (field, cell, settings) => {
  const text = getCellText(cell);
  if (field.isRequired) return text ? field.parseCell(text, settings) : { error: 'This cell is empty.' };
  return text && !isPlaceholder(text) ? field.parseCell(text, settings) : {};
};

const createColumnParser = (field, settings) => {
  const parseCell = (cell) => parseField(field, cell, settings);
  // Dates repeat and are slow to parse. In the other columns, a cache costs more than it saves.
  return { field, columnIndex: settings.mapping[field.name], parseCell: field.isDate ? memoize(parseCell) : parseCell };
};

const parseRow = ({ line, cells }, columnParsers, fixedValues) => {
  const record = { line, values: { ...fixedValues }, errors: [], warnings: [] };
  for (const { field, columnIndex, parseCell } of columnParsers) {
    const { value, error, warning } = parseCell(cells[columnIndex]);
    if (value !== undefined) record.values[field.name] = value;
    if (error) record.errors.push(`${field.label}: ${error}`);
    if (warning) record.warnings.push(`${field.label}: ${warning}`);
  }
  return record;
};

const findStructureError = ({ cells }, header) => {
  if (header.cells.every((cell, index) => cell.trim() === cells[index]?.trim())) return 'This row repeats the header.';

  const firstCell = cells.find((cell) => cell.trim()).trim();
  if (TOTAL_PATTERN.test(firstCell)) return 'This row is a total.';
  if (COMMENT_PATTERN.test(firstCell) && getFilledCells(cells).length === 1) return 'This row is a note.';
  if (cells.slice(header.cells.length).some((cell) => cell.trim())) {
    return 'This row has more cells than the header. Put quotes around any value that contains the separator.';
  }
  return null;
};

const validateValues = (kind, values) =>
  (VALUE_SCHEMAS[kind].safeParse(values).error?.issues ?? []).map(
    ({ path, message }) => `${getImportFieldLabel(kind, path[0])}: ${message}`,
  );

/**
 * Parses and validates every row of `table`.
 * @param {object} settings
 * @param {import('./columns.js').ColumnMapping} settings.mapping
 * @param {'dayFirst'|'monthFirst'|null} [settings.dateOrder] Without it, an ambiguous date is an error.
 * @param {object} [settings.fixedValues] Values for every row, such as the hospital of a one-hospital inventory.
 * @returns {import('./batches.js').Task<ImportRecord[]>}
 */
export const parseRecords = (kind, table, settings) => {
  const columnParsers = IMPORT_FIELDS[kind]
    .filter(({ name }) => settings.mapping[name] !== undefined)
    .map((field) => createColumnParser(field, settings));
  const parseRecord = (row) => {
    const parsedRow = parseRow(row, columnParsers, settings.fixedValues);
    const record = kind === 'hospitals' ? combineHospitalColumns(parsedRow, settings) : parsedRow;
    const structureError = findStructureError(row, table.header);
    const errors = structureError ? [structureError] : [...record.errors, ...validateValues(kind, record.values)];
    return errors.length > 0 ? { ...record, errors, warnings: [] } : record;
  };
  return mapInBatches(table.rows, parseRecord, PROGRESS_RANGES.parsing);
};

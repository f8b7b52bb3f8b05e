import { parsePosition } from '../hospitals/position.js';
import { getCellText, getFilledCells, isPlaceholder } from './cells.js';
import { getHeaderKey } from './headerAliases.js';
import { IMPORT_FIELDS } from './importFields.js';
import { HEADER_SEARCH_ROW_COUNT } from './limits.js';

/**
 * @typedef {{ line: number, cells: string[] }} FileRow A non-empty row. `line` is its row number in a spreadsheet.
 * @typedef {{ name: string, fileRows: FileRow[] }} Sheet
 * @typedef {Sheet & { header: FileRow, rows: FileRow[] }} Table
 * @typedef {Object<string, number>} ColumnMapping Column indexes by field name.
 */

const SAMPLE_ROW_COUNT = 100;
const BRACKETED_SUFFIX_PATTERN = /[([].*/;

const matchHeaders = (kind, headers) => {
  const fullKeys = headers.map(getHeaderKey);
  const shortKeys = headers.map((header) => getHeaderKey(header.replace(BRACKETED_SUFFIX_PATTERN, '')));
  const mapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const columnIndex = field.headerKeys
      .flatMap((key) => [fullKeys.indexOf(key), shortKeys.indexOf(key)])
      .find((index) => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) mapping[field.name] = columnIndex;
  }
  return mapping;
};

/** Returns how many of `cells` are recognized as headers in an import of `kind`. */
export const countKnownHeaders = (kind, cells) => Object.keys(matchHeaders(kind, cells)).length;

/**
 * Splits `sheet` into the header at `headerIndex` and the rows under it. With -1, the header is blank and on line 0.
 * @returns {Table}
 */
export const splitAtHeader = ({ name, fileRows }, headerIndex) => {
  const columnCount = fileRows.reduce((maxCount, { cells }) => Math.max(maxCount, cells.length), 0);
  const header = fileRows[headerIndex] ?? { line: 0, cells: Array(columnCount).fill('') };
  return { name, fileRows, header, rows: fileRows.slice(headerIndex + 1) };
};

/**
 * Splits `sheet` at its header: the leading row with the most recognized headers. A row that fills less than
 * half as many cells as the fullest one is a title.
 * @returns {Table}
 */
export const findTable = (kind, sheet) => {
  const leadingRows = sheet.fileRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const cellCounts = leadingRows.map(({ cells }) => getFilledCells(cells).length);
  const minCellCount = Math.max(...cellCounts) / 2;
  const scores = leadingRows.map(({ cells }, index) =>
    cellCounts[index] < minCellCount ? -1 : countKnownHeaders(kind, cells),
  );
  // One match is weak evidence, because a data row may contain the word "Hospital".
  const maxScore = Math.max(...scores);
  const bestIndex = scores.indexOf(maxScore);
  const fullestIndex = cellCounts.indexOf(Math.max(...cellCounts));
  const isHeaderRecognized = maxScore > 1 || (maxScore > scores[fullestIndex] && bestIndex < fullestIndex);
  return splitAtHeader(sheet, isHeaderRecognized ? bestIndex : fullestIndex);
};

/** Returns the first value in a column's leading rows, or an empty string. */
export const getColumnSample = (table, columnIndex) =>
  table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => getCellText(cells[columnIndex]))
    .find((text) => text && !isPlaceholder(text)) ?? '';

/**
 * Matches the columns of `table` to fields by their headers.
 * @returns {ColumnMapping}
 */
export const matchColumns = (kind, table) => {
  const mapping = matchHeaders(kind, table.header.cells);
  // A "Location" column holds either addresses or positions.
  const { address: addressIndex, ...otherColumns } = mapping;
  const hasPositionsAsAddress = addressIndex !== undefined && parsePosition(getColumnSample(table, addressIndex));
  return hasPositionsAsAddress ? { position: addressIndex, ...otherColumns } : mapping;
};

/** Returns the required fields that have neither a column in `mapping` nor one of `fixedValues`. */
export const getMissingFields = (kind, { mapping, fixedValues = {} }) =>
  IMPORT_FIELDS[kind].filter(({ name, isRequired }) => isRequired && mapping[name] === undefined && !fixedValues[name]);

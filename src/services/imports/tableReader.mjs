import {
  countKnownHeaders,
  FILE_TOO_LARGE,
  findTable,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  refuse,
  TOO_MANY_ROWS,
} from '@mendward/domain';
import { readCsv } from './csvReader.mjs';
import { readXlsx, UNREADABLE_WORKBOOK } from './xlsxReader.mjs';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// The container of .xls files and of password-protected .xlsx files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const NO_ROWS = refuse('no_rows', 'This file has nothing to import. It needs a header row with rows under it.');

const hasSignature = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

/**
 * Reads the `bytes` of a CSV or .xlsx file for an import of `kind`. Resolves to a refusal, or to
 * `{ tables, warning }`: one table per sheet that has rows, starting with the sheet whose headers match best.
 */
export const readTables = async (kind, bytes) => {
  if (bytes.length > MAX_IMPORT_BYTES) return FILE_TOO_LARGE;
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return UNREADABLE_WORKBOOK;

  const result = hasSignature(bytes, ZIP_SIGNATURE) ? await readXlsx(bytes) : readCsv(kind, bytes);
  if (result.refusal) return result;

  const tables = result.sheets
    .filter(({ fileRows }) => fileRows.length > 0)
    .map((sheet) => findTable(kind, sheet))
    .filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) return NO_ROWS;
  if (tables.some(({ rows }) => rows.length > MAX_IMPORT_ROW_COUNT)) return TOO_MANY_ROWS;

  const getScore = ({ header }) => countKnownHeaders(kind, header.cells);
  return { tables: tables.sort((first, second) => getScore(second) - getScore(first)), warning: result.warning };
};

import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_ROW_COUNT, refuse, TOO_MANY_ROWS } from '@mendward/domain';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

const MAX_UNCOMPRESSED_BYTES = 150 * 1024 * 1024;
const EXCEL_SIGNIFICANT_DIGITS = 15;
const XML_ENTRY_PATTERN = /\.(xml|rels)$/;
const NON_EMPTY_ROW_END_PATTERN = /<\/(?:v|is)><\/c>(?:<c [^<>]*\/>)*<\/row>/g;
const ZERO_PADDED_FORMAT_PATTERN = /formatCode="0{2,}"/;

const ZERO_PADDING_WARNING =
  'This workbook shows some numbers with leading zeros that it does not store, so 000417 would be read as 417. If those are serials, tags or postcodes, save the sheet as “CSV UTF-8” and import that.';

const WORKBOOK_TOO_LARGE = refuse(
  'workbook_too_large',
  'This workbook holds too much to open. Save only the sheet that you need, as “CSV UTF-8”.',
);
export const UNREADABLE_WORKBOOK = refuse(
  'unreadable_workbook',
  'This file is damaged, has a password, or is not an .xlsx workbook. In your spreadsheet, choose Save As, then “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
);

// Excel has already rounded a longer number. Exponent notation makes the row parser report that.
const formatNumber = (value) =>
  Math.abs(value) >= 10 ** EXCEL_SIGNIFICANT_DIGITS
    ? value.toExponential()
    : String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));

const formatCell = (value) => {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
};

const convertSheet = ({ sheet, data }) => ({
  name: sheet,
  fileRows: data
    .map((values, index) => ({ line: index + 1, cells: values.map(formatCell) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim())),
});

// Counting is much faster than parsing, so an oversized sheet is refused without the wait.
const hasTooManyRows = (xmlBytes) => {
  const rowCount = new TextDecoder().decode(xmlBytes).match(NON_EMPTY_ROW_END_PATTERN)?.length ?? 0;
  return rowCount > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
};

const readWorkbook = async (bytes) => {
  let uncompressedBytes = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!XML_ENTRY_PATTERN.test(name)) return false;
      uncompressedBytes += originalSize;
      return uncompressedBytes <= MAX_UNCOMPRESSED_BYTES;
    },
  });
  if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) return WORKBOOK_TOO_LARGE;
  if (Object.values(entries).some(hasTooManyRows)) return TOO_MANY_ROWS;

  // read-excel-file inflates large entries in a Worker, which Hermes lacks, so it gets an uncompressed archive.
  const sheets = await readExcelFile(zipSync(entries, { level: 0 }));
  const hasZeroPaddedFormat = ZERO_PADDED_FORMAT_PATTERN.test(new TextDecoder().decode(entries['xl/styles.xml']));
  return { sheets: sheets.map(convertSheet), warning: hasZeroPaddedFormat ? ZERO_PADDING_WARNING : null };
};

/** Resolves to `{ sheets: [{ name, fileRows }], warning }` with each sheet's non-empty rows, or to a refusal. */
export const readXlsx = (bytes) => readWorkbook(bytes).catch(() => UNREADABLE_WORKBOOK);

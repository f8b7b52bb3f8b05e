import {
  countKnownHeaders,
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_ROW_COUNT,
  refuse,
  TOO_MANY_ROWS,
} from '@mendward/domain';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;
// Papa Parse recognizes an opening quote only directly after the delimiter.
const PADDED_QUOTED_CELL_PATTERN = /(^|[,;\t|]) *("[^"]*(?:""[^"]*)*")/gm;

const NOT_UTF8 = refuse(
  'not_utf8',
  'This file is not UTF-8 text, so its accents would come out wrong. In your spreadsheet, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
);

const decodeUtf8 = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
};

// Papa Parse's own guess is misled by titles and decimal commas, so it applies only if no header is recognized.
const selectDelimiter = (kind, text) => {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse(leadingText, { delimiter, skipEmptyLines: 'greedy' }).data;
    return Math.max(0, ...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => countKnownHeaders(kind, cells)));
  });
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? DELIMITERS[scores.indexOf(maxScore)] : undefined;
};

const refuseUnbalancedQuote = (line) => {
  const message = `Line ${line} has a quotation mark (") that is misplaced or never closed. Correct it and try again.`;
  return { refusal: { code: 'unbalanced_quote', message, line } };
};

/** Returns `{ sheets: [{ name, fileRows }] }` with the non-empty rows of a delimited text file, or a refusal. */
export const readCsv = (kind, bytes) => {
  const decodedText = decodeUtf8(bytes);
  // UTF-16 without a byte order mark is valid UTF-8, with a NUL beside each ASCII character.
  if (decodedText === null || decodedText.includes('\0')) return NOT_UTF8;

  const text = decodedText.replace(/\r\n?/g, '\n').replace(PADDED_QUOTED_CELL_PATTERN, '$1$2');
  const fileRows = [];
  let line = 0;
  let failure = null;
  Papa.parse(text, {
    delimiter: selectDelimiter(kind, text),
    step: ({ data: cells, errors }, parser) => {
      line += 1;
      if (cells.some((cell) => cell.trim())) fileRows.push({ line, cells });
      if (errors.some((error) => error.type === 'Quotes')) failure = refuseUnbalancedQuote(line);
      if (fileRows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) failure = TOO_MANY_ROWS;
      if (failure) parser.abort();
    },
  });
  return failure ?? { sheets: [{ name: '', fileRows }] };
};

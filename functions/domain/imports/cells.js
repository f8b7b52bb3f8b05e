import { dateSchema, phoneSchema } from '../common/fields.js';
import { isPlainAscii } from '../common/text.js';
import { parseCoordinate, parsePosition } from '../hospitals/position.js';
import { isAmbiguousDate, parseDateCandidates } from './dates.js';

/**
 * The result of parsing one non-empty cell. An `error` skips the row; a `warning` drops only the cell.
 * @typedef {{ value?: *, error?: string, warning?: string }} CellResult
 */

const MAX_QUOTED_LENGTH = 40;
const PLACEHOLDER_PATTERN =
  /^([-–—?.]+|#?n\/a|n\.a\.?|null|nan|none|unknown|not (available|applicable|known)|tb[acd]|#(ref|value|name|div\/0)[!?])$/i;
// These are placeholders only in some columns: "NT" is also an Australian territory, and "NA" a sales region.
const CODE_PLACEHOLDER_PATTERN = /^(nt|na|nd|nil|s\/?n|no (serial|tag)( number)?|missing|0+|x{3,})$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+e\+?|e\+)\d+$/i;

const quoteCell = (text) => `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;

/** Returns `text` in NFC, trimmed, with single spaces and no zero-width spaces or direction marks. */
export const cleanText = (text) => {
  if (isPlainAscii(text)) return text;
  return text
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
};

/** Returns a cell's text without the escapes that keep it text in a spreadsheet: `'0417` and `="0417"`. */
export const getCellText = (cell = '') =>
  cleanText(cell)
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/^'(?=['=+\-@\d])/, '');

/** Returns the cells that are not blank, trimmed. */
export const getFilledCells = (cells) => cells.map((cell) => cell.trim()).filter(Boolean);

/** True for text such as "N/A" that stands for an empty cell in any optional column. */
export const isPlaceholder = (text) => PLACEHOLDER_PATTERN.test(text);

export const parseTextCell = (text) => ({ value: text });

export const parseCodeCell = (text) => {
  if (CODE_PLACEHOLDER_PATTERN.test(text)) return {};
  if (!SCIENTIFIC_NOTATION_PATTERN.test(text)) return { value: text };
  return { error: `A spreadsheet has rounded this to ${quoteCell(text)}. Format the column as text and retype it.` };
};

export const parsePhoneCell = (text) => {
  if (CODE_PLACEHOLDER_PATTERN.test(text)) return {};
  return phoneSchema.safeParse(text).success && !SCIENTIFIC_NOTATION_PATTERN.test(text)
    ? { value: text }
    : { warning: `${quoteCell(text)} is not a phone number, so it is left out.` };
};

export const createCoordinateParser = (axis) => (text) => {
  if (/^na$/i.test(text)) return {};
  const value = parseCoordinate(text, axis);
  return value === null ? { error: `${quoteCell(text)} is not in degrees, or is out of range.` } : { value };
};

export const parsePositionCell = (text) => {
  const value = parsePosition(text);
  return value ? { value } : { error: `${quoteCell(text)} is not a latitude followed by a longitude.` };
};

export const parseDateCell = (text, { dateOrder }) => {
  if (CODE_PLACEHOLDER_PATTERN.test(text)) return {};

  const candidates = parseDateCandidates(text);
  if (isAmbiguousDate(candidates) && !dateOrder) {
    return { error: `${quoteCell(text)} could be day first or month first. Choose the date order.` };
  }
  const value = candidates[dateOrder] ?? candidates.dayFirst ?? candidates.monthFirst;
  if (!value) return { error: `${quoteCell(text)} is not a date. Write it like 2024-10-31.` };
  return dateSchema.safeParse(value).success ? { value } : { error: `The year in ${quoteCell(text)} cannot be right.` };
};

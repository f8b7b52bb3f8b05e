import { normalizeText } from '../common/text.js';
import { DAY_MS } from '../common/time.js';

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const TWO_DIGIT_YEAR_PIVOT = 50;

// Month name prefixes in English, French, Spanish, Portuguese, German and Italian, without accents.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pbv]r/,
  /^ma[yig]/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ckut]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const TIME_SUFFIX_PATTERN = /[t ]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const IGNORED_WORDS = ['st', 'nd', 'rd', 'th', 'er', 'of', 'de'];

const tokenizeDate = (text) => {
  const dateText = normalizeText(text.normalize('NFKC'))
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PREFIX_PATTERN, '');
  const tokens = dateText.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3').match(/\d+|[a-z]+/g) ?? [];
  return tokens.filter((token) => !IGNORED_WORDS.includes(token));
};

const isNumeric = (token) => /^\d+$/.test(token);

const parseMonth = (token) =>
  isNumeric(token) ? Number(token) : MONTH_PATTERNS.findIndex((pattern) => pattern.test(token)) + 1;

const expandYear = (token) =>
  token.length === 2 ? `${Number(token) < TWO_DIGIT_YEAR_PIVOT ? 20 : 19}${token}` : token.padStart(4, '0');

const buildIsoDate = (yearToken, monthToken, dayToken) => {
  if (!/^\d{1,4}$/.test(yearToken) || !/^\d{1,2}$/.test(dayToken)) return null;
  const monthIndex = parseMonth(monthToken) - 1;
  const date = new Date(0);
  date.setUTCFullYear(Number(expandYear(yearToken)), monthIndex, Number(dayToken));
  // A day or month that is out of range overflows into another month.
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
};

const createUnambiguousResult = (date) => ({ dayFirst: date, monthFirst: date });

/**
 * Parses `text` under both date orders.
 * @returns {{ dayFirst: string|null, monthFirst: string|null }} `YYYY-MM-DD`, or null where that order gives no date.
 */
export const parseDateCandidates = (text) => {
  const excelSerialMatch = /^(\d{5})([.,]\d+)?$/.exec(text);
  if (excelSerialMatch) {
    const date = new Date(EXCEL_EPOCH_MS + Number(excelSerialMatch[1]) * DAY_MS);
    return createUnambiguousResult(date.toISOString().slice(0, 10));
  }

  const tokens = tokenizeDate(text);
  if (tokens.length !== 3) return createUnambiguousResult(null);

  const [first, second, third] = tokens;
  if (!isNumeric(first)) return createUnambiguousResult(buildIsoDate(third, first, second));
  if (first.length > 2) return createUnambiguousResult(buildIsoDate(first, second, third));
  if (!isNumeric(second)) return createUnambiguousResult(buildIsoDate(third, second, first));
  return { dayFirst: buildIsoDate(third, second, first), monthFirst: buildIsoDate(third, first, second) };
};

/** True when both date orders give a valid date, and the two dates differ. */
export const isAmbiguousDate = ({ dayFirst, monthFirst }) => Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;

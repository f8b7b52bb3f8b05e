// Anything but printable ASCII words with single spaces between them.
const IRREGULAR_TEXT_PATTERN = /[^ -~]|^ | $| {2}/;

/** True when Unicode and whitespace normalization, which are slow, would leave `text` as it is. */
export const isPlainAscii = (text) => !IRREGULAR_TEXT_PATTERN.test(text);

/** Returns `text` without case, accents or repeated whitespace, for comparison and search. */
export const normalizeText = (text) => {
  if (isPlainAscii(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
};

/** Formats a count with its noun: "1 job", "3 jobs". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

import { normalizeText } from '@mendward/domain';

// Rows are immutable, so an entry stays valid for as long as its row is in use.
const entryCachesByFieldGetter = new WeakMap();

const getWords = (search) => normalizeText(search).split(' ');
const getSearchText = (fields) => normalizeText(fields.join(' '));
const compareEntries = (first, second) => Number(first.text > second.text) - Number(first.text < second.text);

/** True when `fields` contain every word of `search`, ignoring case and accents. */
export const matchesSearch = (fields, search) => {
  const text = getSearchText(fields);
  return getWords(search).every((word) => text.includes(word));
};

/** Returns `{ row, text }` entries sorted by text. Only rows that are new since an earlier call are normalized. */
export const createSearchIndex = (rows, getSearchFields) => {
  if (!entryCachesByFieldGetter.has(getSearchFields)) entryCachesByFieldGetter.set(getSearchFields, new WeakMap());
  const entriesByRow = entryCachesByFieldGetter.get(getSearchFields);

  const entries = rows.map((row) => {
    if (!entriesByRow.has(row)) entriesByRow.set(row, { row, text: getSearchText(getSearchFields(row)) });
    return entriesByRow.get(row);
  });
  return entries.sort(compareEntries);
};

/** Returns the rows of `index` that contain every word of `search`. */
export const searchIndex = (index, search) => {
  const words = getWords(search);
  return index.filter(({ text }) => words.every((word) => text.includes(word))).map((entry) => entry.row);
};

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

/**
 * Returns `entries`, each `{ row, text }` and sorted by text, and `allText`, which has one line per entry. Only rows
 * that are new since an earlier call are normalized.
 */
export const createSearchIndex = (rows, getSearchFields) => {
  if (!entryCachesByFieldGetter.has(getSearchFields)) entryCachesByFieldGetter.set(getSearchFields, new WeakMap());
  const entriesByRow = entryCachesByFieldGetter.get(getSearchFields);

  const entries = rows.map((row) => {
    if (!entriesByRow.has(row)) entriesByRow.set(row, { row, text: getSearchText(getSearchFields(row)) });
    return entriesByRow.get(row);
  });
  entries.sort(compareEntries);
  return {
    entries,
    allText: entries.map(({ text }) => text).join('\n'),
    lineLengths: entries.map(({ text }) => text.length + 1),
  };
};

// One native scan of the joined text is much faster than a call to `includes` for each of 20,000 entries.
const findEntriesContaining = ({ entries, allText, lineLengths }, word) => {
  const matches = [];
  let lineEnd = 0;
  let matchPosition = allText.indexOf(word);
  for (let index = 0; index < entries.length && matchPosition !== -1; index += 1) {
    lineEnd += lineLengths[index];
    if (matchPosition < lineEnd) {
      matches.push(entries[index]);
      matchPosition = allText.indexOf(word, lineEnd);
    }
  }
  return matches;
};

/** Returns the rows of `index` that contain every word of `search`. */
export const searchIndex = (index, search) => {
  const [firstWord, ...otherWords] = getWords(search);
  return findEntriesContaining(index, firstWord)
    .filter(({ text }) => otherWords.every((word) => text.includes(word)))
    .map((entry) => entry.row);
};

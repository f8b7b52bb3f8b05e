import { useMemo } from 'react';
import { createSearchIndex, searchIndex } from '../utils/search';

/**
 * Returns the rows whose text contains every word of `search`, ignoring case and accents, sorted by that text.
 * `getSearchFields(row)` must be a module-level function.
 */
export const useSearch = (rows, search, getSearchFields) => {
  const index = useMemo(() => createSearchIndex(rows, getSearchFields), [rows, getSearchFields]);
  return useMemo(() => searchIndex(index, search), [index, search]);
};

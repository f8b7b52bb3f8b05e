import { useMemo } from 'react';
import { useRows } from './useRows';

/** Groups a collection's rows by `field`, and returns a function that gives the rows with one value of it. */
export const useRowGroups = (collection, field) => {
  const { rows } = useRows(collection);
  return useMemo(() => {
    const rowsByValue = new Map();
    for (const row of rows) {
      if (!rowsByValue.has(row[field])) rowsByValue.set(row[field], []);
      rowsByValue.get(row[field]).push(row);
    }
    return (value) => rowsByValue.get(value) ?? [];
  }, [rows, field]);
};

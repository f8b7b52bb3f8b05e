import { groupByKey } from '@mendward/domain';
import { useMemo } from 'react';
import { useRows } from './useRows';

/** Groups a collection's rows by `field`, and returns a function that gives the rows with one value of it. */
export const useRowGroups = (collection, field) => {
  const { rows } = useRows(collection);
  return useMemo(() => {
    const rowsByValue = groupByKey(rows, (row) => row[field]);
    return (value) => rowsByValue.get(value) ?? [];
  }, [rows, field]);
};

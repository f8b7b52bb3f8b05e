import { getRegionKey } from '@mendward/domain';
import { useRows } from './useRows';

/** Returns the sorted, distinct regions of the hospitals and of `extraNames`, whose spelling takes precedence. */
export const useRegionNames = (extraNames = []) => {
  const names = [...useRows('hospitals').rows.map(({ regionName }) => regionName), ...extraNames].filter(Boolean);
  return [...new Map(names.map((name) => [getRegionKey(name), name])).values()].sort();
};

import { getDateColumnIndexes, inferDateOrder } from '@mendward/domain';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { runInSlices } from '../utils/runInSlices.mjs';

/** Returns the result of `inferDateOrder`, or null while it runs. It runs again only if a date column changes. */
export const useDateOrderInference = (kind, table, mapping) => {
  const selectColumnIndexes = useShallow((currentMapping) => getDateColumnIndexes(kind, currentMapping));
  const columnIndexes = selectColumnIndexes(mapping);
  const [lastRun, setLastRun] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    runInSlices(inferDateOrder(table, columnIndexes), { signal: controller.signal }).then((inference) => {
      if (inference) setLastRun({ table, columnIndexes, inference });
    });
    return () => controller.abort();
  }, [table, columnIndexes]);

  return lastRun?.table === table && lastRun.columnIndexes === columnIndexes ? lastRun.inference : null;
};

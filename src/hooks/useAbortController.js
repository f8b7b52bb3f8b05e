import { useCallback, useEffect, useRef } from 'react';

/** Returns `createSignal`, which starts an operation, and `abort`, which aborts the latest one. Unmounting also does. */
export const useAbortController = () => {
  const controllerRef = useRef(null);
  const abort = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abort, [abort]);

  const createSignal = () => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };
  return { createSignal, abort };
};

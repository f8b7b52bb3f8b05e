import { useEffect, useRef, useState } from 'react';
import { UnreachableError, UserError, ValidationError } from '../utils/errors';
import { useServices } from './useServices';

const UNEXPECTED_MESSAGE =
  'That did not work, and nothing was changed. Check that this device has free space, then try again.';

/** Wraps an async action: `run` ignores a second tap while it is running, and turns a failure into `errorMessage`. */
export const useAction = (action) => {
  const { reportError } = useServices();
  const isRunningRef = useRef(false);
  const [{ isRunning, error }, setState] = useState({ isRunning: false, error: null });

  useEffect(() => {
    if (!(error instanceof ValidationError)) return undefined;
    return error.subscribeToFix(() => setState((state) => ({ ...state, error: null })));
  }, [error]);

  const run = async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (thrown) {
      if (!(thrown instanceof UserError)) reportError(thrown, 'action');
      setState({ isRunning: false, error: thrown instanceof UserError ? thrown : new UserError(UNEXPECTED_MESSAGE) });
    } finally {
      isRunningRef.current = false;
    }
  };

  return { run, isRunning, errorMessage: error?.message, isUnreachable: error instanceof UnreachableError };
};

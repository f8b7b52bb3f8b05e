import { useEffect, useReducer } from 'react';
import { useSession } from './useSession';

const TICK_INTERVAL_MS = 10_000;

/** Returns the server-corrected time, and renders again every few seconds so that countdowns stay current. */
export const useNow = () => {
  const { clock } = useSession().sync;
  const [, tick] = useReducer((tickCount) => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.now();
};

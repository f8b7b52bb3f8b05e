import { MINUTE_MS } from '@mendward/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { openLocationSettings } from '../utils/openLocationSettings';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useSession } from './useSession';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

/** Returns the sampling `status`, and `enableLocation`, which prompts again or else opens the settings. */
export const useLocationSharing = () => {
  const { location } = useSession();
  return {
    status: useStore(location.store, (state) => state.status),
    enableLocation: async () => {
      await location.promptForPermission();
      if (location.store.getState().status === 'unavailable') await openLocationSettings();
    },
  };
};

/** Returns the device's recent position, or null. It never prompts for permission. */
export const useOwnPosition = () => {
  const { location } = useSession();
  const { reportError } = useServices();
  const sample = useStore(location.store, (state) => state.sample);
  const now = useNow();

  useEffect(() => {
    location.refreshSample().catch((error) => reportError(error, 'refreshSample'));
  }, [location, reportError]);
  return sample && now - sample.at <= MAX_POSITION_AGE_MS ? sample : null;
};

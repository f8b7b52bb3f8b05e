import { getDeviceKey } from '../config/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { deviceStorage } from './deviceStorage';

/** Who is signed in. It is saved, so a cold start does not wait for Firebase Auth or the network. */
export const useAccountStore = createPersistedStore(deviceStorage, getDeviceKey('account'), {
  user: null,
  member: null,
  isMembershipKnown: false,
  isSigningOut: false,
});

import { getDeviceKey } from '../config/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { deviceStorage } from './deviceStorage';

export const usePreferencesStore = createPersistedStore(deviceStorage, getDeviceKey('preferences'), {
  themeName: 'system',
});

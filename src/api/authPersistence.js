import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';

// The background location task needs the sign-in while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Firebase's keys contain ":" and brackets, which SecureStore rejects.
const encodeKey = (key) => key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);

export const authPersistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
});

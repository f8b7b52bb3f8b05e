import AsyncStorage from '@react-native-async-storage/async-storage';

/** Asynchronous string storage: `getItem`, `setItem`, `removeItem` and `getAllKeys`. */
export const deviceStorage = AsyncStorage;

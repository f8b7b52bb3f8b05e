import { del, get, keys, set } from 'idb-keyval';

// AsyncStorage uses localStorage in a browser, which holds only about 5 MB.
export const deviceStorage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys(),
};

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns a zustand store that saves itself under `key`. Call `store.persist.rehydrate()` to load it. */
export const createPersistedStore = (storage, key, initialState) =>
  create(persist(() => initialState, { name: key, storage: createJSONStorage(() => storage), skipHydration: true }));

import { create } from 'zustand';

/** `session` is the running session of an active member. `isRestored` turns true once saved state has loaded. */
export const useSessionStore = create(() => ({ isRestored: false, session: null }));

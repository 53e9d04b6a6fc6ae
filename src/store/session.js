import { createPersistentStore } from './createStore';

export const useSessionStore = createPersistentStore('session', set => ({
  token: null,
  startSession: token => set({ token }),
  // <App> then erases everything that the session stored.
  endSession: () => set({ token: null }),
}));

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getStoredItem, removeStoredItem, setStoredItem } from './storage';

const stores = [];

const storage = createJSONStorage(() => ({
  getItem: getStoredItem,
  setItem: setStoredItem,
  removeItem: removeStoredItem,
}));

/** Creates a zustand store that lives in memory and is reset at sign-out. */
export function createStore(initializer) {
  const store = create(initializer);
  stores.push(store);
  return store;
}

/** Creates a store that also survives a restart. `options` are those of zustand's `persist`. */
export function createPersistentStore(name, initializer, options) {
  return createStore(
    persist(initializer, { name: `store:${name}`, storage, version: 1, ...options }),
  );
}

/** Loads the stores that were created before the storage was opened. */
export function rehydrateStores() {
  stores.forEach(store => store.persist?.rehydrate());
}

export function resetStores() {
  stores.forEach(store => store.setState(store.getInitialState(), true));
}

// The device's key-value storage, mirrored in memory so that reads are synchronous.

let deviceStorage = null;
let items = new Map();

export async function openStorage(storage) {
  deviceStorage = storage;
  items = new Map(Object.entries(await storage.getMany(await storage.getAllKeys())));
}

export function getStoredItem(key) {
  return items.get(key) ?? null;
}

/** @returns {Array<[string, string]>} The key and text of each item whose key has `prefix`. */
export function listStoredItems(prefix) {
  return [...items].filter(([key]) => key.startsWith(prefix));
}

export function setStoredItem(key, text) {
  items.set(key, text);
  return deviceStorage.setItem(key, text);
}

export function removeStoredItem(key) {
  items.delete(key);
  return deviceStorage.removeItem(key);
}

export function clearStorage() {
  items.clear();
  return deviceStorage.clear();
}

// Separates the app's keys from the `preview.*` settings, which `clear` must keep.
const KEY_PREFIX = 'app.';

const readItem = key => localStorage.getItem(KEY_PREFIX + key);

export async function getItem(key) {
  return readItem(key);
}

export async function getMany(keys) {
  return Object.fromEntries(keys.map(key => [key, readItem(key)]));
}

export async function setItem(key, value) {
  localStorage.setItem(KEY_PREFIX + key, value);
}

export async function removeItem(key) {
  localStorage.removeItem(KEY_PREFIX + key);
}

export async function getAllKeys() {
  return Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

export async function clear() {
  await Promise.all((await getAllKeys()).map(removeItem));
}

import * as database from 'idb-keyval';

import { getFileName, getMimeType, isWithinPath } from '../../../src/device/filePaths';

const OBJECT_URL_LIFETIME_MILLISECONDS = 60_000;

export async function savePdf({ path, html }) {
  const response = await fetch('/preview/pdf', { method: 'POST', body: html });
  if (!response.ok) {
    throw new Error(`POST /preview/pdf failed with status=${response.status}`);
  }
  await database.set(path, await response.arrayBuffer());
}

export async function saveBase64({ path, base64 }) {
  await database.set(
    path,
    Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
  );
}

export async function exists(path) {
  return (await database.keys()).includes(path);
}

export async function remove(pathOrDirectory) {
  const paths = await database.keys();
  await database.delMany(paths.filter(path => isWithinPath(path, pathOrDirectory)));
}

export async function getUploadFile(path) {
  const bytes = await database.get(path);
  if (!bytes) {
    throw new Error(`No file exists at path=${path}`);
  }
  return new File([bytes], getFileName(path), { type: getMimeType(path) });
}

async function downloadFile(path) {
  const file = await getUploadFile(path);
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MILLISECONDS);
}

export { downloadFile as open, downloadFile as share };

export function clear() {
  return database.clear();
}

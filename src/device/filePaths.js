const MIME_TYPES = {
  csv: 'text/csv',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  json: 'application/json',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const DEFAULT_MIME_TYPE = 'application/octet-stream';

export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getMimeType(path) {
  const extension = path.slice(path.lastIndexOf('.') + 1).toLowerCase();
  return MIME_TYPES[extension] ?? DEFAULT_MIME_TYPE;
}

/** Whether `path` is `pathOrDirectory` or lies under it. */
export function isWithinPath(path, pathOrDirectory) {
  return `${path}/`.startsWith(pathOrDirectory.replace(/\/?$/, '/'));
}

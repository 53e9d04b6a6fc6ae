import { viewDocument } from '@react-native-documents/viewer';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import colors from '../constants/colors';
import createSerialQueue from './createSerialQueue';
import { getFileName, getMimeType } from './filePaths';
import waitForDismissal from './waitForDismissal';

const FILES_DIRECTORY = `${RNFS.DocumentDirectoryPath}/files`;
// Android's share provider exposes only the cache directory.
const SHARE_DIRECTORY = `${RNFS.CachesDirectoryPath}/share`;
const UPLOAD_DIRECTORY = `${RNFS.CachesDirectoryPath}/uploads`;

const PDF_OPTIONS = {
  // A4, in points.
  width: 595,
  height: 842,
  bgColor: colors.surface,
  shouldPrintBackgrounds: true,
};

// iOS's converter never settles if its web view fails, which would block the queue for good.
const PDF_TIMEOUT_MS = 35_000;

// Android's converter rejects a call while another is running.
const enqueuePdfTask = createSerialQueue();

const resolvePath = path => `${FILES_DIRECTORY}/${path}`;
const getFileUri = absolutePath =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

async function removeIfExists(absolutePath) {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

/** Creates the parent directory, and removes the old file, which iOS refuses to overwrite. */
async function prepareDestination(absolutePath) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await RNFS.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  await removeIfExists(absolutePath);
}

function convertToPdf(html) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`generatePDF did not settle within ${PDF_TIMEOUT_MS} ms`)),
      PDF_TIMEOUT_MS,
    );
    generatePDF({ html, ...PDF_OPTIONS })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export function savePdf({ path, html }) {
  return enqueuePdfTask(async () => {
    const { filePath } = await convertToPdf(html);
    await prepareDestination(resolvePath(path));
    await RNFS.moveFile(filePath, resolvePath(path));
  });
}

export async function saveBase64({ path, base64 }) {
  await prepareDestination(resolvePath(path));
  await RNFS.writeFile(resolvePath(path), base64, 'base64');
}

export function exists(path) {
  return RNFS.exists(resolvePath(path));
}

export async function remove(pathOrDirectory) {
  await removeIfExists(resolvePath(pathOrDirectory));
  await removeIfExists(`${SHARE_DIRECTORY}/${pathOrDirectory}`);
}

export async function open(path) {
  await viewDocument({
    uri: getFileUri(resolvePath(path)),
    mimeType: getMimeType(path),
    headerTitle: getFileName(path),
  });
}

export async function share(path) {
  const sharedPath = `${SHARE_DIRECTORY}/${path}`;
  await prepareDestination(sharedPath);
  await RNFS.copyFile(resolvePath(path), sharedPath);
  await Share.open({ url: getFileUri(sharedPath), type: getMimeType(path), failOnCancel: false });
  await waitForDismissal();
}

export async function getUploadFile(path) {
  const { size } = await RNFS.stat(resolvePath(path));
  return {
    uri: getFileUri(resolvePath(path)),
    name: getFileName(path),
    type: getMimeType(path),
    size,
  };
}

/** Moves a picker's copy of a document to where `clear` erases it, and returns its new URI. */
export async function storePickedFile(fileUri) {
  const storedPath = `${UPLOAD_DIRECTORY}/${createUuid()}`;
  await prepareDestination(storedPath);
  await RNFS.moveFile(decodeURIComponent(fileUri.replace('file://', '')), storedPath);
  return getFileUri(storedPath);
}

/** Queued, so that a PDF that is still rendering cannot outlive a sign-out. */
export function clear() {
  return enqueuePdfTask(async () => {
    await removeIfExists(FILES_DIRECTORY);
    await removeIfExists(SHARE_DIRECTORY);
    await removeIfExists(UPLOAD_DIRECTORY);
  });
}

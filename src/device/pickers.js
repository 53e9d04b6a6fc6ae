import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { DEFAULT_MIME_TYPE } from './filePaths';
import { storePickedFile } from './files';
import waitForDismissal from './waitForDismissal';

// Keeps a document legible while a 50 MP photo stays under the upload limit.
const PHOTO_OPTIONS = { mediaType: 'photo', maxWidth: 2400, maxHeight: 2400, quality: 0.8 };

/** react-native-image-picker does not request the camera permission on either platform. */
async function requestCameraPermission() {
  if (Platform.OS === 'ios') {
    return NativeModules.CameraPermission.request();
  }
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

async function convertPhotoResponse({ didCancel, errorCode, errorMessage, assets }) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(`Image picker failed with errorCode=${errorCode}: ${errorMessage}`);
  }
  const [{ uri, type, fileSize }] = assets;
  // The picker's own file name is a UUID. The server adds the extension.
  const file = { uri: await storePickedFile(uri), name: 'Photo', type, size: fileSize };
  return { status: 'picked', file };
}

export async function takePhoto() {
  if (!(await requestCameraPermission())) {
    return { status: 'denied' };
  }
  return convertPhotoResponse(await launchCamera(PHOTO_OPTIONS));
}

export async function pickPhoto() {
  const response = await launchImageLibrary(PHOTO_OPTIONS);
  await waitForDismissal();
  return convertPhotoResponse(response);
}

/**
 * A cloud provider's content:// stream has no length, which Android's multipart encoder needs, and
 * iOS deletes an imported file before a failed upload may be retried.
 */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'upload' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying uri=${uri} failed: ${copy.copyError}`);
  }
  return storePickedFile(copy.localUri);
}

export async function pickFile() {
  try {
    const [{ uri, name, type, size }] = await pick();
    // Android's providers may omit both, and its multipart encoder requires them.
    const metadata = { name: name ?? 'Document', type: type ?? DEFAULT_MIME_TYPE, size };
    return { status: 'picked', file: { uri: await copyToCache(uri), ...metadata } };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}

/** Opens the system settings, where a denied camera can be allowed. */
export function openSettings() {
  return Linking.openSettings();
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Share } from 'react-native';

import * as files from './files';
import GoogleMap from './GoogleMap';
import * as pickers from './pickers';
import * as reminders from './reminders';

/**
 * Every phone-only API that the app uses.
 * @typedef {object} Device
 * @property {KeyValueStorage} storage
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => () => void}} network
 *   Calls `listener` with the current state and on each change; returns the unsubscribe function.
 * @property {{setText: (text: string) => void}} clipboard
 * @property {(text: string) => Promise<void>} shareText
 * @property {Record<'takePhoto' | 'pickPhoto' | 'pickFile', () => Promise<PickResult>> & {openSettings: () => Promise<void>}} pickers
 * @property {Files} files
 * @property {Reminders} reminders
 * @property {import('react').ComponentType<MapProps>} Map
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {() => Promise<void>} clear
 */

/** @typedef {{name: string, type: string, size: number}} UploadFile A `FormData.append` value. */

/** @typedef {{status: 'picked', file: UploadFile} | {status: 'cancelled' | 'denied'}} PickResult */

/**
 * Private files, addressed by a relative path whose last segment is the name that recipients see.
 * @typedef {object} Files
 * @property {(options: {path: string, html: string}) => Promise<void>} savePdf Renders A4 pages.
 * @property {(options: {path: string, base64: string}) => Promise<void>} saveBase64
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(pathOrDirectory: string) => Promise<void>} remove Ignores a missing path.
 * @property {(path: string) => Promise<void>} open Rejects if no installed app can show the file.
 * @property {(path: string) => Promise<void>} share Also resolves if the user cancels.
 * @property {(path: string) => Promise<UploadFile>} getUploadFile
 * @property {() => Promise<void>} clear
 */

/**
 * `at` is in milliseconds since the epoch.
 * @typedef {{id: string, title: string, body: string, at: number, bookingId: string}} Reminder
 */

/**
 * @typedef {object} Reminders
 * @property {() => Promise<boolean>} requestPermission
 * @property {(reminders: Reminder[]) => Promise<void>} replaceAll
 *   Skips past reminders, and schedules none without permission.
 * @property {(listener: (bookingId: string) => void) => () => void} subscribeToPress
 *   Also reports the press that launched the app; returns the unsubscribe function.
 */

/**
 * @typedef {{latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number}} Region
 */

/**
 * @typedef {object} MapPin
 * @property {string} id
 * @property {number} latitude
 * @property {number} longitude
 * @property {string} label Accessibility label. It must change whenever `content` does.
 * @property {import('react').ReactNode} content Centred on the coordinates.
 * @property {() => void} [onPress]
 * @property {boolean} [isSelected]
 */

/**
 * @typedef {object} MapProps
 * @property {Region} region The map animates to it when its values change.
 * @property {MapPin[]} pins
 * @property {(region: Region) => void} [onRegionChange] Called after a user's gesture only.
 * @property {() => void} [onError] Called if the tiles do not load.
 * @property {import('react-native').ViewStyle} [style]
 */

// The app reads only isConnected. By default, iOS would also poll a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {Device} */
const device = {
  storage: AsyncStorage,
  network: {
    // isConnected is null while unknown, which must not block requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  },
  clipboard: { setText: text => Clipboard.setString(text) },
  async shareText(text) {
    await Share.share({ message: text });
  },
  pickers,
  files,
  reminders,
  Map: GoogleMap,
};

export default device;

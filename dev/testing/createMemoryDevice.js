import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import { getFileName, getMimeType, isWithinPath } from '../../src/device/filePaths';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function createStorage({ storedItems }) {
  const readItem = key => storedItems.get(key) ?? null;
  return {
    getItem: async key => readItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readItem(key)])),
    getAllKeys: async () => [...storedItems.keys()],
    async setItem(key, value) {
      storedItems.set(key, value);
    },
    async removeItem(key) {
      storedItems.delete(key);
    },
    clear: async () => storedItems.clear(),
  };
}

function createFiles({ savedFiles, openedPaths, sharedPaths }) {
  function assertFileExists(path) {
    if (!savedFiles.has(path)) {
      throw new Error(`No file exists at path=${path}`);
    }
  }

  async function saveFile({ path, ...contents }) {
    savedFiles.set(path, contents);
  }

  return {
    savePdf: saveFile,
    saveBase64: saveFile,
    exists: async path => savedFiles.has(path),
    async remove(pathOrDirectory) {
      const paths = [...savedFiles.keys()].filter(path => isWithinPath(path, pathOrDirectory));
      paths.forEach(path => savedFiles.delete(path));
    },
    async open(path) {
      assertFileExists(path);
      openedPaths.push(path);
    },
    async share(path) {
      assertFileExists(path);
      sharedPaths.push(path);
    },
    async getUploadFile(path) {
      assertFileExists(path);
      const { html, base64 } = savedFiles.get(path);
      const size = html ? Buffer.byteLength(html) : Buffer.byteLength(base64, 'base64');
      return { uri: `memory://${path}`, name: getFileName(path), type: getMimeType(path), size };
    },
    clear: async () => savedFiles.clear(),
  };
}

/** Pan it with `fireEvent(screen.getByLabelText('Map'), 'regionChange', region)`. */
function createMapComponent(state) {
  return function MemoryMap({ region, pins, onRegionChange, onError, style }) {
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      if (state.isMapFailing) {
        reportError();
      }
    }, []);

    return (
      <View aria-label="Map" region={region} onRegionChange={onRegionChange} style={style}>
        {pins.map(pin => (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.label}
            aria-selected={pin.isSelected}
            onPress={pin.onPress}
          >
            {pin.content}
          </Pressable>
        ))}
      </View>
    );
  };
}

/**
 * Creates an in-memory `Device` for Jest. A test reads and sets `device.state`, and raises events
 * with `device.setOnline` and `device.pressReminder`.
 * @param {object} [initialState] Overrides of the fields of `state`.
 */
export default function createMemoryDevice(initialState = {}) {
  const state = {
    isOnline: true,
    isMapFailing: false,
    hasReminderPermission: true,
    /** Each picker call consumes one; with none left, it is cancelled. */
    pickResults: [],
    storedItems: new Map(),
    /** `{html}` or `{base64}`, by path. */
    savedFiles: new Map(),
    openedPaths: [],
    sharedPaths: [],
    sharedTexts: [],
    clipboardText: null,
    reminders: [],
    ...initialState,
  };
  const networkListeners = new Set();
  const pressListeners = new Set();
  const takePickResult = async () => state.pickResults.shift() ?? { status: 'cancelled' };

  return {
    storage: createStorage(state),
    network: {
      subscribe(listener) {
        listener(state.isOnline);
        return addListener(networkListeners, listener);
      },
    },
    clipboard: {
      setText(text) {
        state.clipboardText = text;
      },
    },
    async shareText(text) {
      state.sharedTexts.push(text);
    },
    pickers: {
      takePhoto: takePickResult,
      pickPhoto: takePickResult,
      pickFile: takePickResult,
      openSettings: async () => {},
    },
    files: createFiles(state),
    reminders: {
      requestPermission: async () => state.hasReminderPermission,
      async replaceAll(reminders) {
        const upcomingReminders = reminders.filter(reminder => reminder.at > Date.now());
        state.reminders = state.hasReminderPermission ? upcomingReminders : [];
      },
      subscribeToPress: listener => addListener(pressListeners, listener),
    },
    Map: createMapComponent(state),

    state,
    setOnline(isOnline) {
      state.isOnline = isOnline;
      networkListeners.forEach(listener => listener(isOnline));
    },
    pressReminder(bookingId) {
      pressListeners.forEach(listener => listener(bookingId));
    },
  };
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { httpClient } from './api/client';
import { connectQueryStorage } from './api/queryStorage';
import { rehydrateStores, resetStores } from './store/createStore';
import { useSessionStore } from './store/session';
import { clearStorage, openStorage } from './store/storage';

function eraseSessionData({ device, queryClient }) {
  queryClient.clear();
  resetStores();
  return Promise.all([clearStorage(), device.files.clear(), device.reminders.replaceAll([])]);
}

/**
 * Loads stored data and connects the app to the device. It awaits no request.
 * @returns {Promise<() => void>} Disconnects the app again.
 */
export default async function startApp({ device, apiUrl, queryClient }) {
  httpClient.defaults.baseURL = apiUrl;
  await openStorage(device.storage);
  rehydrateStores();

  onlineManager.setEventListener(setOnline => device.network.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  const disconnectStorage = connectQueryStorage(queryClient);
  const unsubscribeSession = useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.token && !session.token) {
      eraseSessionData({ device, queryClient });
    }
  });

  return () => {
    disconnectStorage();
    unsubscribeSession();
  };
}

/* eslint-env jest */
import { act, render, waitFor } from '@testing-library/react-native';

import App from '../../App';
import { httpClient } from '../../src/api/client';
import { navigationRef } from '../../src/navigation/RootNavigator';
import { resetStores } from '../../src/store/createStore';
import { openStorage } from '../../src/store/storage';
import createFakeApi from './createFakeApi';
import createMemoryDevice from './createMemoryDevice';

export const ACCOUNT = {
  user: {
    id: 'user-1',
    name: 'Asha Mehta',
    role: 'owner',
    mobile: '+919876543210',
    email: 'asha@example.com',
  },
  agency: {
    id: 'agency-1',
    name: 'Mehta Travels',
    kycStatus: 'active',
    gstin: null,
    pan: 'AAPFU0939F',
  },
};

const DEFAULT_REPLIES = {
  'GET /me': ACCOUNT,
  'GET /agency/branding': {
    name: 'Mehta Travels',
    logoDataUrl: null,
    phone: '+919876543210',
    email: 'desk@example.com',
  },
  'GET /wallet': { balancePaise: 1_000_000, creditLimitPaise: 0 },
  'GET /airlines': { items: [] },
  'GET /bookings/upcoming': { items: [] },
  'GET /booking-alerts': { items: [] },
  'GET /home': { upcomingBookings: [], heldBookings: [], earnedPaise: 0 },
};

/**
 * Renders the whole app on an in-memory device and a fake API.
 * @param {object} [options]
 * @param {[string, object?]} [options.route] A screen to open, and its params.
 * @param {object} [options.replies] See createFakeApi. They add to those that Home needs.
 * @param {object} [options.device] Pass an earlier test's device to restart the app on its data.
 */
export default async function renderApp({
  route,
  replies,
  isSignedIn = true,
  device = createMemoryDevice(),
} = {}) {
  // Stores are module state, which a real restart would discard.
  await openStorage(createMemoryDevice().storage);
  resetStores();

  if (isSignedIn) {
    await device.storage.setItem(
      'store:session',
      JSON.stringify({ state: { token: 'token' }, version: 1 }),
    );
  }
  const api = createFakeApi({ ...DEFAULT_REPLIES, ...replies });
  httpClient.defaults.adapter = api.adapter;

  render(<App device={device} apiUrl="https://api.example.com" />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    await act(async () => navigationRef.navigate(...route));
  }
  return { api, device };
}

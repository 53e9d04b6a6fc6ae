import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import renderApp from '../../../dev/testing/renderApp';
import { useSessionStore } from '../../store/session';
import { navigationRef } from '../RootNavigator';

const TOP_UP_ID = '0b9f6c1e-6a53-4c0e-9d57-3f2a8e1b7c44';
const TOP_UP_URL = `safardesk://top-ups/${TOP_UP_ID}`;

/** The routes above the tabs. */
function listOpenRoutes() {
  const [, ...routes] = navigationRef.getRootState().routes;
  return routes.map(({ name, params }) => [name, params]);
}

function openUrl(url) {
  const { calls } = Linking.addEventListener.mock;
  return act(async () => calls.forEach(([, listener]) => listener({ url })));
}

beforeEach(() => Linking.addEventListener.mockClear());
afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('the checkout’s return link opens its top-up', async () => {
  await renderApp();

  await openUrl(TOP_UP_URL);

  expect(listOpenRoutes()).toEqual([['TopUpResult', { topUpId: TOP_UP_ID }]]);
});

test('a link to the current screen opens no second one', async () => {
  await renderApp({ route: ['TopUpResult', { topUpId: TOP_UP_ID }] });

  await openUrl(TOP_UP_URL);

  expect(listOpenRoutes()).toHaveLength(1);
});

test('an unknown link opens nothing', async () => {
  await renderApp();

  await openUrl(`safardesk://unknown/${TOP_UP_ID}`);

  expect(listOpenRoutes()).toEqual([]);
});

test('a reminder opens its booking over another booking', async () => {
  const { device } = await renderApp({ route: ['BookingDetail', { bookingId: 'booking-1' }] });

  await act(async () => device.pressReminder('booking-2'));

  expect(listOpenRoutes()).toEqual([
    ['BookingDetail', { bookingId: 'booking-1' }],
    ['BookingDetail', { bookingId: 'booking-2' }],
  ]);
});

test('the link that launched the app does not open again in the next session', async () => {
  Linking.getInitialURL.mockResolvedValue(TOP_UP_URL);
  await renderApp();
  await waitFor(() => expect(listOpenRoutes()).toHaveLength(1));
  await act(async () => useSessionStore.getState().endSession());

  await act(async () => useSessionStore.getState().startSession('next-token'));

  await screen.findByRole('tab', { name: 'Home', includeHiddenElements: true });
  expect(listOpenRoutes()).toEqual([]);
});

import { screen, waitFor } from '@testing-library/react-native';

import { createBooking, createBookingReplies } from '../../../../dev/testing/bookings';
import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import { pressButton } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';

test('an agency without bookings is led to a flight search', async () => {
  await renderApp({ route: ['Bookings'], replies: createBookingReplies() });

  expect(await screen.findByText('No bookings yet — search a flight')).toBeOnTheScreen();
});

test('a failed request shows an error and not the empty state', async () => {
  await renderApp({ route: ['Bookings'], replies: { 'GET /bookings': NETWORK_FAILURE } });

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});

test('the status filter applies to the calendar’s dots', async () => {
  const { api } = await renderApp({
    route: ['Bookings'],
    replies: createBookingReplies(createBooking()),
  });

  await pressButton('Any status');
  await pressButton('Refunded', 'radio');

  await waitFor(() =>
    expect(api.listRequests('GET /bookings/calendar').at(-1).params.status).toBe('refunded'),
  );
});

import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createBooking,
  createBookingReplies,
  createChangeQuote,
} from '../../../../dev/testing/bookings';
import { createErrorReply, NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';

const QUOTE_ROUTE = 'POST /bookings/booking-1/change-quotes';
const CHANGE_ROUTE = 'POST /bookings/booking-1/changes';

async function openBooking(fields, replies) {
  const app = await renderApp({
    route: ['BookingDetail', { bookingId: 'booking-1' }],
    replies: {
      ...createBookingReplies(createBooking(fields)),
      [QUOTE_ROUTE]: createChangeQuote(),
      ...replies,
    },
  });
  await screen.findByText('K7XQ2M');
  return app;
}

async function openCancelQuote() {
  await pressButton('Cancel');
  await screen.findByText('Refund to your balance');
}

test('the PNR is copied', async () => {
  const { device } = await openBooking();

  await pressButton('Copy PNR');

  expect(device.state.clipboardText).toBe('K7XQ2M');
});

test('a change that the fare forbids is not offered', async () => {
  await openBooking({ terms: { allowedChanges: ['cancel'] } });

  expect(screen.queryByRole('button', { name: 'Reissue' })).toBeNull();
});

test('a cancellation whose answer was lost is repeated with the same quote', async () => {
  const { api } = await openBooking({}, { [CHANGE_ROUTE]: NETWORK_FAILURE });
  await openCancelQuote();
  await pressButton('Cancel booking');
  await screen.findByText(/We can’t reach Safardesk/);

  await pressButton('Cancel booking');

  await waitFor(() =>
    expect(api.listRequests(CHANGE_ROUTE).map(({ body }) => body.changeQuoteId)).toEqual([
      'quote-1',
      'quote-1',
    ]),
  );
});

test('an expired quote cannot be confirmed', async () => {
  await openBooking(
    {},
    { [QUOTE_ROUTE]: createChangeQuote({ expiresAt: '2020-01-01T00:00:00Z' }) },
  );

  await openCancelQuote();

  expect(screen.getByRole('button', { name: 'New quote' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});

test('a supplier that cannot quote leads to Get help', async () => {
  await openBooking({}, { [QUOTE_ROUTE]: createErrorReply(409, 'supplier_refused') });

  await pressButton('Cancel');

  const message = await screen.findByText('The supplier could not price this change.');
  const sheet = within(screen.getByLabelText('Cancel this booking?'));
  expect(message).toBeOnTheScreen();
  expect(sheet.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
});

test('offline, cancelling is disabled with the reason', async () => {
  const { device } = await openBooking();
  await act(async () => device.setOnline(false));

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Connect to continue.')).toBeOnTheScreen();
});

test('a modification beyond the balance offers a top-up of the shortfall', async () => {
  const quote = createChangeQuote({
    kind: 'modify',
    penaltyPaise: 50_000,
    chargePaise: 50_000,
    shortfallPaise: 30_000,
  });
  await openBooking({}, { [QUOTE_ROUTE]: quote });
  await pressButton('Modify');
  await typeText('First name', 'Rohann');

  await pressButton('See the cost');

  expect(await screen.findByRole('button', { name: 'Top up ₹300' })).toBeOnTheScreen();
});

test('a package item’s ticket has no selling price, which would be its net', async () => {
  await openBooking({ packageMarkupPaise: 100_000 });

  await pressButton('Print ticket');

  expect(screen.queryByRole('radio', { name: /Selling price/ })).toBeNull();
});

test('an airline without web check-in is called instead', async () => {
  await openBooking(
    { dayCount: 1 },
    { 'GET /airlines': { items: [{ code: '6E', phone: '+91 124 555 0100', checkInUrl: null }] } },
  );
  await pressButton('Web check-in');
  await screen.findByText('This airline has no web check-in.');

  await pressButton(/Call IndiGo/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+911245550100');
});

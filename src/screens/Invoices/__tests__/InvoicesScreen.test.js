import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  createBooking,
  createBookingReplies,
  createInvoice,
} from '../../../../dev/testing/bookings';
import { createErrorReply } from '../../../../dev/testing/createFakeApi';
import { pressButton } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';

const INVOICES_ROUTE = 'GET /bookings/booking-1/invoices';
const NO_INVOICES = { items: [], customerTotalPaise: 420_000, suggestedCreditPaise: 0 };

function openScreen(routeName, replies) {
  return renderApp({
    route: [routeName, { bookingId: 'booking-1' }],
    replies: {
      ...createBookingReplies(createBooking()),
      'GET /agency/branding': { name: 'Mehta Travels', gstin: '27AAPFU0939F1ZV' },
      [INVOICES_ROUTE]: NO_INVOICES,
      ...replies,
    },
  });
}

test('choosing a tax invoice warns that it shows the markup', async () => {
  await openScreen('NewInvoice');

  await pressButton(/GST tax invoice/, 'radio');

  expect(await screen.findByText(/A tax invoice lists it as a service fee/)).toBeOnTheScreen();
});

test('an agency without a GSTIN is offered no tax invoice', async () => {
  await openScreen('NewInvoice', {
    'GET /agency/branding': { name: 'Mehta Travels', gstin: null },
  });
  await screen.findByRole('radio', { name: /^Invoice/ });

  expect(screen.queryByRole('radio', { name: /GST tax invoice/ })).toBeNull();
});

test('a state that differs from the GSTIN’s is reported under its field', async () => {
  const fields = { customerStateCode: 'state_gstin_mismatch' };
  await openScreen('NewInvoice', {
    'POST /bookings/booking-1/invoices': createErrorReply(422, 'invalid_fields', { fields }),
  });

  await pressButton('Issue invoice');

  expect(
    await screen.findByText('Choose the state in which the GSTIN is registered.'),
  ).toBeOnTheScreen();
});

test('a credit note after a cancellation starts at the supplier’s refund', async () => {
  await openScreen('Invoices', {
    [INVOICES_ROUTE]: { ...NO_INVOICES, items: [createInvoice()], suggestedCreditPaise: 100_150 },
  });

  await pressButton(/Issue a credit note/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1001.50');
});

test('an issued invoice takes the form’s place, with no modal', async () => {
  await openScreen('NewInvoice', { 'POST /bookings/booking-1/invoices': createInvoice() });

  await pressButton('Issue invoice');

  expect(await screen.findByText('Invoice issued')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a statement at net price is marked as such in the list', async () => {
  const items = [createInvoice({ kind: 'statement', priceMode: 'net', creditablePaise: 0 })];

  await openScreen('Invoices', { [INVOICES_ROUTE]: { ...NO_INVOICES, items } });

  expect(await screen.findByText('Net price')).toBeOnTheScreen();
});

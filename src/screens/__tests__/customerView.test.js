import { act, screen } from '@testing-library/react-native';

import {
  createBooking,
  createBookingReplies,
  createChangeQuote,
  createInvoice,
} from '../../../dev/testing/bookings';
import { pressButton } from '../../../dev/testing/interactions';
import { createHeldGroup } from '../../../dev/testing/quotes';
import renderApp from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/RootNavigator';

const BOOKING_PARAMS = { bookingId: 'booking-1' };
const TOP_UP = {
  id: 'top-up-1',
  amountPaise: 315_000,
  method: 'upi',
  createdAt: '2027-01-11T04:10:00Z',
};

async function openInCustomerView(route, replies) {
  await renderApp({ replies: { ...createBookingReplies(createBooking()), ...replies } });
  await pressButton('Turn on customer view');
  await act(async () => navigationRef.navigate(...route));
}

function openBooking(fields) {
  return openInCustomerView(['BookingDetail', BOOKING_PARAMS], {
    ...createBookingReplies(createBooking(fields)),
    'POST /bookings/booking-1/change-quotes': createChangeQuote(),
  });
}

async function openCancelQuote() {
  await openBooking();
  await pressButton('Cancel');
  await screen.findByText(/once you see the amounts/);
}

function openPayment() {
  return openInCustomerView(['Payment', { groupId: 'group-1' }], {
    'GET /booking-groups/group-1': createHeldGroup({ customerTotalPaise: 420_000 }),
  });
}

async function openInvoice(fields) {
  await openInCustomerView(['Invoices', BOOKING_PARAMS], {
    'GET /bookings/booking-1/invoices': { items: [createInvoice(fields)] },
  });
  await pressButton(/00001 · /);
}

/** Every amount on the screen that is not masked. */
function listAmounts() {
  return screen.queryAllByText(/₹\d/).map(text => [text.props.children].flat().join(''));
}

test('a booking and its cancellation quote show only the customer’s total', async () => {
  await openCancelQuote();

  expect(listAmounts()).toEqual(['₹4,200']);
});

test('a cancellation cannot be confirmed while its amounts are hidden', async () => {
  await openCancelQuote();

  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

test('the cancellation quote offers to show its amounts', async () => {
  await openCancelQuote();

  await pressButton('Turn off and show');

  expect(screen.getByText('₹1,001')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
});

test('the rules say that there is a penalty, and not how much', async () => {
  const cancellationPolicy = [{ startsAt: '2020-01-01T00:00:00Z', penaltyPaise: 200_000 }];
  await openBooking({ terms: { cancellationPolicy, allowedChanges: [], rules: [] } });

  await pressButton('Fare rules');

  expect(screen.getByText('With a charge')).toBeOnTheScreen();
  expect(listAmounts()).toEqual(['₹4,200']);
});

test('a booking that failed on a price rise does not mention the net', async () => {
  await openBooking({
    status: 'failed',
    failureCode: 'fare_changed',
    changedNetPaise: 450_000,
    events: [{ status: 'pending_payment', actor: 'user', createdAt: '2027-01-04T05:00:00Z' }],
  });

  expect(
    await screen.findByText(
      'The price went up before this could be booked. The full amount is back in your balance.',
    ),
  ).toBeOnTheScreen();
});

test('Payment shows the customer’s total and no way to pay', async () => {
  await openPayment();
  await screen.findByText('Total');

  expect(listAmounts()).toEqual(['₹4,200']);
  expect(screen.queryByRole('button', { name: /^Swipe to pay/ })).toBeNull();
});

test('Payment offers to show its amount', async () => {
  await openPayment();

  await pressButton('Show amount and pay');

  expect(screen.getByRole('button', { name: 'Swipe to pay ₹4,000' })).toBeOnTheScreen();
});

test('a failed top-up is tried again without its amount', async () => {
  await openInCustomerView(['TopUpResult', { topUpId: 'top-up-1' }], {
    'GET /top-ups/top-up-1': { ...TOP_UP, state: 'failed' },
  });

  await pressButton('Try again');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('a pending top-up does not open the payment page, which shows its amount', async () => {
  await openInCustomerView(['TopUpResult', { topUpId: 'top-up-1' }], {
    'GET /top-ups/top-up-1': { ...TOP_UP, state: 'pending' },
  });
  await screen.findByText('Waiting for the bank');

  expect(screen.queryByRole('button', { name: 'Open the payment page' })).toBeNull();
});

test.each([
  ['a net statement', { kind: 'statement', priceMode: 'net' }],
  ['a tax invoice', { kind: 'tax_invoice', tax: { heads: [] } }],
])('%s does not open', async (_, fields) => {
  await openInvoice(fields);

  expect(screen.queryByRole('button', { name: 'Open PDF' })).toBeNull();
});

test('an invoice at the selling price opens', async () => {
  await openInvoice();

  expect(screen.getByRole('button', { name: 'Open PDF' })).toBeOnTheScreen();
});

test('a support request, which can name an amount, is hidden', async () => {
  const request = { id: 'request-1', reason: 'waiver', message: 'We paid ₹4,000' };
  await openInCustomerView(['Help', BOOKING_PARAMS], {
    'GET /bookings/booking-1/support-requests': { phone: '+91 22 5550 0100', items: [request] },
  });
  await screen.findByText(/^Call/);

  expect(listAmounts()).toEqual([]);
});

test('a rejected deposit claim hides its reason, which can name an amount', async () => {
  const claim = {
    ...TOP_UP,
    method: 'neft',
    state: 'rejected',
    bankReference: 'HDFCN1',
    rejectionReason: 'We received ₹3,000',
  };
  await openInCustomerView(['DepositClaims'], {
    'GET /deposit-claims': { items: [claim], nextCursor: null },
  });
  await screen.findByText('HDFCN1');

  expect(listAmounts()).toEqual([]);
});

test('a deletion does not say that the agency owes credit', async () => {
  await openInCustomerView(['Deletion'], {
    'GET /me/deletion': { scope: 'agency', requestedAt: null, blockers: ['negative_balance'] },
  });
  await screen.findByText('What we delete');

  expect(screen.queryByText('Credit to repay')).toBeNull();
});

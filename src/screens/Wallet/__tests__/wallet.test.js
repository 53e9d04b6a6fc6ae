import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorReply } from '../../../../dev/testing/createFakeApi';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';

const TOP_UP = {
  id: 'top-up-1',
  state: 'pending',
  amountPaise: 102_410,
  method: 'upi',
  checkoutUrl: 'https://gateway.example/pay',
  createdAt: '2027-01-11T04:10:00Z',
};
const COMMISSION = {
  id: 'entry-1',
  type: 'commission',
  state: 'settled',
  amountPaise: 12_000,
  balanceAfterPaise: 512_000,
  description: 'Delhi to Mumbai',
  createdAt: '2027-01-11T04:10:00Z',
};

function openWallet(ledgerReply) {
  return renderApp({
    route: ['Tabs', { screen: 'Wallet' }],
    replies: { 'GET /ledger-entries': ledgerReply },
  });
}

async function submitTopUp(amount, reply = TOP_UP) {
  const app = await renderApp({
    route: ['TopUp'],
    replies: { 'POST /top-ups': reply, 'GET /top-ups/top-up-1': TOP_UP },
  });
  await typeText('Amount', amount);
  await pressButton(/^Pay( ₹|$)/);
  return app;
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue());

test('an empty ledger points to the top-up', async () => {
  await openWallet({ items: [], nextCursor: null });

  expect(await screen.findByRole('button', { name: 'Make your first top-up' })).toBeOnTheScreen();
});

test('a ledger that failed to load is not shown as empty', async () => {
  await openWallet(createErrorReply(429, 'too_many_requests'));

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});

test('customer view hides the ledger', async () => {
  await openWallet({ items: [COMMISSION], nextCursor: null });
  await screen.findByText('+ ₹120');

  await pressButton('Turn on customer view');

  expect(screen.queryByText(/₹\d|Commission|Delhi/)).toBeNull();
});

test('a top-up sends paise and opens the checkout page', async () => {
  const { api } = await submitTopUp('1024.10');

  await screen.findByText('Waiting for the bank');
  expect(api.listRequests('POST /top-ups')[0].body).toEqual({
    amountPaise: 102_410,
    method: 'upi',
  });
  expect(Linking.openURL).toHaveBeenCalledWith('https://gateway.example/pay');
});

test.each([
  ['0', 'Enter more than ₹0.'],
  ['ten', 'Enter an amount in rupees, like 5,000 or 1024.10.'],
  ['2,00,00,000', 'Enter at most ₹1,00,00,000.'],
])('a top-up of %s is refused under its field', async (amount, message) => {
  await submitTopUp(amount);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an abandoned top-up offers another try', async () => {
  await renderApp({
    route: ['TopUpResult', { topUpId: 'top-up-1' }],
    replies: { 'GET /top-ups/top-up-1': { ...TOP_UP, state: 'abandoned' } },
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('an empty ledger has no types to filter by', async () => {
  await openWallet({ items: [], nextCursor: null });
  await screen.findByText('No transactions yet');

  expect(screen.queryByRole('radio', { name: 'Refunds' })).toBeNull();
});

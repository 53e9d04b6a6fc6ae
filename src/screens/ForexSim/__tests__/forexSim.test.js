import { screen } from '@testing-library/react-native';
import * as v from 'valibot';

import { createErrorReply } from '../../../../dev/testing/createFakeApi';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';
import { REQUEST_SCHEMA } from '../requestForm';

const VALUES = {
  kind: 'forex',
  country: 'AE',
  travelDate: '2099-03-10',
  currency: 'AED',
  amount: '2,500.50',
  simPlan: '3gb_7_days',
  recipientName: 'Rohan Iyer',
  recipientMobile: '98765 43210',
  address: '12 Hill Road',
  pinCode: '400 050',
};

async function openRequest(status, replies) {
  const request = {
    ...VALUES,
    id: 'request-1',
    reference: 'FS-1',
    amount: '2500.00',
    status,
    note: null,
    createdAt: '2027-01-11T05:00:00Z',
  };
  await renderApp({
    route: ['ForexSim'],
    replies: { 'GET /forex-sim-requests': { items: [request], nextCursor: null }, ...replies },
  });
  await pressButton(/AED 2,500/);
}

test('a typed amount and PIN code are normalised', () => {
  expect(v.parse(REQUEST_SCHEMA, VALUES)).toMatchObject({ amount: '2500.50', pinCode: '400050' });
});

test('a SIM request omits an amount that was typed earlier', () => {
  expect(v.parse(REQUEST_SCHEMA, { ...VALUES, kind: 'sim' })).not.toHaveProperty('amount');
});

test('a five-digit PIN code is refused under its field', async () => {
  await renderApp({ route: ['NewForexSim'] });
  await typeText('PIN code', '40005');

  await pressButton('Send request');

  expect(await screen.findByText('Enter the 6-digit PIN code.')).toBeOnTheScreen();
});

test('leaving a started request asks first', async () => {
  await renderApp({ route: ['NewForexSim'] });
  await typeText('Address', '12 Hill Road');

  await pressButton('Back');

  expect(await screen.findByText('Discard this request?')).toBeOnTheScreen();
});

test('a dispatched request offers no cancellation', async () => {
  await openRequest('dispatched');

  await screen.findByText('FS-1');
  expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
});

test('a cancellation that comes after dispatch says so', async () => {
  await openRequest('requested', {
    'POST /forex-sim-requests/request-1/cancel': createErrorReply(409, 'invalid_transition'),
  });

  await pressButton('Cancel request');
  await pressButton('Yes, cancel');

  expect(await screen.findByText(/has been dispatched/)).toBeOnTheScreen();
});

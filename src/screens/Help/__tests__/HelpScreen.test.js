import { screen } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';

const PATH = '/bookings/booking-1/support-requests';

function openHelp(items) {
  return renderApp({
    route: ['Help', { bookingId: 'booking-1' }],
    replies: {
      [`GET ${PATH}`]: { phone: '+91 22 5550 0100', items },
      [`POST ${PATH}`]: NETWORK_FAILURE,
    },
  });
}

test('an answered request shows its reply', async () => {
  await openHelp([
    {
      id: 'request-1',
      createdAt: '2027-01-11T05:00:00Z',
      reason: 'waiver',
      message: 'Unwell',
      reply: 'Waived in full.',
    },
  ]);

  expect(await screen.findByText(/Waived in full/)).toBeOnTheScreen();
});

test('a request that fails to send keeps its text', async () => {
  await openHelp([]);
  await pressButton('No-show refund', 'radio');
  await typeText('Details', 'Missed the flight');

  await pressButton('Send request');

  await screen.findByText(/We can’t reach Safardesk/);
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Missed the flight');
});

test('going back with typed text asks first', async () => {
  await openHelp([]);
  await typeText('Details', 'Missed the flight');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Missed the flight');
});

test('discarding typed text closes the screen', async () => {
  await openHelp([]);
  await typeText('Details', 'Missed the flight');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Details')).not.toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createBooking } from '../../../../dev/testing/bookings';
import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import renderApp, { ACCOUNT } from '../../../../dev/testing/renderApp';

test('shows the balance', async () => {
  await renderApp({
    replies: { 'GET /wallet': { balancePaise: 14_825_050, creditLimitPaise: 0 } },
  });

  expect(await screen.findByText('₹1,48,250.50')).toBeOnTheScreen();
});

test('customer view hides the balance', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on customer view' }));

  expect(screen.queryByText('₹10,000')).toBeNull();
});

test('a balance that failed to load offers a retry instead of an amount', async () => {
  await renderApp({ replies: { 'GET /wallet': NETWORK_FAILURE } });

  expect(await screen.findByRole('button', { name: 'Not loaded. Retry' })).toBeOnTheScreen();
});

test.each([
  ['not_submitted', /Upload your PAN/],
  ['in_review', /KYC in review/],
  ['rejected', /KYC not approved/],
])('an owner whose KYC is %s reads %s', async (kycReviewState, expectedText) => {
  const agency = { ...ACCOUNT.agency, kycStatus: 'pending_kyc', kycReviewState };
  await renderApp({ replies: { 'GET /me': { ...ACCOUNT, agency } } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an upcoming trip says that its check-in is open', async () => {
  await renderApp({
    replies: {
      'GET /home': { upcomingBookings: [createBooking()], heldBookings: [], earnedPaise: 0 },
      'GET /booking-alerts': { items: [{ kind: 'check_in_open', bookingId: 'booking-1' }] },
    },
  });

  expect(await screen.findByText('Check-in open')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  createBooking,
  createBookingReplies,
  createChangeQuote,
} from '../../../../dev/testing/bookings';
import { pressButton } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';
import { navigationRef } from '../../../navigation/RootNavigator';

const QUOTE = createChangeQuote({
  kind: 'reissue',
  fareDifferencePaise: 100_000,
  penaltyPaise: 300_000,
  chargePaise: 400_000,
});

/** Opens Reissue as the results screen returns to it. */
async function openReview() {
  const booking = createBooking();
  await renderApp({
    route: ['BookingDetail', { bookingId: booking.id }],
    replies: {
      ...createBookingReplies(booking),
      'POST /bookings/booking-1/change-quotes': QUOTE,
    },
  });
  await pressButton('Reissue');
  const selection = { key: 0, offers: [{ id: 'offer-1', details: booking.details }] };
  await act(async () => navigationRef.setParams({ selection }));
  await screen.findByText('Fare difference');
}

test('the cost of a reissue is shown with no modal', async () => {
  await openReview();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('Change returns to the choice of a date', async () => {
  await openReview();

  await pressButton('Change');

  expect(screen.getByRole('button', { name: /^Show flights on/ })).toBeOnTheScreen();
});

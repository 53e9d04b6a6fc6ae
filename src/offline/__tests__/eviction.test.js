import { createBooking } from '../../../dev/testing/bookings';
import { getBookingQuery } from '../../api/bookings';
import { createQueryClient } from '../../api/queryClient';
import { evictBookings } from '../../api/storedBookings';

/** The first of `bookings` is the least recently read. */
function createCache(bookings) {
  const queryClient = createQueryClient();
  bookings.forEach((booking, index) =>
    queryClient.setQueryData(getBookingQuery(booking.id).queryKey, booking, {
      updatedAt: index + 1,
    }),
  );
  return queryClient;
}

const createPastBookings = count =>
  Array.from({ length: count }, (_, index) =>
    createBooking({ id: `past-${index}`, dayCount: -30 }),
  );

test('500 bookings are all kept', () => {
  expect(evictBookings(createCache(createPastBookings(500)))).toEqual([]);
});

test('beyond 500, the least recently read are dropped', () => {
  expect(evictBookings(createCache(createPastBookings(502)))).toEqual(['past-0', 'past-1']);
});

test('an upcoming trip outlasts past ones that were read after it', () => {
  const bookings = [createBooking({ id: 'upcoming' }), ...createPastBookings(500)];

  expect(evictBookings(createCache(bookings))).toEqual(['past-0']);
});

// The bookings that open offline: those that were opened, and the nearest upcoming ones.
import { isUpcoming } from '../utils/bookings';
import { getBookingQuery } from './bookings';
import { sendRequest } from './client';
import { BOOKING_KEY } from './queryClient';

const MAX_STORED_COUNT = 500;
// The rest of the room is for recently opened bookings.
const MAX_UPCOMING_COUNT = 300;
const MAX_RECHECK_COUNT = 20;
const SYNC_INTERVAL_MS = 10 * 60 * 1000;

const compareStartTimes = (first, second) =>
  Date.parse(first.startsAt) - Date.parse(second.startsAt);

/** @returns {import('./bookings').Booking[]} */
export function listStoredBookings(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: BOOKING_KEY })
    .map(([, booking]) => booking)
    .filter(Boolean);
}

/** Soonest first. */
export function listStoredUpcomingBookings(queryClient) {
  return listStoredBookings(queryClient).filter(isUpcoming).sort(compareStartTimes);
}

/** Reads a booking again, although no screen shows it. */
export async function refreshBooking(queryClient, bookingId) {
  const query = getBookingQuery(bookingId);
  // A request in flight may have read the booking before it changed.
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  await queryClient.prefetchQuery({ ...query, staleTime: 0 });
}

async function syncUpcomingBookings({ client, signal }) {
  const startedAt = Date.now();
  const { items } = await sendRequest({ url: '/bookings/upcoming', signal });
  for (const booking of items) {
    const { queryKey } = getBookingQuery(booking.id);
    const state = client.getQueryState(queryKey);
    const isNewer = state?.dataUpdatedAt > startedAt;
    if (!isNewer && JSON.stringify(state?.data) !== JSON.stringify(booking)) {
      client.setQueryData(queryKey, booking);
    }
  }
  // A stored trip that the server no longer lists may have been cancelled while the app was closed.
  const listedIds = new Set(items.map(booking => booking.id));
  listStoredUpcomingBookings(client)
    .filter(booking => !listedIds.has(booking.id))
    .slice(0, MAX_RECHECK_COUNT)
    .forEach(booking => refreshBooking(client, booking.id));
  return items.length;
}

// Its key is outside `bookings`, since one booking's update must not download them all again.
export const UPCOMING_SYNC_QUERY = {
  queryKey: ['upcomingBookings'],
  queryFn: syncUpcomingBookings,
  staleTime: SYNC_INTERVAL_MS,
  refetchOnReconnect: 'always',
};

/** Drops the bookings beyond the cap, least recently read first, and returns their ids. */
export function evictBookings(queryClient) {
  const cache = queryClient.getQueryCache();
  const queries = cache.findAll({ queryKey: BOOKING_KEY }).filter(query => query.state.data);
  const keptIds = new Set(
    listStoredUpcomingBookings(queryClient)
      .slice(0, MAX_UPCOMING_COUNT)
      .map(booking => booking.id),
  );
  const evictedQueries = queries
    .filter(query => !keptIds.has(query.state.data.id) && query.getObserversCount() === 0)
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .slice(0, Math.max(0, queries.length - MAX_STORED_COUNT));
  evictedQueries.forEach(query => cache.remove(query));
  return evictedQueries.map(query => query.state.data.id);
}

import { useQuery } from '@tanstack/react-query';

import { isUnfinished, POLL_INTERVAL_MS } from './bookingGroups';
import { sendRequest } from './client';
import { STORED_QUERY } from './queryClient';

/** @typedef {import('./schema').components['schemas']['BookingResponse']} Booking */

/** @returns {import('@tanstack/react-query').UseQueryResult<Booking>} */
export function useBooking(bookingId) {
  return useQuery({
    queryKey: ['bookings', 'detail', bookingId],
    queryFn: () => sendRequest({ url: `/bookings/${bookingId}` }),
    refetchInterval: ({ state }) =>
      Boolean(state.data && isUnfinished(state.data)) && POLL_INTERVAL_MS,
    ...STORED_QUERY,
  });
}

import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import { STORED_QUERY } from './queryClient';

const AIRLINES_STALE_TIME_MS = 60 * 60 * 1000;

export const AIRLINES_QUERY = {
  queryKey: ['airlines'],
  queryFn: () => sendRequest({ url: '/airlines' }),
  staleTime: AIRLINES_STALE_TIME_MS,
  ...STORED_QUERY,
};

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['AirlineList']>} */
export function useAirlines() {
  return useQuery(AIRLINES_QUERY);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['LowestFareList']>} */
export function useLowestFares({ criteria, legIndex, isEnabled }) {
  return useQuery({
    queryKey: ['lowestFares', criteria, legIndex],
    queryFn: () =>
      sendRequest({ method: 'POST', url: '/flights/lowest-fares', data: { criteria, legIndex } }),
    enabled: isEnabled,
    staleTime: 0,
  });
}

/** @returns {Promise<import('./schema').components['schemas']['CheckInResponse']>} */
export function requestCheckIn({ bookingId, partIndex }) {
  return sendRequest({
    method: 'POST',
    url: `/bookings/${bookingId}/check-in`,
    data: { partIndex },
  });
}

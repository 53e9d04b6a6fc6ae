import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['DestinationList']>} */
export function useHotelDestinations({ query, isCityOnly }) {
  return useQuery({
    queryKey: ['hotelDestinations', query, isCityOnly],
    queryFn: ({ signal }) =>
      sendRequest({ url: '/hotels/destinations', params: { query, isCityOnly }, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

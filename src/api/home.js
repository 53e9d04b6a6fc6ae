import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import { STORED_QUERY } from './queryClient';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['HomeResponse']>} */
export function useHome() {
  return useQuery({
    queryKey: ['bookings', 'home'],
    queryFn: () => sendRequest({ url: '/home' }),
    ...STORED_QUERY,
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import useIdempotentMutation from './useIdempotentMutation';

const getKey = bookingId => ['bookings', 'support', bookingId];
const getUrl = bookingId => `/bookings/${bookingId}/support-requests`;

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['SupportRequestList']>} */
export function useSupportRequests(bookingId) {
  return useQuery({
    queryKey: getKey(bookingId),
    queryFn: () => sendRequest({ url: getUrl(bookingId) }),
  });
}

/** Takes a NewSupportRequest. */
export function useCreateSupportRequest(bookingId) {
  const queryClient = useQueryClient();
  return useIdempotentMutation(data => ({ url: getUrl(bookingId), data }), {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getKey(bookingId) }),
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasOpenChange } from '../utils/bookings';
import { isUnfinished, POLL_INTERVAL_MS } from './bookingGroups';
import { sendRequest } from './client';

const isChanging = booking => isUnfinished(booking) || hasOpenChange(booking);

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['PackageResponse']>} */
export function usePackage(packageId) {
  return useQuery({
    queryKey: ['bookings', 'package', packageId],
    queryFn: () => sendRequest({ url: `/packages/${packageId}` }),
    refetchInterval: ({ state }) => state.data?.bookings.some(isChanging) && POLL_INTERVAL_MS,
  });
}

/**
 * The amounts change only on `refetch`.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['CancellationQuoteResponse']>}
 */
export function usePackageCancellationQuote(packageId) {
  return useQuery({
    queryKey: ['packageCancellationQuote', packageId],
    queryFn: ({ signal }) =>
      sendRequest({ method: 'POST', url: `/packages/${packageId}/cancellation-quotes`, signal }),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

/** Takes quoted items. The server applies each quote once, so repeating the call is safe. */
export function useCancelPackage(packageId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: items =>
      sendRequest({
        method: 'POST',
        url: `/packages/${packageId}/cancellations`,
        data: {
          items: items.map(({ bookingId, quote }) => ({ bookingId, changeQuoteId: quote.id })),
        },
      }),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['wallet'] });
      return queryClient.invalidateQueries({ queryKey: ['bookings'] });
    },
  });
}

import { useQuery } from '@tanstack/react-query';

import { useBookingMutation } from './bookings';
import { sendRequest } from './client';

/**
 * Prices `request`, a ChangeQuoteRequest, unless it is null. The amounts change only on `refetch`.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['ChangeQuoteResponse']>}
 */
export function useChangeQuote(bookingId, request) {
  return useQuery({
    queryKey: ['changeQuote', bookingId, request],
    queryFn: ({ signal }) =>
      sendRequest({
        method: 'POST',
        url: `/bookings/${bookingId}/change-quotes`,
        data: request,
        signal,
      }),
    enabled: request !== null,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

/** Takes the quote's id. The server applies a quote once, so repeating the call is safe. */
export function useSubmitChange(bookingId) {
  return useBookingMutation(changeQuoteId => ({
    method: 'POST',
    url: `/bookings/${bookingId}/changes`,
    data: { changeQuoteId },
  }));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['AddOnCatalog']>} */
export function useAddOnCatalog(bookingId) {
  return useQuery({
    queryKey: ['addOnCatalog', bookingId],
    queryFn: () => sendRequest({ url: `/bookings/${bookingId}/add-ons` }),
    staleTime: Infinity,
  });
}

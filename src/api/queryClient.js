import { QueryClient } from '@tanstack/react-query';

/** Spread into the options of a query that must open offline. It may hold no passport number. */
export const STORED_QUERY = { meta: { isStored: true }, gcTime: Infinity };

/** Spread into the options of an infinite query whose pages are `{items, nextCursor}`. */
export const PAGED_QUERY = { initialPageParam: null, getNextPageParam: page => page.nextCursor };

/** The prefix of each whole booking's key. These are stored, however they were fetched. */
export const BOOKING_KEY = ['bookings', 'detail'];

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5_000,
        // A timeout is not retried, since the user has already waited for it.
        retry: (failureCount, error) =>
          failureCount < 1 && error.isOutcomeUnknown === true && error.code !== 'timeout',
      },
      // The default would replay a payment made offline once the network returns.
      mutations: { networkMode: 'always', retry: false },
    },
  });
  queryClient.setQueryDefaults(BOOKING_KEY, STORED_QUERY);
  return queryClient;
}

import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { PAGED_QUERY } from './queryClient';
import useIdempotentMutation from './useIdempotentMutation';
import useRefreshingMutation from './useRefreshingMutation';

const QUERY_KEY = ['forexSim'];
const REQUESTS_URL = '/forex-sim-requests';

/** Pages of ForexSimResponse. */
export function useForexSimRequests() {
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) => sendRequest({ url: REQUESTS_URL, params: { cursor: pageParam } }),
    ...PAGED_QUERY,
  });
}

/** Takes a NewForexSimRequest. */
export function useCreateForexSimRequest() {
  const queryClient = useQueryClient();
  return useIdempotentMutation(data => ({ url: REQUESTS_URL, data }), {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

/** Takes a request's id. */
export function useCancelForexSimRequest() {
  return useRefreshingMutation(QUERY_KEY, requestId => ({
    method: 'POST',
    url: `${REQUESTS_URL}/${requestId}/cancel`,
  }));
}

import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { POLL_INTERVAL_MS } from './bookingGroups';
import { sendRequest } from './client';
import { PAGED_QUERY } from './queryClient';
import useIdempotentMutation from './useIdempotentMutation';

export const MAX_TOP_UP_PAISE = 1_000_000_000;

function usePagedItems(url, params) {
  return useInfiniteQuery({
    queryKey: ['wallet', url, params],
    queryFn: ({ pageParam }) => sendRequest({ url, params: { ...params, cursor: pageParam } }),
    ...PAGED_QUERY,
  });
}

function useWalletMutation(url) {
  const queryClient = useQueryClient();
  return useIdempotentMutation(data => ({ url, data }), {
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['wallet'] });
    },
  });
}

/** Pages of LedgerEntryResponse. `filters` is `{type?, state?, fromDate?, toDate?}`. */
export function useLedgerEntries(filters) {
  return usePagedItems('/ledger-entries', filters);
}

/** Takes a TopUpRequest. Open the result's `checkoutUrl` to pay it. */
export function useCreateTopUp() {
  return useWalletMutation('/top-ups');
}

/**
 * Polls while the top-up is pending, in case the socket is down.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['TopUpResponse']>}
 */
export function useTopUp(topUpId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['wallet', 'topUp', topUpId],
    queryFn: () => sendRequest({ url: `/top-ups/${topUpId}` }),
    enabled: Boolean(topUpId),
    refetchInterval: ({ state }) => (state.data?.state === 'pending' ? POLL_INTERVAL_MS : false),
  });
  const state = query.data?.state;

  useEffect(() => {
    if (state && state !== 'pending') {
      queryClient.invalidateQueries({ queryKey: ['wallet'] });
    }
  }, [state, queryClient]);

  return query;
}

/** The platform's account, into which agencies deposit. */
export function useBankAccount() {
  return useQuery({
    queryKey: ['bankAccount'],
    queryFn: () => sendRequest({ url: '/bank-account' }),
  });
}

export function useDepositClaims() {
  return usePagedItems('/deposit-claims');
}

export function useCreateDepositClaim() {
  return useWalletMutation('/deposit-claims');
}

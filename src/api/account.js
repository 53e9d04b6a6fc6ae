import { useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { STORED_QUERY } from './queryClient';

/** The signed-in `user` and their `agency`. */
export function useAccount() {
  return useQuery({
    queryKey: ['account', 'me'],
    queryFn: () => sendRequest({ url: '/me' }),
    ...STORED_QUERY,
  });
}

export const BRANDING_QUERY = {
  queryKey: ['account', 'branding'],
  queryFn: () => sendRequest({ url: '/agency/branding' }),
  ...STORED_QUERY,
};

/** What documents print about the agency. */
export function useBranding() {
  return useQuery(BRANDING_QUERY);
}

/** Returns a function that resolves to the stored branding, and fetches it only if none is stored. */
export function useLoadBranding() {
  const queryClient = useQueryClient();
  return () => queryClient.ensureQueryData({ ...BRANDING_QUERY, networkMode: 'always' });
}

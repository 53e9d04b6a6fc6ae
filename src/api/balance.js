import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import { STORED_QUERY } from './queryClient';

/** `{balancePaise, creditLimitPaise}` */
export function useBalance() {
  return useQuery({
    queryKey: ['wallet', 'balance'],
    queryFn: () => sendRequest({ url: '/wallet' }),
    ...STORED_QUERY,
  });
}

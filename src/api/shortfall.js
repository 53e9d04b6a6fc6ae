import { useQuery } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from './bookingGroups';
import { sendRequest } from './client';
import useIdempotentMutation from './useIdempotentMutation';

/** Starts a top-up that names its booking group, which the server pays once the top-up settles. */
export function useShortfallTopUp() {
  const creation = useIdempotentMutation(({ group, amountPaise, method }) => ({
    url: '/top-ups',
    data: {
      amountPaise,
      method,
      bookingGroupId: group.id,
      expectedPayablePaise: group.payablePaise,
    },
  }));
  const topUpId = creation.data?.id;
  const { data: topUp = creation.data } = useQuery({
    queryKey: ['wallet', 'shortfall', topUpId],
    queryFn: () => sendRequest({ url: `/top-ups/${topUpId}` }),
    enabled: Boolean(topUpId),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return { creation, topUp };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import useIdempotentMutation from './useIdempotentMutation';

/** @typedef {import('./schema').components['schemas']['BookingGroupResponse']} BookingGroup */

// Covers for a socket that is down.
export const POLL_INTERVAL_MS = 2_000;

const getGroupKey = groupId => ['bookings', 'group', groupId];

export function isUnfinished({ status }) {
  return status === 'held' || status === 'pending_payment';
}

function useGroupUpdater() {
  const queryClient = useQueryClient();
  return group => {
    queryClient.invalidateQueries({ queryKey: ['bookings'] });
    queryClient.invalidateQueries({ queryKey: ['wallet'] });
    queryClient.setQueryData(getGroupKey(group.id), group);
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<BookingGroup>} */
export function useBookingGroup(groupId) {
  return useQuery({
    queryKey: getGroupKey(groupId),
    queryFn: () => sendRequest({ url: `/booking-groups/${groupId}` }),
    refetchInterval: ({ state }) => state.data?.bookings.some(isUnfinished) && POLL_INTERVAL_MS,
  });
}

/** Takes a HoldRequest. `url` is that of a package's hold, which also answers with its group. */
export function useHold(url = '/booking-groups') {
  return useIdempotentMutation(data => ({ url, data }), { onSuccess: useGroupUpdater() });
}

/** Takes the group. If the outcome is unknown, the group is read again and pay is not repeated. */
export function usePay() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: group =>
      sendRequest({
        method: 'POST',
        url: `/booking-groups/${group.id}/pay`,
        data: { expectedPayablePaise: group.payablePaise },
      }),
    onSuccess: useGroupUpdater(),
    onError(_error, group) {
      queryClient.invalidateQueries({ queryKey: ['wallet'] });
      queryClient.invalidateQueries({ queryKey: getGroupKey(group.id) });
    },
  });
}

/** Takes the group's id. */
export function useReleaseHold() {
  return useMutation({
    mutationFn: groupId =>
      sendRequest({ method: 'POST', url: `/booking-groups/${groupId}/release` }),
    onSuccess: useGroupUpdater(),
  });
}

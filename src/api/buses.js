import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { sendRequest } from './client';
import { useSocketStore } from './socket';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8_000;

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['BusCityList']>} */
export function useBusCities({ query, originId }) {
  return useQuery({
    queryKey: ['busCities', query, originId],
    queryFn: ({ signal }) =>
      sendRequest({ url: '/buses/cities', params: { query, originId }, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useBusOperator(operatorId) {
  return useQuery({
    queryKey: ['busOperator', operatorId],
    queryFn: () => sendRequest({ url: `/buses/operators/${encodeURIComponent(operatorId)}` }),
    staleTime: Infinity,
  });
}

/** Follows a booked bus. `position` is `{tripId, lat, lng, at}`, or null while none is known. */
export function useBusPosition({ bookingId, tripId }) {
  const socket = useSocketStore(state => state.socket);
  const [position, setPosition] = useState(null);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (!socket) {
      return undefined;
    }
    function receivePosition(newPosition) {
      if (newPosition?.tripId === tripId) {
        setPosition(newPosition);
      }
    }
    function subscribe() {
      socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emit('bus:subscribe', { bookingId }, (_error, reply) => {
          receivePosition(reply?.position);
          setIsLoading(false);
        });
    }

    subscribe();
    // A reconnected socket is a new one to the server, with no subscriptions.
    socket.on('connect', subscribe);
    socket.on('bus:position', receivePosition);
    return () => {
      socket.off('connect', subscribe);
      socket.off('bus:position', receivePosition);
      socket.emit('bus:unsubscribe', { bookingId });
    };
  }, [socket, bookingId, tripId]);

  return { position, isLoading };
}

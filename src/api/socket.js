import { io } from 'socket.io-client';
import { create } from 'zustand';

/** The first element of the query keys that each event makes stale. */
const ROOT_KEYS_BY_EVENT = {
  'agency:updated': 'account',
  'booking:updated': 'bookings',
  'forex_sim:updated': 'forexSim',
  'wallet:updated': 'wallet',
};

/** Holds the signed-in session's socket, or null. */
export const useSocketStore = create(() => ({ socket: null }));

/**
 * Opens the socket, which reconnects with backoff, and refreshes what its events name.
 * @returns {() => void} Closes the socket.
 */
export function connectSocket({ apiUrl, token, queryClient }) {
  // Long polling fails when consecutive requests reach different server processes.
  const socket = io(new URL(apiUrl).origin, { transports: ['websocket'], auth: { token } });
  const refreshQueries = rootKey => queryClient.invalidateQueries({ queryKey: [rootKey] });

  for (const [event, rootKey] of Object.entries(ROOT_KEYS_BY_EVENT)) {
    socket.on(event, () => refreshQueries(rootKey));
  }
  // The server closes the socket of a revoked session. The refresh then gets the 401 that signs out.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      refreshQueries('account');
      socket.connect();
    }
  });
  // Events sent while the socket was down are lost.
  socket.io.on('reconnect', () => Object.values(ROOT_KEYS_BY_EVENT).forEach(refreshQueries));
  useSocketStore.setState({ socket });

  return () => {
    useSocketStore.setState({ socket: null });
    socket.close();
  };
}

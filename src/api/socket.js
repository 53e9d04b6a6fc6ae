import { io } from 'socket.io-client';
import { create } from 'zustand';

/** Holds the signed-in session's socket, or null. */
export const useSocketStore = create(() => ({ socket: null }));

/**
 * Opens the socket, which reconnects with backoff, and refreshes what its events name.
 * Queries about bookings have keys that start with `bookings`; those about money, `wallet`.
 * @returns {() => void} Closes the socket.
 */
export function connectSocket({ apiUrl, token, queryClient }) {
  // Long polling fails when consecutive requests reach different server processes.
  const socket = io(new URL(apiUrl).origin, { transports: ['websocket'], auth: { token } });
  const refreshQueries = rootKey => queryClient.invalidateQueries({ queryKey: [rootKey] });

  socket.on('booking:updated', () => refreshQueries('bookings'));
  socket.on('wallet:updated', () => refreshQueries('wallet'));
  socket.on('forex_sim:updated', () => refreshQueries('forexSim'));
  socket.on('agency:updated', () => refreshQueries('account'));
  // The server closes the socket of a revoked session. The refresh then gets the 401 that signs out.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      refreshQueries('account');
      socket.connect();
    }
  });
  // Events sent while the socket was down are lost.
  socket.io.on('reconnect', () =>
    ['bookings', 'wallet', 'account', 'forexSim'].forEach(refreshQueries),
  );
  useSocketStore.setState({ socket });

  return () => {
    useSocketStore.setState({ socket: null });
    socket.close();
  };
}

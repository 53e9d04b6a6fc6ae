import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../store/session';
import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']['SessionResponse']} Session */

function postAuthRequest(path, data, registrationToken) {
  const headers = registrationToken && { Authorization: `Bearer ${registrationToken}` };
  return sendRequest({ method: 'POST', url: `/auth/${path}`, data, headers });
}

/** @returns {Promise<Session>} Its token is valid only to verify or resend the code. */
export function registerAgency(registration) {
  return postAuthRequest('register', registration);
}

/** @returns {Promise<Session>} */
export function verifyRegistration({ token, code }) {
  return postAuthRequest('verify', { code }, token);
}

export function resendRegistrationCode({ token }) {
  return postAuthRequest('resend', undefined, token);
}

/** @returns {Promise<Session>} */
export function signIn({ identifier, password }) {
  return postAuthRequest('sign-in', { identifier, password });
}

export function requestResetCode({ identifier }) {
  return postAuthRequest('forgot-password', { identifier });
}

/** @returns {Promise<Session>} */
export function resetPassword({ identifier, code, password }) {
  return postAuthRequest('reset-password', { identifier, code, password });
}

export function changePassword({ currentPassword, newPassword }) {
  return postAuthRequest('change-password', { currentPassword, newPassword });
}

/** Returns a function that takes a Session and opens the signed-in app. */
export function useStartSession() {
  const queryClient = useQueryClient();
  const startSession = useSessionStore(state => state.startSession);
  return ({ token, ...account }) => {
    // Stale from the start, so that useAccount fetches it and stores it for offline use.
    queryClient.setQueryData(['account', 'me'], account, { updatedAt: 0 });
    startSession(token);
  };
}

/** Ends the session on this phone, even if the server cannot be reached to revoke it. */
export function useSignOut() {
  const endSession = useSessionStore(state => state.endSession);
  return useMutation({ mutationFn: () => postAuthRequest('sign-out'), onSettled: endSession });
}

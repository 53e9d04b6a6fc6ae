import { useQuery } from '@tanstack/react-query';

import { BRANDING_QUERY } from './account';
import { sendRequest } from './client';
import useRefreshingMutation from './useRefreshingMutation';

const TEAM_KEY = ['account', 'team'];
const DELETION_KEY = ['account', 'deletion'];

export function useSubmitKyc() {
  return useRefreshingMutation(['account'], data => ({ method: 'PUT', url: '/agency/kyc', data }));
}

export function useSaveBranding() {
  return useRefreshingMutation(BRANDING_QUERY.queryKey, data => ({
    method: 'PUT',
    url: '/agency/branding',
    data,
  }));
}

/** Takes `{uploadId}`, where null removes the logo. */
export function useSaveLogo() {
  return useRefreshingMutation(BRANDING_QUERY.queryKey, data => ({
    method: 'PUT',
    url: '/agency/logo',
    data,
  }));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['TeamResponse']>} */
export function useTeam() {
  return useQuery({ queryKey: TEAM_KEY, queryFn: () => sendRequest({ url: '/agency/users' }) });
}

export function useInviteUser() {
  return useRefreshingMutation(TEAM_KEY, data => ({ method: 'POST', url: '/agency/users', data }));
}

export function useChangeUser(userId) {
  return useRefreshingMutation(TEAM_KEY, data => ({
    method: 'PUT',
    url: `/agency/users/${userId}`,
    data,
  }));
}

export function useRemoveUser(userId) {
  return useRefreshingMutation(TEAM_KEY, () => ({
    method: 'DELETE',
    url: `/agency/users/${userId}`,
  }));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['DeletionResponse']>} */
export function useDeletion() {
  return useQuery({
    queryKey: DELETION_KEY,
    queryFn: () => sendRequest({ url: '/me/deletion' }),
    staleTime: 0,
    // Once the deletion has run, the next request gets a 401, which signs the user out.
    refetchInterval: ({ state: { data } }) =>
      data?.requestedAt && data.blockers.length === 0 ? 1000 : false,
  });
}

export function useRequestDeletion() {
  return useRefreshingMutation(DELETION_KEY, data => ({
    method: 'PUT',
    url: '/me/deletion',
    data,
  }));
}

export function useWithdrawDeletion() {
  return useRefreshingMutation(DELETION_KEY, () => ({ method: 'DELETE', url: '/me/deletion' }));
}

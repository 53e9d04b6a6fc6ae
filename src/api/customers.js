import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import useRefreshingMutation from './useRefreshingMutation';

// Never stored on the phone, because travellers have passport numbers.
function useSavedItems(url, params) {
  return useQuery({
    queryKey: ['customers', url, params],
    queryFn: () => sendRequest({ url, params }),
    // Each hold saves new ones.
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['SavedTravellerList']>} */
export function useSavedTravellers({ text, type, limit }) {
  return useSavedItems('/saved-travellers', { text, type, limit });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['GstProfileList']>} */
export function useGstProfiles({ text, limit }) {
  return useSavedItems('/gst-profiles', { text, limit });
}

export function useDeleteSavedTraveller() {
  return useRefreshingMutation(['customers'], id => ({
    method: 'DELETE',
    url: `/saved-travellers/${id}`,
  }));
}

export function useDeleteGstProfile() {
  return useRefreshingMutation(['customers'], id => ({
    method: 'DELETE',
    url: `/gst-profiles/${id}`,
  }));
}

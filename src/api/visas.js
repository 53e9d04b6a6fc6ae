import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['VisaCountryList']>} */
export function useVisaCountries() {
  return useQuery({
    queryKey: ['visaCountries'],
    queryFn: () => sendRequest({ url: '/visas/countries' }),
  });
}

/** @returns {Promise<import('./schema').components['schemas']['VisaFileResponse']>} */
export function fetchVisaFile({ bookingId, fileIndex }) {
  return sendRequest({
    url: `/bookings/${bookingId}/visa-files/${fileIndex}`,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

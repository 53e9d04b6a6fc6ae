import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';

/**
 * @param {string} [month] `YYYY-MM`, by default this month.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['EarningsResponse']>}
 */
export function useEarnings(month) {
  return useQuery({
    queryKey: ['bookings', 'earnings', month],
    queryFn: () => sendRequest({ url: '/earnings', params: { month } }),
    placeholderData: keepPreviousData,
  });
}

/** @returns {Promise<import('./schema').components['schemas']['SpreadsheetResponse']>} */
export function fetchExport({ kind, fromDate, toDate }) {
  return sendRequest({ url: `/exports/${kind}`, params: { fromDate, toDate } });
}

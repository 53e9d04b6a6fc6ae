import { useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';

/**
 * @param {{offerIds: string[], options?: object}} item
 * @returns {Promise<import('./schema').components['schemas']['QuoteResponse']>}
 */
export function createQuote({ offerIds, options }) {
  return sendRequest({ method: 'POST', url: '/quotes', data: { offerIds, options } });
}

/** One quote per item. `replaceQuote` puts in the new quote that a fare change carries. */
export function useQuotes(items) {
  const queryClient = useQueryClient();
  const queryKey = ['quotes', items];
  const query = useQuery({
    queryKey,
    queryFn: () => Promise.all(items.map(createQuote)),
    staleTime: Infinity,
    gcTime: 0,
  });

  function replaceQuote(itemIndex, newQuote) {
    queryClient.setQueryData(queryKey, quotes =>
      quotes.map((quote, index) => (index === itemIndex ? newQuote : quote)),
    );
  }

  return { query, replaceQuote };
}

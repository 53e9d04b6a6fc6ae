import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyPackagePricing } from '../utils/offers';
import { sendRequest } from './client';

const POLL_INTERVAL_MS = 500;
// Prices go stale, so a search is reused only while a screen shows it, and briefly after.
const SEARCH_QUERY = { staleTime: Infinity, gcTime: 60_000 };

function combineSources(results) {
  const failedResults = results.filter(result => result.isError && !result.isFetching);
  const completeResults = results.filter(result => result.data?.isComplete);
  return {
    sourceCount: results.length,
    failedSourceCount: failedResults.length,
    loadingSourceCount: results.length - failedResults.length - completeResults.length,
    sourceError: failedResults[0]?.error,
    isPaused: results.some(result => result.isPaused),
    offers: results.flatMap(result => result.data?.offers ?? []),
    retrySources: () => failedResults.forEach(result => result.refetch()),
  };
}

/**
 * Searches every supplier of `product` in parallel. `offers` grows as each one answers, and a
 * supplier that fails hides no other's offers. Draw its states with <SearchStatus> and
 * <SearchPlaceholder>.
 * @param {object} [selectFor] See `useOfferSelection`. With its `bookingId`, only that booking's
 *   supplier is searched. With its `packagePricing`, offers carry the package's markup.
 */
export function useOffers(product, criteria, selectFor) {
  const { bookingId, packagePricing } = selectFor ?? {};
  const url = bookingId ? `/bookings/${bookingId}/searches` : '/searches';
  const searchQuery = useQuery({
    queryKey: ['search', product, criteria, url],
    queryFn: () => sendRequest({ method: 'POST', url, data: { product, criteria } }),
    ...SEARCH_QUERY,
  });
  const sources = useQueries({
    queries: (searchQuery.data?.sourceIds ?? []).map(sourceId => ({
      queryKey: ['offers', sourceId],
      queryFn: ({ signal }) => sendRequest({ url: `/searches/${sourceId}/offers`, signal }),
      refetchInterval: ({ state }) =>
        state.status === 'success' && !state.data.isComplete && POLL_INTERVAL_MS,
      retry: false,
      ...SEARCH_QUERY,
    })),
    combine: combineSources,
  });
  const offers = useMemo(
    () =>
      packagePricing
        ? sources.offers.map(offer => applyPackagePricing(offer, packagePricing))
        : sources.offers,
    [sources.offers, packagePricing],
  );
  const isSearchExpired = sources.sourceError?.code === 'offer_expired';

  return {
    offers,
    markupRule: searchQuery.data?.markupRule ?? null,
    sourceCount: sources.sourceCount,
    loadingSourceCount: sources.loadingSourceCount,
    failedSourceCount: sources.failedSourceCount,
    isLoading: searchQuery.isLoading || sources.loadingSourceCount > 0,
    isPaused: searchQuery.isPaused || sources.isPaused,
    error: searchQuery.error ?? sources.sourceError,
    /** Repeats what failed. */
    retry: searchQuery.isError || isSearchExpired ? searchQuery.refetch : sources.retrySources,
    /** Searches again from the start. */
    refresh: searchQuery.refetch,
  };
}

/** Makes every open results screen search again. */
export function resetSearches(queryClient) {
  return queryClient.resetQueries({ queryKey: ['search'] });
}

async function fetchSourceOffers(sourceId, signal) {
  const { offers, isComplete } = await sendRequest({ url: `/searches/${sourceId}/offers`, signal });
  if (isComplete) {
    return offers;
  }
  await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  return fetchSourceOffers(sourceId, signal);
}

/**
 * Waits for every supplier, and resolves to the cheapest offer that passes `isMatch`, or to null.
 * With no match, it throws the error of a supplier that failed, since that one may have had it.
 */
export async function findCheapestOffer({ product, criteria, isMatch, signal }) {
  const data = { product, criteria };
  const { sourceIds } = await sendRequest({ method: 'POST', url: '/searches', data, signal });
  const results = await Promise.allSettled(sourceIds.map(id => fetchSourceOffers(id, signal)));
  const [offer = null] = results
    .flatMap(result => result.value ?? [])
    .filter(isMatch)
    .sort((first, second) => first.netPaise - second.netPaise);
  const failure = results.find(result => result.status === 'rejected');
  if (!offer && failure) {
    throw failure.reason;
  }
  return offer;
}

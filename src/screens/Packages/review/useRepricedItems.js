import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { createQuote } from '../../../api/quotes';
import { findCheapestOffer } from '../../../api/search';
import { usePackageDraftStore } from '../../../store/packageDraft';
import {
  buildCriteria,
  fillSlot,
  listOrderedItems,
  markUnavailable,
  needsRepricing,
} from '../draft';
import ITEM_PRODUCTS from '../itemProducts';

// The offer is gone, or the item's criteria no longer make a valid search.
const UNAVAILABLE_STATUSES = [409, 422];

async function findQuote(item, criteria, signal) {
  const { getOfferKey, buildOptions = () => ({}) } = ITEM_PRODUCTS[item.product];
  const getOptions = offer => buildOptions(item, criteria, offer.details);
  const isMatch = offer =>
    offer.pairingKeys.length === 0 && getOfferKey(offer) === item.offerKey && getOptions(offer);
  try {
    const offer = await findCheapestOffer({ product: item.product, criteria, isMatch, signal });
    return offer && (await createQuote({ offerIds: [offer.id], options: getOptions(offer) }));
  } catch (error) {
    if (UNAVAILABLE_STATUSES.includes(error.status)) {
      return null;
    }
    throw error;
  }
}

async function repriceItem(draft, item, signal) {
  const criteria = buildCriteria(draft, item);
  const quote = await findQuote(item, criteria, signal);
  return { item, criteria, quote, wasStale: needsRepricing(draft, item) };
}

function applyResult(draft, { item, criteria, quote }) {
  return quote ? fillSlot(draft, item, { ...quote, criteria }) : markUnavailable(draft, item);
}

/** Flights go first, since a transfer is timed by its flight as that is now scheduled. */
async function repriceDraft(draft, signal) {
  const items = listOrderedItems(draft);
  const repriceItems = (currentDraft, isIncluded) =>
    Promise.all(items.filter(isIncluded).map(item => repriceItem(currentDraft, item, signal)));
  const firstResults = await repriceItems(draft, ({ product }) => product !== 'transfer');
  const firstDraft = firstResults.reduce(applyResult, draft);
  const transferResults = await repriceItems(firstDraft, ({ product }) => product === 'transfer');
  const results = [...firstResults, ...transferResults];
  return {
    draft: transferResults.reduce(applyResult, firstDraft),
    results: items.map(item => results.find(result => result.item === item)),
  };
}

/**
 * Searches again for every item of the stored draft, and saves the new prices in it.
 * `query.data` is `{draft, results: [{item, quote, wasStale}]}`, where `item` is as it was before,
 * and `quote` is null if the item is gone.
 */
export default function useRepricedItems() {
  const queryClient = useQueryClient();
  const queryKey = ['packageQuotes', useId()];
  const query = useQuery({
    queryKey,
    async queryFn({ signal }) {
      const { draft, saveDraft } = usePackageDraftStore.getState();
      const repriced = await repriceDraft(draft, signal);
      // The agent may have gone back and edited the draft in the meantime.
      if (usePackageDraftStore.getState().draft === draft) {
        saveDraft(repriced.draft);
      }
      return repriced;
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  function replaceQuote(itemIndex, quote) {
    queryClient.setQueryData(queryKey, ({ draft, results }) => ({
      draft,
      results: results.map((result, index) =>
        index === itemIndex ? { ...result, quote } : result,
      ),
    }));
  }

  return { query, replaceQuote };
}

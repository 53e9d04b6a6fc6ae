import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { resetSearches } from '../api/search';
import { getProduct } from '../products';
import { useReviewDraftStore } from '../store/reviewDraft';

/** Returns a function that shows fresh results for the `{product, criteria}` of a quote or booking. */
export default function useSearchAgain() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return ({ product, criteria }) => {
    resetSearches(queryClient);
    useReviewDraftStore.getState().restoreDraft();
    navigation.popTo(getProduct(product).resultsRoute, { criteria }, { merge: true });
  };
}

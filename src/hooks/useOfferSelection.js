import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * What a product's last search screen does with the agent's choice: open Review, or hand it back.
 *
 * A screen that wants a choice, such as the package builder, opens the product's results with the
 * param `selectFor: {routeName, key}`, which every later screen passes on. It then receives the
 * param `selection: {key, product, criteria, items, offers}`. A reissue adds
 * `selectFor.bookingId`, and a package adds `selectFor.packagePricing`.
 */
export default function useOfferSelection() {
  const navigation = useNavigation();
  const selectFor = useRoute().params?.selectFor;

  /** Each of `items`, `{offerIds, options?}`, becomes one quote and one booking. */
  const selectOffers = useCallback(
    ({ product, criteria, items, offers }) => {
      if (selectFor) {
        const selection = { key: selectFor.key, product, criteria, items, offers };
        navigation.popTo(selectFor.routeName, { selection }, { merge: true });
      } else {
        navigation.navigate('Review', { product, criteria, items });
      }
    },
    [navigation, selectFor],
  );

  return { selectFor, selectOffers };
}

import sumField from '../../utils/sumField';
import { buildCriteria } from './draft';
import ITEM_PRODUCTS from './itemProducts';
import { countPayingTravellers } from './party';

/** The route on which `item` is picked, or picked again. Its choice returns to the builder. */
export default function getPickerRoute(draft, item, markupRule) {
  const { key, product, destinationKey, dayOffset, criteria } = item;
  const slot = { key, product, destinationKey, dayOffset, criteria };
  const otherItems = draft.items.filter(other => other.key !== key);
  const packagePricing = {
    markupRule,
    otherNetPaise: sumField(otherItems, 'netPaise'),
    travellerCount: countPayingTravellers(draft.rooms),
  };
  return {
    name: ITEM_PRODUCTS[product].resultsRoute,
    params: {
      criteria: buildCriteria(draft, slot),
      selectFor: { routeName: 'PackageBuilder', key: slot, packagePricing },
    },
  };
}

import { calculateMarkupPaise } from './markup';
import { formatPaise } from './money';
import sumField from './sumField';

export const compareSellPrices = (first, second) => first.sellPaise - second.sellPaise;

export const getEarningsPaise = offer => offer.commissionPaise + offer.markupPaise;

/** For a tile or seat with no room for paise. Rounding up never understates the price. */
export const formatWholeRupees = paise => formatPaise(Math.ceil(paise / 100) * 100);

/**
 * The part of a package's markup that an item of `netPaise` carries once it is added.
 * @param {{markupRule: object | null, otherNetPaise: number, travellerCount: number}} packagePricing
 */
export function calculateMarkupSharePaise({ markupRule, otherNetPaise, travellerCount }, netPaise) {
  const totalNetPaise = otherNetPaise + netPaise;
  const markupPaise = calculateMarkupPaise(markupRule, totalNetPaise, travellerCount);
  return netPaise === 0 ? 0 : Math.floor((markupPaise * netPaise) / totalNetPaise);
}

/** Replaces the product's own markup, which a package does not charge. */
export function applyPackagePricing(offer, packagePricing) {
  const markupPaise = calculateMarkupSharePaise(packagePricing, offer.netPaise);
  return { ...offer, markupPaise, sellPaise: offer.netPaise + markupPaise };
}

/** The markup of offers or quotes that make one sale. A fixed one applies once, however many there are. */
export function sumMarkupPaise(markupRule, offers) {
  return markupRule?.type === 'fixed' ? offers[0].markupPaise : sumField(offers, 'markupPaise');
}

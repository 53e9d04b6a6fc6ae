// Filters, sorts and places on the map the offers of a hotel search.
import applyFilters from '../../utils/filters';
import { getDateDifference } from '../../utils/dates';
import { describeCancellation } from '../../utils/cancellation';
import { compareSellPrices, getEarningsPaise } from '../../utils/offers';
import { HOTEL_TYPE_LABELS, MEAL_PLAN_LABELS } from './labels';

const PRICE_BANDS = [
  { label: 'Under ₹2,000', maxPaise: 200_000 },
  { label: '₹2,000 to ₹5,000', maxPaise: 500_000 },
  { label: '₹5,000 to ₹10,000', maxPaise: 1_000_000 },
  { label: '₹10,000 to ₹25,000', maxPaise: 2_500_000 },
  { label: 'Over ₹25,000', maxPaise: Infinity },
];
// About this many pins fit across and down the map without covering one another.
const PIN_COLUMN_COUNT = 4.5;
const PIN_ROW_COUNT = 7;

const listOptions = labels => Object.entries(labels).map(([value, label]) => ({ value, label }));

function getPriceBandIndex({ sellPaise, details }) {
  const roomNightCount =
    details.rooms.length * getDateDifference(details.checkIn, details.checkOut);
  return PRICE_BANDS.findIndex(band => sellPaise / roomNightCount < band.maxPaise);
}

/** The server applies `starCounts` and `types` to its whole catalogue; the rest filter offers here. */
export const FILTER_CATEGORIES = [
  {
    key: 'starCounts',
    label: 'Stars',
    options: [7, 6, 5, 4, 3, 2, 1].map(value => ({ value, label: `${value} star` })),
  },
  { key: 'types', label: 'Type', options: listOptions(HOTEL_TYPE_LABELS) },
  {
    key: 'priceBands',
    label: 'Price a night',
    options: PRICE_BANDS.map(({ label }, value) => ({ value, label })),
    isMatch: (offer, bandIndex) => getPriceBandIndex(offer) === bandIndex,
  },
  {
    key: 'mealPlans',
    label: 'Meals',
    options: listOptions(MEAL_PLAN_LABELS),
    isMatch: (offer, mealPlan) => offer.details.mealPlan === mealPlan,
  },
  {
    key: 'cancellation',
    label: 'Cancellation',
    options: [{ value: 'free', label: 'Free cancellation' }],
    isMatch: offer => describeCancellation(offer).isFree,
  },
];

export const FILTER_SHORTCUTS = [
  { title: '4★ and up', key: 'starCounts', values: [4, 5, 6, 7] },
  { title: 'Free cancellation', key: 'cancellation', values: ['free'] },
  { title: 'Breakfast', key: 'mealPlans', values: ['breakfast'] },
];

export const SORT_OPTIONS = [
  // Offers arrive in the catalogue's order.
  { value: 'popular', label: 'Popular', compare: () => 0 },
  { value: 'price', label: 'Cheapest', compare: compareSellPrices },
  {
    value: 'stars',
    label: 'Most stars',
    compare: (first, second) => second.details.hotel.starCount - first.details.hotel.starCount,
  },
  {
    value: 'earnings',
    label: 'Highest earnings',
    description: 'Commission plus your markup',
    isTrade: true,
    compare: (first, second) => getEarningsPaise(second) - getEarningsPaise(first),
  },
];

/** The cheapest offer for each value of `getKey`, in order of first appearance. */
export function keepCheapestOffers(offers, getKey) {
  const offersByKey = new Map();
  for (const offer of offers) {
    const other = offersByKey.get(getKey(offer));
    if (!other || offer.sellPaise < other.sellPaise) {
      offersByKey.set(getKey(offer), offer);
    }
  }
  return [...offersByKey.values()];
}

/** Each hotel's cheapest offer among those that pass `filters`. */
export function listHotelOffers(offers, filters, sortKey) {
  const matchingOffers = applyFilters(offers, FILTER_CATEGORIES, filters);
  const { compare } = SORT_OPTIONS.find(option => option.value === sortKey);
  return keepCheapestOffers(matchingOffers, offer => offer.details.hotelId).sort(compare);
}

/** The offers that get a pin: the selected one, then each that is clear of those before it. */
export function listPinnedOffers(offers, region, selectedHotelId) {
  const minLatitudeGap = region.latitudeDelta / PIN_ROW_COUNT;
  const minLongitudeGap =
    Math.max(region.longitudeDelta, region.latitudeDelta * 1.6) / PIN_COLUMN_COUNT;
  const isNear = (first, second) =>
    Math.abs(first.latitude - second.latitude) < minLatitudeGap &&
    Math.abs(first.longitude - second.longitude) < minLongitudeGap;

  const pinnedOffers = offers.filter(offer => offer.details.hotelId === selectedHotelId);
  for (const offer of offers) {
    if (!pinnedOffers.some(other => isNear(offer.details.hotel, other.details.hotel))) {
      pinnedOffers.push(offer);
    }
  }
  return pinnedOffers;
}

// A draft's title, prices and readiness.
import { formatDateRange, getToday } from '../../utils/dates';
import { calculateMarkupPaise } from '../../utils/markup';
import sumField from '../../utils/sumField';
import { formatCount, joinParts } from '../../utils/text';
import { formatTravellerCounts } from '../Flights/labels';
import { splitByNet } from '../Review/reviewValues';
import { findItem, listStays, needsRepricing } from './draft';
import { describeItem } from './itemProducts';
import { countPayingTravellers, countTravellers } from './party';

const MAX_ITEM_COUNT = 40;

function formatPlaces([first, ...others]) {
  if (others.length === 0) {
    return first.name;
  }
  if (others.every(city => city.parentName === first.parentName)) {
    return first.parentName;
  }
  return others.length === 1
    ? `${first.name} and ${others[0].name}`
    : `${first.name} to ${others.at(-1).name}`;
}

/** `Kerala in 5 nights` */
export function formatPackageTitle({ destinations }) {
  const places = formatPlaces(destinations.map(({ city }) => city));
  return `${places} in ${formatCount(sumField(destinations, 'nights'), 'night')}`;
}

/** `14–19 Feb · 2 adults` */
export function formatPackageSubtitle({ startDate, destinations, rooms }) {
  const { checkOut } = listStays({ startDate, destinations }).at(-1);
  return joinParts(
    formatDateRange(startDate, checkOut),
    formatTravellerCounts(countTravellers(rooms)),
  );
}

/** The `package` rule applies once, to the net of all `items`. */
export function calculatePackageMarkupPaise(rule, rooms, items) {
  return items.length === 0
    ? 0
    : calculateMarkupPaise(rule, sumField(items, 'netPaise'), countPayingTravellers(rooms));
}

/** Each item's price has its share of the markup, so that none shows a net. */
export function priceDraft({ rooms, items }, markupRule) {
  const markupPaise = calculatePackageMarkupPaise(markupRule, rooms, items);
  const shares = splitByNet(markupPaise, items);
  return {
    totalPaise: sumField(items, 'netPaise') + markupPaise,
    sellPaiseByKey: Object.fromEntries(
      items.map((item, index) => [item.key, item.netPaise + shares[index]]),
    ),
  };
}

/** Why the draft cannot be reviewed yet, or null. */
export function getIncompleteReason(draft) {
  const destinationWithoutHotel = draft.destinations.find(
    ({ key }) => !findItem(draft, 'hotel', key),
  );
  const unavailableItem = draft.items.find(
    item => item.isUnavailable && !needsRepricing(draft, item),
  );
  if (draft.startDate < getToday()) {
    return 'The start date has passed. Choose a new one.';
  }
  if (destinationWithoutHotel) {
    return `${destinationWithoutHotel.city.name} needs a hotel.`;
  }
  if (unavailableItem) {
    return `Change or remove ${describeItem(unavailableItem).title}.`;
  }
  return draft.items.length > MAX_ITEM_COUNT
    ? `A package has at most ${MAX_ITEM_COUNT} parts. Remove some.`
    : null;
}

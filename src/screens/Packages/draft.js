// The package that is being built. Every function returns a new draft.
import { v4 as createUuid } from 'uuid';

import { addToDate, formatLocalTime, getDateDifference, getToday } from '../../utils/dates';
import { DEFAULT_ROOM } from '../Hotels/RoomsSheet';
import ITEM_PRODUCTS, { getFlightEnds } from './itemProducts';
import { countTravellers } from './party';

/**
 * @typedef {object} Draft
 * @property {string} startDate Every other date follows from it and from the nights.
 * @property {object[]} rooms
 * @property {string | null} homeAirportCode
 * @property {string} cabinClass
 * @property {Array<{key: string, city: object, nights: number}>} destinations
 * @property {DraftItem[]} items
 */

/**
 * Before it is picked, an item is a slot, which has only the first four fields.
 * @typedef {object} DraftItem
 * @property {string} key
 * @property {string} product
 * @property {string | null} destinationKey Null for the flight home.
 * @property {number} dayOffset From its stay's first day, or its last if the item departs from it.
 * @property {object} criteria Those with which it was last priced. A transfer's slot has
 *   `{direction, time}`.
 * @property {string} offerKey
 * @property {object} details
 * @property {number} netPaise
 * @property {boolean} isUnavailable
 */

export const MAX_DESTINATION_COUNT = 8;
const DEFAULT_NIGHT_COUNT = 2;
const DEFAULT_LEAD_DAY_COUNT = 14;

export function createDraft() {
  return {
    startDate: addToDate(getToday(), DEFAULT_LEAD_DAY_COUNT),
    rooms: [DEFAULT_ROOM],
    homeAirportCode: null,
    cabinClass: 'economy',
    destinations: [],
    items: [],
  };
}

export function createSlot(product, destinationKey, fields) {
  return { key: createUuid(), product, destinationKey, dayOffset: 0, ...fields };
}

/** The destinations of a draft or a booked package, each with its `checkIn` and `checkOut`. */
export function listStays({ startDate, destinations }) {
  let checkOut = startDate;
  return destinations.map(destination => {
    const checkIn = checkOut;
    checkOut = addToDate(checkIn, destination.nights);
    return { ...destination, checkIn, checkOut };
  });
}

export function findItem(draft, product, destinationKey) {
  return draft.items.find(
    item => item.product === product && item.destinationKey === destinationKey,
  );
}

/** The airports of the flight to a destination, or home. Either may be null. */
export function getFlightRoute({ destinations, homeAirportCode }, destinationKey) {
  const index = destinations.findIndex(({ key }) => key === destinationKey);
  const earlierDestinations = index === -1 ? destinations : destinations.slice(0, index);
  return {
    origin:
      earlierDestinations.findLast(({ city }) => city.airportCode)?.city.airportCode ??
      homeAirportCode,
    destination: index === -1 ? homeAirportCode : destinations[index].city.airportCode,
  };
}

function getStay(draft, { destinationKey }) {
  const stays = listStays(draft);
  return stays.find(({ key }) => key === destinationKey) ?? stays.at(-1);
}

function getAnchorDate(draft, item) {
  const isDeparture = item.destinationKey === null || item.criteria?.direction === 'to_airport';
  return getStay(draft, item)[isDeparture ? 'checkOut' : 'checkIn'];
}

function getItemDate(draft, item) {
  return addToDate(getAnchorDate(draft, item), item.dayOffset);
}

/** The `{date, time}` at which the flight to a destination lands, if it has one. */
export function getLanding(draft, destinationKey) {
  const flight = findItem(draft, 'flight', destinationKey);
  if (!flight) {
    return null;
  }
  const { departure, arrival } = getFlightEnds(flight.details);
  return {
    date: addToDate(getItemDate(draft, flight), getDateDifference(departure.time, arrival.time)),
    time: formatLocalTime(arrival.time),
  };
}

function getItemContext(draft, item) {
  return {
    stay: getStay(draft, item),
    date: getItemDate(draft, item),
    route: getFlightRoute(draft, item.destinationKey),
    rooms: draft.rooms,
    counts: countTravellers(draft.rooms),
    cabinClass: draft.cabinClass,
    hotelItem: findItem(draft, 'hotel', item.destinationKey),
    landing: getLanding(draft, item.destinationKey),
  };
}

/** The search that an item or a slot needs in the draft as it stands. */
export function buildCriteria(draft, item) {
  return ITEM_PRODUCTS[item.product].buildCriteria(getItemContext(draft, item), item);
}

export function needsRepricing(draft, item) {
  return JSON.stringify(buildCriteria(draft, item)) !== JSON.stringify(item.criteria);
}

function replaceItem(draft, item) {
  const isNew = !draft.items.some(({ key }) => key === item.key);
  return {
    ...draft,
    items: isNew
      ? [...draft.items, item]
      : draft.items.map(other => (other.key === item.key ? item : other)),
  };
}

/** Fills `slot` from a quote or a booking, which was searched with `criteria`. */
export function fillSlot(draft, slot, { criteria, details, terms, netPaise }) {
  const { getDate, getOfferKey } = ITEM_PRODUCTS[slot.product];
  const item = {
    ...slot,
    dayOffset: getDateDifference(getAnchorDate(draft, { ...slot, criteria }), getDate(criteria)),
    criteria,
    offerKey: getOfferKey({ details, cancellationPolicy: terms.cancellationPolicy }),
    details,
    netPaise,
    isUnavailable: false,
  };
  return replaceItem(draft, { ...item, criteria: buildCriteria(draft, item) });
}

export function markUnavailable(draft, item) {
  return replaceItem(draft, { ...item, criteria: buildCriteria(draft, item), isUnavailable: true });
}

export function removeItem(draft, itemKey) {
  return { ...draft, items: draft.items.filter(({ key }) => key !== itemKey) };
}

export function addDestination(draft, { kind, id, name, parentName, airportCode }) {
  const city = { kind, id, name, parentName, airportCode };
  const destination = { key: createUuid(), city, nights: DEFAULT_NIGHT_COUNT };
  return { ...draft, destinations: [...draft.destinations, destination] };
}

export function setNights(draft, destinationKey, nights) {
  const destinations = draft.destinations.map(destination =>
    destination.key === destinationKey ? { ...destination, nights } : destination,
  );
  return { ...draft, destinations };
}

/** Swaps the destination at `index` with the one after it. */
export function swapDestinations(draft, index) {
  const destinations = [...draft.destinations];
  [destinations[index], destinations[index + 1]] = [destinations[index + 1], destinations[index]];
  return { ...draft, destinations };
}

export function removeDestination(draft, destinationKey) {
  const destinations = draft.destinations.filter(({ key }) => key !== destinationKey);
  const items = draft.items.filter(item => item.destinationKey !== destinationKey);
  return { ...draft, destinations, items: destinations.length > 0 ? items : [] };
}

/** The items of a destination, or with null the flight home, in the order of travel. */
export function listItems(draft, destinationKey) {
  const getRank = ({ product, criteria }) =>
    criteria.direction === 'to_airport'
      ? 4
      : { flight: 0, transfer: 1, hotel: 2, activity: 3 }[product];
  return draft.items
    .filter(item => item.destinationKey === destinationKey)
    .sort(
      (first, second) => getRank(first) - getRank(second) || first.dayOffset - second.dayOffset,
    );
}

export function listOrderedItems(draft) {
  return [...draft.destinations.map(({ key }) => key), null].flatMap(key => listItems(draft, key));
}

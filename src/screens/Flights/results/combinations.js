// Which offers can be bought together, one for each leg of a trip.
import { getFlightKey } from './flights';

const MIN_CONNECTION_MS = 60 * 60 * 1000;

export const getLegIndex = offer => offer.details.journeys[0].legIndex;

export const isPaired = offer => offer.pairingKeys.length > 0;

function getFareKey({ details: { journeys }, pairingKeys }) {
  const fares = journeys.map(({ legIndex, fareType, fareLabel }) => [
    legIndex,
    fareType,
    fareLabel,
  ]);
  return [getFlightKey(journeys), fares, pairingKeys].join();
}

/** `offer` itself among `offers`, or else a later search's offer of the same flight, fare and price. */
export function findSameOffer(offers, offer) {
  const isEquivalent = other =>
    other.netPaise === offer.netPaise && getFareKey(other) === getFareKey(offer);
  return offers.find(other => other.id === offer.id) ?? offers.find(isEquivalent) ?? null;
}

function arePartners(first, second) {
  return (
    first.sourceId === second.sourceId &&
    first.pairingKeys.some(key => second.pairingKeys.includes(key))
  );
}

/** A later flight must leave an hour after the earlier one lands, and a paired fare needs its partner. */
export function canFollow(earlier, later) {
  const arrivesAt = Date.parse(earlier.details.journeys.at(-1).segments.at(-1).arrival.time);
  const departsAt = Date.parse(later.details.journeys[0].segments[0].departure.time);
  const isPairingMet = !(isPaired(earlier) || isPaired(later)) || arePartners(earlier, later);
  return isPairingMet && departsAt - arrivesAt >= MIN_CONNECTION_MS;
}

/** Puts `offer` in its leg of `selection`, and clears any other leg that it cannot be bought with. */
export function addToSelection(selection, offer) {
  const legIndex = getLegIndex(offer);
  return selection.map((other, index) => {
    if (index === legIndex) {
      return offer;
    }
    const isKept = other && (index < legIndex ? canFollow(other, offer) : canFollow(offer, other));
    return isKept ? other : null;
  });
}

/** True if the one-leg offers alone can make up a trip of `legCount` legs. */
export function coversEveryLeg(offers, legCount) {
  const singleOffers = offers.filter(offer => offer.details.journeys.length === 1);
  return new Set(singleOffers.map(getLegIndex)).size === legCount;
}

/** One quote item for each supplier, since only offers of one source share a booking. */
export function groupIntoItems(offers) {
  const sourceIds = [...new Set(offers.map(offer => offer.sourceId))];
  return sourceIds.map(sourceId => ({
    offerIds: offers.filter(offer => offer.sourceId === sourceId).map(offer => offer.id),
  }));
}

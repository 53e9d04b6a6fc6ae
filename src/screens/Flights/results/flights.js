// Turns offers into one entry per flight, and sorts them.
import { compareSellPrices, getEarningsPaise } from '../../../utils/offers';

/**
 * @typedef {object} Flight
 * @property {string} key
 * @property {object[]} journeys Two for a return that is sold as one fare.
 * @property {object[]} offers Its fares from every supplier, the cheapest first.
 * @property {number} stopCount The most in any journey.
 * @property {number} durationMinutes Of all journeys.
 * @property {number} departsAt Milliseconds since the epoch.
 * @property {number} arrivesAt
 * @property {number} departureHour Local to the origin.
 */

export function getFlightKey(journeys) {
  let key = '';
  for (const { segments } of journeys) {
    for (const { airlineCode, flightNo, departure } of segments) {
      key += `${airlineCode}${flightNo}@${departure.time};`;
    }
  }
  return key;
}

function createFlight(key, journeys) {
  const { segments } = journeys[0];
  return {
    key,
    journeys,
    offers: [],
    stopCount: Math.max(...journeys.map(journey => journey.segments.length - 1)),
    durationMinutes: journeys.reduce((total, journey) => total + journey.durationMinutes, 0),
    departsAt: Date.parse(segments[0].departure.time),
    arrivesAt: Date.parse(segments.at(-1).arrival.time),
    departureHour: Number(segments[0].departure.time.slice(11, 13)),
  };
}

/** @returns {Flight[]} */
export function groupFlights(offers) {
  const flightsByKey = new Map();
  for (const offer of [...offers].sort(compareSellPrices)) {
    const { journeys } = offer.details;
    const key = getFlightKey(journeys);
    if (!flightsByKey.has(key)) {
      flightsByKey.set(key, createFlight(key, journeys));
    }
    flightsByKey.get(key).offers.push(offer);
  }
  return [...flightsByKey.values()];
}

/** The fare that a closed card shows. */
export function getLeadOffer({ offers }, sortKey) {
  return sortKey === 'earnings'
    ? offers.reduce((best, offer) =>
        getEarningsPaise(offer) > getEarningsPaise(best) ? offer : best,
      )
    : offers[0];
}

export const SORTS = {
  price: { label: 'Cheapest', getValue: flight => flight.offers[0].sellPaise },
  earnings: {
    label: 'Highest earnings',
    description: 'Commission plus your markup',
    isTrade: true,
    getValue: flight => -getEarningsPaise(getLeadOffer(flight, 'earnings')),
  },
  duration: { label: 'Fastest', getValue: flight => flight.durationMinutes },
  earliest: { label: 'Earliest departure', getValue: flight => flight.departsAt },
  latest: { label: 'Latest departure', getValue: flight => -flight.departsAt },
  arrival: { label: 'Earliest arrival', getValue: flight => flight.arrivesAt },
};

export const SORT_OPTIONS = Object.entries(SORTS).map(([value, sort]) => ({ value, ...sort }));

/** Ties go to the cheaper flight. */
export function sortFlights(flights, sortKey) {
  return flights
    .map(flight => ({ flight, value: SORTS[sortKey].getValue(flight) }))
    .sort(
      (first, second) =>
        first.value - second.value ||
        compareSellPrices(first.flight.offers[0], second.flight.offers[0]),
    )
    .map(entry => entry.flight);
}

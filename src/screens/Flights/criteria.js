// Rules of a flight search's criteria, which the server's FlightCriteria enforces too.
import { getAirport } from '../../utils/airportSearch';
import { addToDate, getDateDifference, getToday } from '../../utils/dates';

export const MAX_LEG_COUNT = 6;
export const MAX_SEAT_COUNT = 9;
const HOME_COUNTRY_CODE = 'IN';

export function createDefaultCriteria() {
  return {
    legs: [{ origin: null, destination: null, date: addToDate(getToday(), 1) }],
    adultCount: 1,
    childCount: 0,
    infantCount: 0,
    cabinClass: 'economy',
    fareTypes: [],
  };
}

export function isReturnTrip(legs) {
  const [outbound, inbound] = legs;
  return (
    legs.length === 2 &&
    outbound.origin === inbound.destination &&
    outbound.destination === inbound.origin
  );
}

export function isInternationalTrip(legs) {
  return legs
    .flatMap(leg => [leg.origin, leg.destination])
    .some(code => getAirport(code)?.countryCode !== HOME_COUNTRY_CODE);
}

export function getTripType(legs) {
  if (legs.length === 1) {
    return 'oneWay';
  }
  return isReturnTrip(legs) ? 'return' : 'multiCity';
}

export function createReturnLeg({ origin, destination }, date) {
  return { origin: destination, destination: origin, date };
}

export function createNextLeg({ destination, date }) {
  return { origin: destination, destination: null, date };
}

/** Sets one leg's date, and moves any later leg that would then come before it. */
export function setLegDate(legs, legIndex, date) {
  return legs.map((leg, index) =>
    index === legIndex || (index > legIndex && leg.date && leg.date < date)
      ? { ...leg, date }
      : leg,
  );
}

/** Moves a trip that has already begun so that it begins today, keeping its length. */
export function moveToFuture(criteria) {
  const dayCount = Math.max(0, getDateDifference(criteria.legs[0].date, getToday()));
  const legs = criteria.legs.map(leg => ({ ...leg, date: addToDate(leg.date, dayCount) }));
  return { ...criteria, legs };
}

/** @returns {Array<{origin?: string, destination?: string, date?: string}>} Messages by leg. */
export function validateLegs(legs) {
  return legs.map(({ origin, destination, date }) => ({
    ...(!origin && { origin: 'Choose an airport.' }),
    ...(!destination && { destination: 'Choose an airport.' }),
    ...(origin && origin === destination && { destination: 'Choose a different airport.' }),
    ...(!date && { date: 'Choose a date.' }),
    ...(date && date < getToday() && { date: 'Choose today or a later date.' }),
  }));
}

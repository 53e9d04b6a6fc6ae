// The filter sheet's categories. Values in one category are alternatives; categories all apply.
import { formatFareType } from '../labels';

const HOURS_PER_BAND = 6;
const PIECE_WEIGHT_KG = 23;

function getCheckInKg({ checkInBaggage: { weightKg, pieceCount } }) {
  return weightKg === null ? (pieceCount ?? 0) * PIECE_WEIGHT_KG : weightKg * (pieceCount ?? 1);
}

const FLIGHT_TESTS = {
  stops: (flight, stopCount) => Math.min(flight.stopCount, 2) === stopCount,
  time: (flight, startHour) =>
    flight.departureHour >= startHour && flight.departureHour < startHour + HOURS_PER_BAND,
  airline: (flight, code) => flight.journeys[0].segments[0].airlineCode === code,
};

const FARE_TESTS = {
  fareType: (journey, label) => formatFareType(journey) === label,
  baggage: (journey, minWeightKg) => getCheckInKg(journey) >= minWeightKg,
  refund: (journey, isRefundable) => journey.isRefundable === isRefundable,
};

function createPredicate(tests, filters) {
  const activeKeys = Object.keys(tests).filter(key => filters[key]?.length > 0);
  return subject => activeKeys.every(key => filters[key].some(value => tests[key](subject, value)));
}

/** Keeps the matching fares of matching flights. A flight that loses no fare keeps its identity. */
export function filterFlights(flights, filters) {
  const isFareMatch = createPredicate(FARE_TESTS, filters);
  return flights
    .filter(createPredicate(FLIGHT_TESTS, filters))
    .map(flight => {
      const offers = flight.offers.filter(offer => offer.details.journeys.every(isFareMatch));
      return offers.length === flight.offers.length ? flight : { ...flight, offers };
    })
    .filter(flight => flight.offers.length > 0);
}

export const FILTER_SHORTCUTS = [
  { title: 'Non-stop', key: 'stops', values: [0] },
  { title: 'Morning', key: 'time', values: [6] },
  { title: 'Refundable', key: 'refund', values: [true] },
  { title: 'Check-in bag', key: 'baggage', values: [1] },
];

function listOptions(labelsByValue) {
  return [...new Map(labelsByValue)]
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

export function listFilterCategories(flights) {
  const firstSegments = flights.map(flight => flight.journeys[0].segments[0]);
  const fareLabels = flights.flatMap(flight =>
    flight.offers.map(offer => formatFareType(offer.details.journeys[0])),
  );

  return [
    {
      key: 'stops',
      label: 'Stops',
      options: ['Non-stop', '1 stop', '2 or more stops'].map((label, value) => ({ value, label })),
    },
    {
      key: 'time',
      label: 'Departure',
      options: [
        { value: 0, label: 'Early morning', description: 'Before 06:00' },
        { value: 6, label: 'Morning', description: '06:00 to 12:00' },
        { value: 12, label: 'Afternoon', description: '12:00 to 18:00' },
        { value: 18, label: 'Evening', description: 'After 18:00' },
      ],
    },
    {
      key: 'airline',
      label: 'Airline',
      options: listOptions(
        firstSegments.map(segment => [segment.airlineCode, segment.airlineName]),
      ),
    },
    {
      key: 'fareType',
      label: 'Fare type',
      options: listOptions(fareLabels.map(label => [label, label])),
    },
    {
      key: 'baggage',
      label: 'Baggage',
      isSingle: true,
      options: [
        { value: 1, label: 'Check-in bag included' },
        { value: 20, label: '20 kg or more' },
        { value: 30, label: '30 kg or more' },
      ],
    },
    {
      key: 'refund',
      label: 'Refunds',
      isSingle: true,
      options: [
        { value: true, label: 'Refundable' },
        { value: false, label: 'Non-refundable' },
      ],
    },
  ];
}

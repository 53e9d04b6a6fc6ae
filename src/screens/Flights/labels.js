// The users' words for flights, fares and searches.
import { getAirport } from '../../utils/airportSearch';
import { formatDate, formatDateRange, formatDuration, getDateDifference } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { isReturnTrip } from './criteria';

export const FARE_TYPE_LABELS = {
  series: 'Series',
  sme: 'SME',
  corporate: 'Corporate',
  flexi: 'Flexi',
  family: 'Family',
  saver: 'Saver',
  regular: 'Regular',
  retail: 'Retail',
  special: 'Special',
  hand_baggage: 'Hand baggage',
  sale: 'Sale',
  deal: 'Deal',
  coupon: 'Coupon',
  tactical: 'Tactical',
  group: 'Group',
  pre_purchased: 'Pre-purchased',
};

export const CABIN_LABELS = {
  economy: 'Economy',
  premium_economy: 'Premium economy',
  business: 'Business',
  first: 'First',
};

export const CABIN_OPTIONS = Object.entries(CABIN_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function formatFareType({ fareType, fareLabel }) {
  return FARE_TYPE_LABELS[fareType] ?? fareLabel ?? 'Other';
}

/** `15 kg`, `2 pieces`, `2 × 23 kg`, `None` or `Check with airline`. */
export function formatBaggage({ weightKg, pieceCount }) {
  if (weightKg === 0 || pieceCount === 0) {
    return 'None';
  }
  if (weightKg) {
    return pieceCount > 1 ? `${pieceCount} × ${weightKg} kg` : `${weightKg} kg`;
  }
  return pieceCount ? formatCount(pieceCount, 'piece') : 'Check with airline';
}

export function formatFlightNumber(segment) {
  return `${segment.airlineCode} ${segment.flightNo}`;
}

/** `Non-stop`, or `1 stop · HYD`. */
export function formatStops(segments) {
  const stopCodes = segments.slice(1).map(segment => segment.departure.airportCode);
  return stopCodes.length === 0
    ? 'Non-stop'
    : `${formatCount(stopCodes.length, 'stop')} · ${stopCodes.join(', ')}`;
}

export function formatTerminal({ terminal }) {
  return terminal && `T${terminal}`;
}

/** `+1` for an arrival on the next local day, and nothing for the same day. */
export function formatDayOffset(departure, arrival) {
  const dayCount = getDateDifference(departure.time, arrival.time);
  return dayCount === 0 ? '' : `${dayCount > 0 ? '+' : '−'}${Math.abs(dayCount)}`;
}

/** `2h 10m layover in Hyderabad`, and any change of airport or terminal. */
export function formatLayover({ arrival }, { departure }) {
  const minutes = (Date.parse(departure.time) - Date.parse(arrival.time)) / 60_000;
  const layover = `${formatDuration(minutes)} layover in ${arrival.city}`;
  if (departure.airportCode !== arrival.airportCode) {
    return `${layover}, change airport to ${departure.airportCode}`;
  }
  const isTerminalChanged =
    arrival.terminal && departure.terminal && arrival.terminal !== departure.terminal;
  return isTerminalChanged ? `${layover}, change terminal` : layover;
}

/** `DEL to BOM` */
export function formatSegmentsRoute(segments) {
  return `${segments[0].departure.airportCode} to ${segments.at(-1).arrival.airportCode}`;
}

export function getCity(code) {
  return getAirport(code)?.city ?? code;
}

/** `Delhi to Dubai`, or `DEL – BOM – GOI` for a multi-city trip. */
export function formatSearchRoute({ legs }, formatAirport = getCity) {
  if (legs.length === 1 || isReturnTrip(legs)) {
    return `${formatAirport(legs[0].origin)} to ${formatAirport(legs[0].destination)}`;
  }
  const codes = legs.flatMap(leg => [leg.origin, leg.destination]);
  return codes.filter((code, index) => code !== codes[index - 1]).join(' – ');
}

export function formatSearchDates({ legs }) {
  return legs.length === 1
    ? formatDate(legs[0].date)
    : formatDateRange(legs[0].date, legs.at(-1).date);
}

/** `2 adults, 1 child` */
export function formatTravellerCounts({ adultCount, childCount, infantCount }) {
  return [
    formatCount(adultCount, 'adult'),
    childCount > 0 && formatCount(childCount, 'child', 'children'),
    infantCount > 0 && formatCount(infantCount, 'infant'),
  ]
    .filter(Boolean)
    .join(', ');
}

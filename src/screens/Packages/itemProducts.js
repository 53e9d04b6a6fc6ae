// How a package searches for, recognises and describes an item of each product.
import { describeCancellation } from '../../utils/cancellation';
import {
  formatDate,
  formatDateRange,
  formatDuration,
  formatLocalTime,
  getDateDifference,
  getLocalDate,
} from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatTickets } from '../Activities/facts';
import { formatBaggage, formatDayOffset, formatFlightNumber, formatStops } from '../Flights/labels';
import { formatFees, formatNights, formatOccupancy, MEAL_PLAN_LABELS } from '../Hotels/labels';

/**
 * @typedef {object} ItemProduct
 * @property {string} resultsRoute Where an item is picked.
 * @property {(context, item) => object} buildCriteria `context` comes from `getItemContext`.
 * @property {(criteria) => string} getDate
 * @property {(offer: {details, cancellationPolicy}) => string} getOfferKey Equal for the same choice
 *   on any date and from any supplier.
 * @property {(item, criteria, details) => object} [buildOptions] Repeats the item's quote options.
 * @property {(details) => {title, caption}} describe
 * @property {(details) => Array<{date, time, title, lines}>} listEvents Its entries in the itinerary.
 */

const formatStart = dateTime => `${formatDate(dateTime, 'D MMM')}, ${formatLocalTime(dateTime)}`;
const createPlace = (kind, { id, name }) => ({ kind, id, name });
const createEvent = (dateTime, title, ...lines) => ({
  date: getLocalDate(dateTime),
  time: formatLocalTime(dateTime),
  title,
  lines: lines.filter(Boolean),
});

export function getFlightEnds({ journeys: [{ segments }] }) {
  return { departure: segments[0].departure, arrival: segments.at(-1).arrival };
}

function getFlightTitle(details) {
  const { departure, arrival } = getFlightEnds(details);
  return `${departure.city} to ${arrival.city}`;
}

const flight = {
  resultsRoute: 'FlightResults',
  buildCriteria: ({ route, date, counts, cabinClass }) => ({
    legs: [{ ...route, date }],
    ...counts,
    cabinClass,
    fareTypes: [],
  }),
  getDate: criteria => criteria.legs[0].date,
  getOfferKey: ({ details: { journeys } }) =>
    [
      journeys[0].fareType,
      journeys[0].fareLabel,
      journeys[0].segments.map(formatFlightNumber),
    ].join(),
  describe(details) {
    const { segments } = details.journeys[0];
    return {
      title: getFlightTitle(details),
      caption: joinParts(
        formatStart(segments[0].departure.time),
        segments[0].airlineName,
        formatStops(segments),
      ),
    };
  },
  listEvents(details) {
    const { segments, checkInBaggage } = details.journeys[0];
    const { departure, arrival } = getFlightEnds(details);
    const arrivalTime = formatLocalTime(arrival.time) + formatDayOffset(departure, arrival);
    return [
      createEvent(
        departure.time,
        `Fly ${getFlightTitle(details)}`,
        joinParts(
          `${segments[0].airlineName} ${segments.map(formatFlightNumber).join(', ')}`,
          formatStops(segments),
          `Lands ${arrivalTime}`,
        ),
        `Check-in baggage: ${formatBaggage(checkInBaggage)}`,
      ),
    ];
  },
};

const hotel = {
  resultsRoute: 'HotelResults',
  buildCriteria: ({ stay, rooms }, { details }) => ({
    destination: details ? createPlace('hotel', details.hotel) : createPlace('city', stay.city),
    checkIn: stay.checkIn,
    checkOut: stay.checkOut,
    rooms,
    nationality: 'IN',
  }),
  getDate: criteria => criteria.checkIn,
  getOfferKey: ({ details, cancellationPolicy }) =>
    [
      details.hotelId,
      details.roomName,
      details.mealPlan,
      describeCancellation({ cancellationPolicy }).isFree,
    ].join(),
  describe: details => ({
    title: details.hotel.name,
    caption: joinParts(
      formatDateRange(details.checkIn, details.checkOut),
      MEAL_PLAN_LABELS[details.mealPlan],
    ),
  }),
  listEvents(details) {
    const { name, starCount, address, checkInTime, checkOutTime } = details.hotel;
    const lines = [
      joinParts(starCount > 0 && `${starCount} star`, address),
      joinParts(
        formatNights(details),
        details.roomName,
        MEAL_PLAN_LABELS[details.mealPlan],
        formatOccupancy(details.rooms),
      ),
      details.feesAtHotel.length > 0 && `To pay at the hotel: ${formatFees(details.feesAtHotel)}`,
    ];
    return [
      {
        date: details.checkIn,
        time: `From ${checkInTime}`,
        title: `Check in at ${name}`,
        lines: lines.filter(Boolean),
      },
      {
        date: details.checkOut,
        time: `By ${checkOutTime}`,
        title: `Check out of ${name}`,
        lines: [],
      },
    ];
  },
};

const transfer = {
  resultsRoute: 'TransferResults',
  buildCriteria({ stay, date, counts, hotelItem, landing }, { criteria: { direction, time } }) {
    const travellerCount = counts.adultCount + counts.childCount;
    return {
      direction,
      airportCode: stay.city.airportCode,
      place: hotelItem
        ? createPlace('hotel', hotelItem.details.hotel)
        : createPlace('city', stay.city),
      ...(direction === 'from_airport' && landing ? landing : { date, time }),
      travellerCount,
      luggageCount: travellerCount,
    };
  },
  getDate: criteria => criteria.date,
  getOfferKey: ({ details }) => details.vehicle.className,
  describe: details => ({
    title: details.direction === 'from_airport' ? 'Airport to hotel' : 'Hotel to airport',
    caption: joinParts(formatStart(details.pickupAt), details.vehicle.className),
  }),
  listEvents: details => [
    createEvent(
      details.pickupAt,
      `Transfer from ${details.pickupName} to ${details.dropName}`,
      joinParts(details.vehicle.className, `About ${formatDuration(details.durationMinutes)}`),
    ),
  ],
};

function buildActivityOptions(item, criteria, details) {
  const { optionName, startsAt, tickets } = item.details.selection;
  const option = details.options.find(({ name }) => name === optionName);
  const startTime = option?.startTimes.find(
    time => formatLocalTime(time) === formatLocalTime(startsAt),
  );
  if (!startTime) {
    return null;
  }
  const { adultCount, childCount } = criteria;
  const isSameParty =
    adultCount === item.criteria.adultCount && childCount === item.criteria.childCount;
  const countTickets = ({ id, name }) =>
    isSameParty
      ? tickets.find(ticket => ticket.name === name)?.count
      : { adult: adultCount, child: childCount }[id];
  return {
    optionId: option.id,
    startsAt: startTime,
    ticketCounts: Object.fromEntries(
      option.ticketTypes.map(type => [type.id, countTickets(type) ?? 0]),
    ),
  };
}

const activity = {
  resultsRoute: 'ActivityResults',
  buildCriteria: ({ stay, date, counts }) => ({
    city: createPlace('city', stay.city),
    // A shorter stay moves the activity to its last day.
    date: getDateDifference(date, stay.checkOut) < 0 ? stay.checkOut : date,
    adultCount: counts.adultCount,
    childCount: counts.childCount,
  }),
  getDate: criteria => criteria.date,
  getOfferKey: ({ details }) => details.activityId,
  buildOptions: buildActivityOptions,
  describe: details => ({
    title: details.title,
    caption: joinParts(
      formatStart(details.selection.startsAt),
      formatDuration(details.durationMinutes),
    ),
  }),
  listEvents: ({ title, selection, durationMinutes, meetingPoint }) => [
    createEvent(
      selection.startsAt,
      title,
      joinParts(
        selection.optionName,
        formatDuration(durationMinutes),
        formatTickets(selection.tickets),
      ),
      `Meet at ${meetingPoint}`,
    ),
  ],
};

/** @type {Record<string, ItemProduct>} */
const ITEM_PRODUCTS = { flight, hotel, transfer, activity };

export function describeItem({ product, details }) {
  return ITEM_PRODUCTS[product].describe(details);
}

export default ITEM_PRODUCTS;

// Turns search results into proposals. Of an offer's amounts, only its selling price is copied.
import { describeCancellation } from '../../utils/cancellation';
import { formatDate, formatDuration, formatLocalTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import {
  CABIN_LABELS,
  formatBaggage,
  formatDayOffset,
  formatFlightNumber,
  formatSearchDates,
  formatSearchRoute,
  formatStops,
  formatTravellerCounts,
} from '../Flights/labels';
import { isPaired } from '../Flights/results/combinations';
import {
  formatFees,
  formatNights,
  formatStay,
  HOTEL_TYPE_LABELS,
  MEAL_PLAN_LABELS,
} from '../Hotels/labels';

function formatJourney({ segments, durationMinutes }) {
  const { departure } = segments[0];
  const { arrival } = segments.at(-1);
  return joinParts(
    formatDate(departure.time, 'D MMM'),
    `${departure.airportCode} ${formatLocalTime(departure.time)} to ${arrival.airportCode} ${formatLocalTime(arrival.time)}${formatDayOffset(departure, arrival)}`,
    formatDuration(durationMinutes),
    formatStops(segments),
  );
}

function describeFlightOffer(offer) {
  const { journeys } = offer.details;
  const { segments, cabinBaggage, checkInBaggage, isRefundable, isMealIncluded } = journeys[0];
  return {
    key: offer.id,
    title: `${segments[0].airlineName} ${segments.map(formatFlightNumber).join(', ')}`,
    lines: [
      ...journeys.map(formatJourney),
      joinParts(
        `Cabin bag: ${formatBaggage(cabinBaggage)}`,
        `Check-in bag: ${formatBaggage(checkInBaggage)}`,
        isMealIncluded && 'Meal included',
        isRefundable !== null && (isRefundable ? 'Refundable' : 'Non-refundable'),
        isPaired(offer) && 'Only with its return flight',
      ),
    ],
    sellPaise: offer.sellPaise,
  };
}

/** `offers` cover one leg of the search, or all of them. */
export function createFlightProposal(criteria, offers) {
  const legs = offers[0].details.journeys.map(({ legIndex }) => criteria.legs[legIndex]);
  return {
    title: formatSearchRoute({ legs }),
    subtitle: joinParts(
      formatSearchDates({ legs }),
      formatTravellerCounts(criteria),
      CABIN_LABELS[criteria.cabinClass],
    ),
    priceNote: 'Each price is for all travellers, taxes included.',
    options: offers.map(describeFlightOffer),
  };
}

function describeHotelOffer(offer) {
  const { hotel, roomName, mealPlan, feesAtHotel } = offer.details;
  return {
    key: offer.id,
    title: hotel.name,
    lines: [
      joinParts(
        hotel.starCount > 0 && `${hotel.starCount} star`,
        HOTEL_TYPE_LABELS[hotel.type],
        hotel.areaName ?? hotel.cityName,
      ),
      joinParts(roomName, MEAL_PLAN_LABELS[mealPlan], describeCancellation(offer).text),
      feesAtHotel.length > 0 && `To pay at the hotel: ${formatFees(feesAtHotel)}`,
    ].filter(Boolean),
    sellPaise: offer.sellPaise,
  };
}

export function createHotelProposal(criteria, offers) {
  return {
    title: `Stays in ${offers[0].details.hotel.cityName}`,
    subtitle: formatStay(criteria),
    priceNote: `Each price is the total for ${formatNights(criteria)}, taxes included.`,
    options: offers.map(describeHotelOffer),
  };
}

// What a confirmed flight's journeys mean for check-in, reminders and reissue.
import moment from 'moment';

import { listPartIndexes } from '../../../utils/bookings';
import { getNow } from '../../../utils/clock';
import { formatDate, formatLocalTime, getLocalDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { formatFlightNumber } from '../labels';

const CHECK_IN_OPENING_HOURS = 48;
const CHECK_IN_CLOSING_HOURS = 1;
const TRIP_REMINDER_HOURS = 24;

/** Keeps the airport's UTC offset. */
const subtractHours = (dateTime, hourCount) =>
  moment.parseZone(dateTime).subtract(hourCount, 'hours').format();

export const formatLocalDateTime = dateTime =>
  `${formatDate(dateTime)}, ${formatLocalTime(dateTime)}`;

function getCheckInState({ airline, opensAt, closesAt }) {
  if (getNow() > Date.parse(closesAt)) {
    return 'closed';
  }
  if (!airline?.checkInUrl) {
    return 'unavailable';
  }
  return getNow() < Date.parse(opensAt) ? 'upcoming' : 'open';
}

/** The first flight of each journey that stands, with its airline and check-in window. */
export function listDepartures(booking, airlines = []) {
  return listPartIndexes(booking).map(partIndex => {
    const { segments } = booking.details.journeys[partIndex];
    const [segment] = segments;
    const departure = {
      partIndex,
      segment,
      route: `${segment.departure.city} to ${segments.at(-1).arrival.city}`,
      airline: airlines.find(airline => airline.code === segment.airlineCode),
      opensAt: subtractHours(segment.departure.time, CHECK_IN_OPENING_HOURS),
      closesAt: subtractHours(segment.departure.time, CHECK_IN_CLOSING_HOURS),
    };
    return { ...departure, checkInState: getCheckInState(departure) };
  });
}

export function listFlightReminders(booking, { airlines }) {
  return listDepartures(booking, airlines).flatMap(
    ({ partIndex, segment, route, airline, opensAt }) => {
      const text = joinParts(
        formatFlightNumber(segment),
        formatLocalDateTime(segment.departure.time),
      );
      const tripAt = Date.parse(subtractHours(segment.departure.time, TRIP_REMINDER_HOURS));
      return [
        { name: `trip-${partIndex}`, title: `Tomorrow: ${route}`, text, at: tripAt },
        airline?.checkInUrl && {
          name: `check-in-${partIndex}`,
          title: `Web check-in is open: ${route}`,
          text,
          at: Date.parse(opensAt),
        },
      ].filter(Boolean);
    },
  );
}

/** @type {import('../../../products').ProductReissue} */
export const FLIGHT_REISSUE = {
  getPartDate: (booking, partIndex) =>
    getLocalDate(booking.details.journeys[partIndex].segments[0].departure.time),

  buildCriteria(booking, partIndex, date) {
    const { segments, cabinClass } = booking.details.journeys[partIndex];
    const countTravellers = type =>
      booking.travellers.filter(
        traveller =>
          traveller.type === type && listPartIndexes(booking, traveller.index).includes(partIndex),
      ).length;
    return {
      legs: [
        {
          origin: segments[0].departure.airportCode,
          destination: segments.at(-1).arrival.airportCode,
          date,
        },
      ],
      adultCount: Math.max(1, countTravellers('adult')),
      childCount: countTravellers('child'),
      infantCount: countTravellers('infant'),
      cabinClass,
      fareTypes: [],
    };
  },
};

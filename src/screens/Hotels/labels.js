import {
  formatDate,
  formatDateRange,
  formatIndiaTime,
  formatLocalTime,
  getDateDifference,
} from '../../utils/dates';
import sumField from '../../utils/sumField';
import { formatCount, joinParts } from '../../utils/text';

export const HOTEL_TYPE_LABELS = {
  homestay: 'Homestay',
  budget: 'Budget',
  hotel: 'Hotel',
  heritage: 'Heritage',
  luxury_resort: 'Luxury resort',
  cottage: 'Cottage',
  apartment: 'Apartment',
  lodge: 'Lodge',
  motel: 'Motel',
};

export const MEAL_PLAN_LABELS = {
  room_only: 'Room only',
  breakfast: 'Breakfast',
  half_board: 'Breakfast and dinner',
  full_board: 'All meals',
  all_inclusive: 'All inclusive',
};

export function formatNights({ checkIn, checkOut }) {
  return formatCount(getDateDifference(checkIn, checkOut), 'night');
}

/** `1 room · 2 adults, 1 child` */
export function formatOccupancy(rooms) {
  const adultCount = sumField(rooms, 'adultCount');
  const childCount = rooms.flatMap(room => room.childAges).length;
  const guests =
    formatCount(adultCount, 'adult') +
    (childCount ? `, ${formatCount(childCount, 'child', 'children')}` : '');
  return joinParts(formatCount(rooms.length, 'room'), guests);
}

export function formatStay(stay) {
  return joinParts(formatDateRange(stay.checkIn, stay.checkOut), formatOccupancy(stay.rooms));
}

/** `Tourism fee AED 45` */
export function formatFees(fees) {
  return fees.map(({ label, currency, amount }) => `${label} ${currency} ${amount}`).join(', ');
}

/** A deadline, which the server gives with the hotel's UTC offset, in the hotel's time and in IST. */
export function formatDeadline(instant) {
  const hotelTime = `${formatDate(instant, 'D MMM')}, ${formatLocalTime(instant)}`;
  const indiaTime = formatIndiaTime(instant);
  return hotelTime === indiaTime
    ? `${indiaTime} IST`
    : `${hotelTime} hotel time (${indiaTime} IST)`;
}

/** `Tue, 12 Jan`, which in a narrow column breaks only after the weekday. */
export function formatStayDate(date) {
  return formatDate(date, 'ddd, D\u00A0MMM');
}

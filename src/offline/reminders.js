import moment from 'moment';

import { getProduct } from '../products';
import { formatDate, formatIndiaTime } from '../utils/dates';
import { formatParty, joinParts } from '../utils/text';

function listBookingReminders(booking, context) {
  const productReminders = getProduct(booking.product).listReminders?.(booking, context);
  const tripReminder = {
    name: 'trip',
    title: `Tomorrow: ${booking.title}`,
    text: joinParts(formatDate(booking.travelDate), booking.caption),
    at: moment(booking.startsAt).subtract(24, 'hours').valueOf(),
  };
  const deadlineReminder = booking.freeCancelUntil && {
    name: 'free-cancellation',
    title: `Free cancellation ends soon: ${booking.title}`,
    text: `Until ${formatIndiaTime(booking.freeCancelUntil)} IST`,
    at: moment(booking.freeCancelUntil).subtract(24, 'hours').valueOf(),
  };

  return [...(productReminders ?? [tripReminder]), deadlineReminder]
    .filter(Boolean)
    .map(({ name, title, text, at }) => ({
      id: `${booking.id}:${name}`,
      bookingId: booking.id,
      title,
      body: joinParts(text, formatParty(booking.travellers)),
      at,
    }));
}

/** @returns {import('../device').Reminder[]} */
export default function listReminders(bookings, context) {
  return bookings.flatMap(booking => listBookingReminders(booking, context));
}

import { useQueryClient } from '@tanstack/react-query';

import { useBookingPages, useTravelDates } from '../../api/bookings';
import { listStoredBookings } from '../../api/storedBookings';
import { formatName } from '../../utils/text';

const normalizeText = text => text.toLowerCase().replace(/[^a-z0-9]/g, '');

function isMatch(booking, { product, status, travelDate, text = '' }) {
  const { reference, pnr, contactMobile, travellers } = booking;
  const searchedText = normalizeText(
    [reference, pnr, contactMobile, ...travellers.map(formatName)].join(''),
  );
  return (
    (!product || booking.product === product) &&
    (status ? booking.status === status : booking.status !== 'failed') &&
    (!travelDate || booking.travelDates.includes(travelDate)) &&
    text.split(/\s+/).every(word => searchedText.includes(normalizeText(word)))
  );
}

/** The stored bookings that match, if `query` has no data and cannot get any. */
function useStoredMatches(query, filters) {
  const queryClient = useQueryClient();
  const isUnavailable = query.data === undefined && (query.isPaused || query.isError);
  return isUnavailable
    ? listStoredBookings(queryClient).filter(booking => isMatch(booking, filters))
    : [];
}

/** The list's query for a <PagedList>. Without the server, its rows are the stored bookings. */
export default function useBookingList(filters) {
  const query = useBookingPages(filters);
  const items = useStoredMatches(query, filters).sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  return items.length > 0 ? { ...query, data: { pages: [{ items }] } } : query;
}

/** The calendar's query, and the dates to mark. Without the server, those are the stored bookings'. */
export function useMarkedDates(monthStart, filters) {
  const query = useTravelDates(monthStart, filters);
  const storedDates = useStoredMatches(query, filters).flatMap(booking => booking.travelDates);
  return { query, dates: query.data ?? storedDates };
}

import BookingRow from '../../components/BookingRow';
import PagedList from '../../components/PagedList';
import { formatRelativeDate, ISO_DATE, formatIndiaTime } from '../../utils/dates';
import useBookingList from './useBookingList';

const renderRow = booking => <BookingRow booking={booking} hasPrice />;

const getSectionTitle = booking =>
  `Booked ${formatRelativeDate(formatIndiaTime(booking.createdAt, ISO_DATE))}`;

/** The bookings that match `filters`, newest first. Other props go to <PagedList>. */
export default function BookingList({ filters, ...listProps }) {
  return (
    <PagedList
      query={useBookingList(filters)}
      renderRow={renderRow}
      getSectionTitle={getSectionTitle}
      {...listProps}
    />
  );
}

import { useBooking } from '../../api/bookings';
import CustomerViewButton from '../../components/CustomerViewButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { getProduct } from '../../products';
import BookingActions from './BookingActions';
import BookingSkeleton from './BookingSkeleton';
import ChangeNotices from './ChangeNotices';
import ContactDetailsCard from './ContactDetailsCard';
import HistoryCard from './HistoryCard';
import PackageLink from './PackageLink';
import PriceCard from './PriceCard';
import RefundTrackers from './RefundTrackers';
import StatusNotice from './StatusNotice';
import StatusReceipt from './StatusReceipt';

function BookingContent({ booking }) {
  const { BookingSection } = getProduct(booking.product);

  return (
    <>
      <StatusReceipt booking={booking} />
      <StatusNotice booking={booking} />
      {booking.packageId && <PackageLink packageId={booking.packageId} />}
      <ChangeNotices booking={booking} />
      {BookingSection && <BookingSection booking={booking} />}
      <RefundTrackers booking={booking} />
      <BookingActions booking={booking} />
      <PriceCard booking={booking} />
      <ContactDetailsCard booking={booking} />
      <HistoryCard booking={booking} />
    </>
  );
}

/** Params: `{bookingId}`. */
export default function BookingDetailScreen({ route }) {
  const bookingQuery = useBooking(route.params.bookingId);

  return (
    <Screen
      title="Booking"
      subtitle={bookingQuery.data?.reference}
      actions={<CustomerViewButton />}
      onRefresh={bookingQuery.refetch}
    >
      <QueryContent query={bookingQuery} skeleton={<BookingSkeleton />}>
        {booking => <BookingContent booking={booking} />}
      </QueryContent>
    </Screen>
  );
}

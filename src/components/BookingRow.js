import { useNavigation } from '@react-navigation/native';

import PRODUCTS from '../constants/products';
import { describeStatus } from '../utils/bookingStatus';
import { formatRelativeDate } from '../utils/dates';
import { formatParty, joinParts } from '../utils/text';
import AmountRow from './AmountRow';
import Pill from './Pill';
import Price from './Price';

/** A booking summary in any list. It opens Booking Detail. `status` is the props of its <Pill>. */
export default function BookingRow({
  booking,
  subtitle,
  status = describeStatus(booking),
  hasPrice,
}) {
  const navigation = useNavigation();

  return (
    <AmountRow
      icon={PRODUCTS[booking.product].icon}
      title={booking.title}
      subtitle={
        subtitle ??
        joinParts(
          formatRelativeDate(booking.travelDate),
          booking.caption,
          formatParty(booking.travellers),
          booking.packageId && 'Package',
        )
      }
      amount={
        hasPrice && (
          <Price paise={booking.customerTotalPaise} isTrade={Boolean(booking.packageId)} />
        )
      }
      status={<Pill {...status} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

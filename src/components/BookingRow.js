import { useNavigation } from '@react-navigation/native';

import PRODUCTS from '../constants/products';
import { describeStatus } from '../utils/bookingStatus';
import { formatRelativeDate } from '../utils/dates';
import { formatParty, joinParts } from '../utils/text';
import Column from './Column';
import ListRow from './ListRow';
import Pill from './Pill';
import Price from './Price';

/** A booking summary in any list. It opens Booking Detail. */
export default function BookingRow({ booking, subtitle, hasPrice }) {
  const navigation = useNavigation();

  return (
    <ListRow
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
      trailing={
        <Column align="flex-end" gap="xs">
          {hasPrice && (
            <Price paise={booking.customerTotalPaise} isTrade={Boolean(booking.packageId)} />
          )}
          <Pill {...describeStatus(booking)} />
        </Column>
      }
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

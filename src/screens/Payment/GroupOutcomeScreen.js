import { isUnfinished, useBookingGroup } from '../../api/bookingGroups';
import ActionBar from '../../components/ActionBar';
import BookingRow from '../../components/BookingRow';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Receipt from '../../components/Receipt';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useSearchAgain from '../../hooks/useSearchAgain';
import { getFailureReason } from '../../utils/bookingStatus';

function describeOutcome({ bookings, paidAt }) {
  const failedBookings = bookings.filter(booking => booking.status === 'failed');
  if (bookings.some(isUnfinished)) {
    return {
      banner: { tone: 'warning', title: 'Confirming', isPending: true },
      message: 'You can leave this screen. If a booking fails, its money returns to your balance.',
    };
  }
  if (failedBookings.length === 0) {
    return {
      banner: { tone: 'success', title: 'Confirmed' },
      message: 'Open each booking for its ticket.',
    };
  }
  if (failedBookings.length < bookings.length) {
    return {
      banner: { tone: 'warning', icon: 'alert-circle', title: 'Partly confirmed' },
      message:
        'The money for what failed is back in your balance. Rebook it, or open the confirmed booking to cancel that too.',
    };
  }
  return {
    banner: { tone: 'error', title: 'Not booked' },
    message: paidAt ? 'The full amount is back in your balance.' : 'Nothing was charged.',
  };
}

function Outcome({ group }) {
  const searchAgain = useSearchAgain();
  const { banner, message } = describeOutcome(group);
  const failedBookings = group.bookings.filter(booking => booking.status === 'failed');

  return (
    <>
      <Receipt {...banner}>
        <Text color="textMuted">{message}</Text>
      </Receipt>
      <ListCard>
        {group.bookings.map(booking => (
          <BookingRow key={booking.id} booking={booking} hasPrice />
        ))}
      </ListCard>
      {failedBookings.map(booking => (
        <Notice
          key={booking.id}
          tone="error"
          title={`${booking.title}:`}
          action={{ title: 'Rebook', onPress: () => searchAgain(booking) }}
        >
          {getFailureReason(booking)}
        </Notice>
      ))}
    </>
  );
}

/** What became of a group of several bookings, each of which can fail alone. Params: `{groupId}`. */
export default function GroupOutcomeScreen({ navigation, route }) {
  const groupQuery = useBookingGroup(route.params.groupId);

  return (
    <Screen
      title="Your bookings"
      subtitle={groupQuery.data?.title}
      footer={<ActionBar title="Done" isAvailableOffline onPress={navigation.goBack} />}
    >
      <QueryContent query={groupQuery}>{group => <Outcome group={group} />}</QueryContent>
    </Screen>
  );
}

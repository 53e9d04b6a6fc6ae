import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice';
import useSearchAgain from '../../hooks/useSearchAgain';
import { useIsTradePriceHidden } from '../../store/preferences';
import { formatAddOn } from '../../utils/addOns';
import { getFailureReason } from '../../utils/bookingStatus';
import { formatPaise } from '../../utils/money';

function FailureNotice({ booking }) {
  const searchAgain = useSearchAgain();
  const isTradePriceHidden = useIsTradePriceHidden();
  const wasPaid = booking.events.some(event => event.status === 'pending_payment');
  const refundText = isTradePriceHidden ? 'The full amount' : formatPaise(booking.payablePaise);
  const sentences = [
    getFailureReason(booking),
    !isTradePriceHidden &&
      booking.changedNetPaise &&
      `The net is now ${formatPaise(booking.changedNetPaise)}.`,
    wasPaid ? `${refundText} is back in your balance.` : 'Nothing was charged.',
  ];

  return (
    <Notice
      tone="error"
      action={!booking.packageId && { title: 'Rebook', onPress: () => searchAgain(booking) }}
    >
      {sentences.filter(Boolean).join(' ')}
    </Notice>
  );
}

/** What the booking's status means for the agent's money, and what to do next. */
export default function StatusNotice({ booking }) {
  const navigation = useNavigation();
  const failedAddOns = booking.addOns.filter(addOn => addOn.isFailed);

  switch (booking.status) {
    case 'held':
      return (
        <Notice
          icon="timer-sand"
          action={{
            title: 'Pay',
            onPress: () => navigation.navigate('Payment', { groupId: booking.groupId }),
          }}
        >
          This is not booked until you pay.
        </Notice>
      );
    case 'pending_payment':
      return (
        <Notice tone="info">
          You can leave this screen. If the booking fails, the money returns to your balance.
        </Notice>
      );
    case 'failed':
      return <FailureNotice booking={booking} />;
    default:
      return (
        failedAddOns.length > 0 && (
          <Notice>
            Could not be added, and refunded: {failedAddOns.map(formatAddOn).join(', ')}.
          </Notice>
        )
      );
  }
}

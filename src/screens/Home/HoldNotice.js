import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice';
import useSecondsUntil from '../../hooks/useSecondsUntil';
import { formatCountdown } from '../../utils/dates';

export default function HoldNotice({ booking }) {
  const navigation = useNavigation();
  const secondsLeft = useSecondsUntil(booking.holdExpiresAt);
  const openPayment = () => navigation.navigate('Payment', { groupId: booking.groupId });

  return (
    secondsLeft > 0 && (
      <Notice
        icon="timer-sand"
        title={`${booking.title}:`}
        action={{ title: 'Pay', label: `Pay for ${booking.title}`, onPress: openPayment }}
      >
        {formatCountdown(secondsLeft)} left to pay
      </Notice>
    )
  );
}

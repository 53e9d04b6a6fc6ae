import Text from '../../components/Text';
import { formatCountdown } from '../../utils/dates';

export default function QuoteExpiry({ secondsLeft, isExpired }) {
  return (
    <Text variant="caption" color={isExpired ? 'error' : 'textMuted'} align="center">
      {isExpired
        ? 'These amounts have expired.'
        : `These amounts hold for ${formatCountdown(secondsLeft)}`}
    </Text>
  );
}

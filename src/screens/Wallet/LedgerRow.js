import { useNavigation } from '@react-navigation/native';

import AmountRow from '../../components/AmountRow';
import Pill from '../../components/Pill';
import Price from '../../components/Price';
import { formatIndiaTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { ENTRY_TYPES, STATE_PILLS } from './ledgerLabels';

const PENDING_NOTES = { topup: 'Waiting for the bank', cash_deposit: 'Waiting for approval' };

function getDestination({ type, bookingId, sourceId }) {
  if (bookingId) {
    return ['BookingDetail', { bookingId }];
  }
  return { topup: ['TopUpResult', { topUpId: sourceId }], cash_deposit: ['DepositClaims'] }[type];
}

export default function LedgerRow({ entry }) {
  const navigation = useNavigation();
  const { icon, title } = ENTRY_TYPES[entry.type];
  // A description is a subject, optionally followed by its reference.
  const [subject, ...references] = entry.description.split(' · ');
  const isPending = entry.state === 'pending';
  const isSettled = entry.state === 'settled';
  const destination = getDestination(entry);
  return (
    <AmountRow
      icon={isPending ? 'clock-outline' : icon}
      title={title ?? subject}
      subtitle={joinParts(
        formatIndiaTime(entry.createdAt, 'HH:mm'),
        ...references,
        isPending && PENDING_NOTES[entry.type],
      )}
      amount={
        <Price
          paise={entry.amountPaise}
          isTrade
          isSigned={isSettled}
          color={isSettled && entry.amountPaise > 0 ? 'success' : 'text'}
        />
      }
      status={
        isSettled ? (
          <Price paise={entry.balanceAfterPaise} isTrade variant="caption" color="textMuted" />
        ) : (
          <Pill {...STATE_PILLS[entry.state]} />
        )
      }
      onPress={destination && (() => navigation.navigate(...destination))}
    />
  );
}

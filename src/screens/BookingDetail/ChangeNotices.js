import { useNavigation } from '@react-navigation/native';

import { useAcknowledgeScheduleChange } from '../../api/bookings';
import Notice from '../../components/Notice';
import { getProduct } from '../../products';
import { getNow } from '../../utils/clock';
import { formatIndiaTime } from '../../utils/dates';
import { showErrorToast } from '../../utils/toast';
import { CHANGE_NOUNS } from './changeLabels';

/** A schedule change, the latest change if it is pending or refused, and a free-cancellation deadline. */
export default function ChangeNotices({ booking }) {
  const navigation = useNavigation();
  const acknowledgement = useAcknowledgeScheduleChange(booking.id);
  const { supplierNoun, formatDeadline } = getProduct(booking.product);
  const { scheduleChangedAt, freeCancelUntil } = booking;
  // The tier has the same instant, with the UTC offset of the place.
  const freeCancelTier = booking.terms.cancellationPolicy?.find(
    tier => Date.parse(tier.startsAt) === Date.parse(freeCancelUntil),
  );
  const change = booking.changes.at(-1);

  if (booking.status !== 'confirmed') {
    return null;
  }
  return (
    <>
      {scheduleChangedAt && (
        <Notice
          icon="clock-alert-outline"
          title="New timings."
          action={{
            title: 'Got it',
            onPress: () =>
              acknowledgement.mutate(undefined, { onError: error => showErrorToast(error) }),
          }}
        >
          The {supplierNoun} changed the schedule. Tell your customer.
        </Notice>
      )}
      {change?.state === 'requested' && (
        <Notice tone="info" icon="progress-clock">
          Waiting for the {supplierNoun} to confirm the {CHANGE_NOUNS[change.kind]}. The booking
          stands as shown until then.
        </Notice>
      )}
      {change?.state === 'rejected' && (
        <Notice
          tone="error"
          action={{
            title: 'Get help',
            onPress: () => navigation.navigate('Help', { bookingId: booking.id }),
          }}
        >
          The {supplierNoun} refused the {CHANGE_NOUNS[change.kind]}. The booking stands, and the
          attempt cost nothing.
        </Notice>
      )}
      {Date.parse(freeCancelUntil) > getNow() && (
        <Notice tone="success" icon="calendar-check-outline">
          Free cancellation until{' '}
          {formatDeadline?.(freeCancelTier?.startsAt ?? freeCancelUntil, booking.details) ??
            `${formatIndiaTime(freeCancelUntil)} IST`}
        </Notice>
      )}
    </>
  );
}

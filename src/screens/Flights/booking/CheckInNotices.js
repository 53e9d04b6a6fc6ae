import { useAirlines } from '../../../api/flights';
import Notice from '../../../components/Notice';
import { showErrorToast } from '../../../utils/toast';
import { formatLocalDateTime, listDepartures } from './journeys';
import useCheckIn, { CHECK_IN_MESSAGES } from './useCheckIn';

/** A prompt for each journey whose web check-in is open now. */
export default function CheckInNotices({ booking }) {
  const departures = listDepartures(booking, useAirlines().data?.items);
  const checkIn = useCheckIn(booking.id);
  const onError = error => showErrorToast(error, CHECK_IN_MESSAGES);

  return departures
    .filter(({ checkInState }) => booking.status === 'confirmed' && checkInState === 'open')
    .map(({ partIndex, route, closesAt }) => (
      <Notice
        key={partIndex}
        tone="info"
        icon="airplane-check"
        action={{ title: 'Check in', onPress: () => checkIn.mutate(partIndex, { onError }) }}
      >
        Web check-in {departures.length > 1 && `for ${route} `}closes{' '}
        {formatLocalDateTime(closesAt)}
      </Notice>
    ));
}

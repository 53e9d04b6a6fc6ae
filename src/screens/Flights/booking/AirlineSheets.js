import { useAirlines } from '../../../api/flights';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryContent from '../../../components/QueryContent';
import Sheet from '../../../components/Sheet';
import { RowsSkeleton } from '../../../components/Skeleton';
import useCallPhone from '../../../hooks/useCallPhone';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatLocalDateTime, listDepartures } from './journeys';
import useCheckIn, { CHECK_IN_MESSAGES } from './useCheckIn';

function describeCheckIn({ checkInState, opensAt, closesAt }) {
  return {
    upcoming: `Opens ${formatLocalDateTime(opensAt)}`,
    open: `Open until ${formatLocalDateTime(closesAt)}`,
    closed: 'Closed. Check in at the airport.',
    unavailable: 'This airline has no web check-in.',
  }[checkInState];
}

function AirlineContacts({ booking, airlines }) {
  const callPhone = useCallPhone();
  const segments = booking.details.journeys.flatMap(journey => journey.segments);
  const namesByCode = new Map(segments.map(segment => [segment.airlineCode, segment.airlineName]));

  return (
    <ListCard>
      {[...namesByCode].map(([code, name]) => {
        const phone = airlines.find(airline => airline.code === code)?.phone;
        return (
          <ListRow
            key={code}
            icon="phone-outline"
            title={phone ? `Call ${name}` : name}
            subtitle={phone ?? 'We have no number for this airline. Use Get help.'}
            onPress={phone ? () => callPhone(phone) : undefined}
          />
        );
      })}
    </ListCard>
  );
}

export function AirlineContactSheet({ booking, title, onClose }) {
  return (
    <Sheet title={title} subtitle={booking.pnr && `Quote PNR ${booking.pnr}`} onClose={onClose}>
      <QueryContent query={useAirlines()} skeleton={<RowsSkeleton rowCount={1} />}>
        {({ items }) => <AirlineContacts booking={booking} airlines={items} />}
      </QueryContent>
    </Sheet>
  );
}

export function CheckInSheet({ booking, title, onClose }) {
  const checkIn = useCheckIn(booking.id);

  function renderDeparture(departure) {
    const { partIndex, route, checkInState } = departure;
    return (
      <ListRow
        key={partIndex}
        icon="airplane-takeoff"
        title={route}
        subtitle={describeCheckIn(departure)}
        trailing={
          checkInState === 'open' && (
            <Button
              title="Check in"
              isSmall
              isLoading={checkIn.isPending && checkIn.variables === partIndex}
              onPress={() => checkIn.mutate(partIndex, { onSuccess: onClose })}
            />
          )
        }
      />
    );
  }

  return (
    <Sheet
      title={title}
      subtitle="Free, on the airline’s site. We copy the PNR for you."
      onClose={onClose}
    >
      <QueryContent query={useAirlines()} skeleton={<RowsSkeleton rowCount={2} />}>
        {({ items }) => (
          <>
            <ListCard>{listDepartures(booking, items).map(renderDeparture)}</ListCard>
            {checkIn.error && (
              <Notice tone="error">{getErrorMessage(checkIn.error, CHECK_IN_MESSAGES)}</Notice>
            )}
            <AirlineContacts booking={booking} airlines={items} />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}

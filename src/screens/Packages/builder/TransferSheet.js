import { useState } from 'react';

import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Notice from '../../../components/Notice';
import SegmentedControl from '../../../components/SegmentedControl';
import TimeField from '../../../components/TimeField';
import { formatDate, formatLocalTime } from '../../../utils/dates';
import { createSlot, findItem, getLanding } from '../draft';
import { getFlightEnds } from '../itemProducts';

const DIRECTIONS = [
  { value: 'from_airport', label: 'Airport to hotel' },
  { value: 'to_airport', label: 'Hotel to airport' },
];

/** Asks for a transfer's direction and time. A pickup at the airport follows the flight, if any. */
export default function TransferSheet({ draft, stay, index, onPick, onClose }) {
  const hasArrival = findItem(draft, 'transfer', stay.key)?.criteria.direction === 'from_airport';
  const [direction, setDirection] = useState(hasArrival ? 'to_airport' : 'from_airport');
  const [time, setTime] = useState('10:00');
  const isArrival = direction === 'from_airport';
  const landing = isArrival && getLanding(draft, stay.key);
  const onwardFlight = findItem(draft, 'flight', draft.destinations[index + 1]?.key ?? null);

  function showVehicles() {
    onClose();
    onPick(createSlot('transfer', stay.key, { criteria: { direction, time } }));
  }

  return (
    <ConfirmSheet
      title={`Transfer in ${stay.city.name}`}
      confirmTitle="See vehicles"
      onConfirm={showVehicles}
      onClose={onClose}
    >
      <SegmentedControl
        label="Direction"
        options={DIRECTIONS}
        value={direction}
        onChange={setDirection}
      />
      {landing ? (
        <Notice tone="info" icon="airplane-landing">
          The driver meets the flight that lands at {landing.time} on {formatDate(landing.date)}.
        </Notice>
      ) : (
        <Card>
          <TimeField
            label={isArrival ? 'Landing time' : 'Pickup time'}
            time={time}
            caption={formatDate(isArrival ? stay.checkIn : stay.checkOut)}
            hasChevron
            onChange={setTime}
          />
        </Card>
      )}
      {!isArrival && onwardFlight && (
        <Notice tone="info" icon="airplane-takeoff">
          The flight leaves at {formatLocalTime(getFlightEnds(onwardFlight.details).departure.time)}
          . Allow for the drive and for check-in.
        </Notice>
      )}
    </ConfirmSheet>
  );
}

import { useState } from 'react';

import AirportSheet from '../../../components/AirportSheet';
import Card from '../../../components/Card';
import DateField from '../../../components/DateField';
import Divider from '../../../components/Divider';
import OptionSheet from '../../../components/OptionSheet';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import { CABIN_LABELS, CABIN_OPTIONS, getCity } from '../../Flights/labels';
import { formatOccupancy } from '../../Hotels/labels';
import RoomsSheet from '../../Hotels/RoomsSheet';

/** What every item shares. The flight fields appear with the first flight. */
export default function TripCard({ draft, onChange }) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const update = fields => onChange({ ...draft, ...fields });

  return (
    <Card gap="sm">
      <Row align="flex-start">
        <DateField
          label="Starts"
          date={draft.startDate}
          onChange={startDate => update({ startDate })}
          isFlexible
        />
        <SearchField
          label="Rooms and guests"
          value={formatOccupancy(draft.rooms)}
          align="right"
          isFlexible
          onPress={() => setOpenSheet('rooms')}
        />
      </Row>
      {draft.homeAirportCode && (
        <>
          <Divider />
          <Row align="flex-start">
            <SearchField
              label="Home airport"
              value={`${getCity(draft.homeAirportCode)} (${draft.homeAirportCode})`}
              isFlexible
              onPress={() => setOpenSheet('airport')}
            />
            <SearchField
              label="Cabin"
              value={CABIN_LABELS[draft.cabinClass]}
              align="right"
              isFlexible
              onPress={() => setOpenSheet('cabin')}
            />
          </Row>
        </>
      )}
      {openSheet === 'rooms' && (
        <RoomsSheet
          rooms={draft.rooms}
          onChange={rooms => update({ rooms })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'airport' && (
        <AirportSheet
          title="Home airport"
          onSelect={({ code }) => update({ homeAirportCode: code })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cabin' && (
        <OptionSheet
          title="Cabin"
          options={CABIN_OPTIONS}
          value={draft.cabinClass}
          onChange={cabinClass => update({ cabinClass })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

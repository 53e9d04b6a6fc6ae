import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import CountrySheet from '../../components/CountrySheet';
import DateSheet from '../../components/DateSheet';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import PlaceField from '../../components/PlaceField';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import useSearchCriteria from '../../hooks/useSearchCriteria';
import { getCountryName } from '../../utils/countries';
import { addToDate, getDateDifference, getToday } from '../../utils/dates';
import { formatNights, formatOccupancy, formatStayDate } from './labels';
import RoomsSheet, { DEFAULT_ROOM } from './RoomsSheet';

const MAX_NIGHT_COUNT = 30;

export default function HotelSearchScreen() {
  const { criteria, update, errors, submit } = useSearchCriteria('hotel', {
    defaults: { destination: null, rooms: [DEFAULT_ROOM], nationality: 'IN' },
    defaultDates: { checkIn: addToDate(getToday(), 1), checkOut: addToDate(getToday(), 2) },
    getErrors: ({ destination }) => ({
      destination: !destination && 'Choose where the guests will stay.',
    }),
    getResultsRoute: ({ destination }) =>
      destination.kind === 'hotel' ? 'RoomSelect' : 'HotelResults',
  });
  const [openSheet, setOpenSheet] = useState(null);
  const { destination, checkIn, checkOut, rooms, nationality } = criteria;
  const closeSheet = () => setOpenSheet(null);

  function changeCheckIn(date) {
    update({ checkIn: date, checkOut: addToDate(date, getDateDifference(checkIn, checkOut)) });
    setOpenSheet('checkOut');
  }

  return (
    <Screen
      title="Hotels"
      footer={<ActionBar title="Search hotels" icon="magnify" onPress={submit} />}
    >
      <FormCard title="Stay" icon="bed-king-outline">
        <PlaceField
          label="Where"
          place={destination}
          error={errors.destination}
          isLarge
          onChange={place => update({ destination: place })}
        />
        <Divider />
        <Row>
          <SearchField
            label="Check-in"
            value={formatStayDate(checkIn)}
            isFlexible
            onPress={() => setOpenSheet('checkIn')}
          />
          <Pill title={formatNights(criteria)} />
          <SearchField
            label="Check-out"
            value={formatStayDate(checkOut)}
            align="right"
            isFlexible
            onPress={() => setOpenSheet('checkOut')}
          />
        </Row>
        <Divider />
        <SearchField
          label="Rooms and guests"
          value={formatOccupancy(rooms)}
          hasChevron
          onPress={() => setOpenSheet('rooms')}
        />
        <Divider />
        <SearchField
          label="Guests’ nationality"
          value={getCountryName(nationality)}
          hasChevron
          onPress={() => setOpenSheet('nationality')}
        />
      </FormCard>
      <Notice tone="accent" icon="tag-check-outline">
        Prices include all taxes. Any fee that a hotel collects itself is shown before you book.
      </Notice>

      {openSheet === 'checkIn' && (
        <DateSheet title="Check-in" value={checkIn} onChange={changeCheckIn} onClose={closeSheet} />
      )}
      {openSheet === 'checkOut' && (
        <DateSheet
          title="Check-out"
          rangeStart={checkIn}
          value={checkOut}
          minDate={addToDate(checkIn, 1)}
          maxDate={addToDate(checkIn, MAX_NIGHT_COUNT)}
          onChange={date => update({ checkOut: date })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rooms' && (
        <RoomsSheet
          rooms={rooms}
          onChange={newRooms => update({ rooms: newRooms })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'nationality' && (
        <CountrySheet
          title="Guests’ nationality"
          onSelect={code => update({ nationality: code })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

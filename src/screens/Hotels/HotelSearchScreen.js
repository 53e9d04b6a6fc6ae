import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import CountrySheet from '../../components/CountrySheet';
import DateSheet from '../../components/DateSheet';
import DestinationSheet from '../../components/DestinationSheet';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useLastSearchStore } from '../../store/lastSearches';
import { getCountryName } from '../../utils/countries';
import { addToDate, formatDate, getDateDifference, getToday } from '../../utils/dates';
import { formatNights, formatOccupancy } from './labels';
import RoomsSheet, { DEFAULT_ROOM } from './RoomsSheet';

const MAX_NIGHT_COUNT = 30;

function createInitialCriteria() {
  const lastCriteria = useLastSearchStore.getState().criteriaByProduct.hotel;
  const criteria = { destination: null, rooms: [DEFAULT_ROOM], nationality: 'IN', ...lastCriteria };
  return criteria.checkIn >= getToday()
    ? criteria
    : { ...criteria, checkIn: addToDate(getToday(), 1), checkOut: addToDate(getToday(), 2) };
}

export default function HotelSearchScreen({ navigation }) {
  const saveCriteria = useLastSearchStore(state => state.saveCriteria);
  const [criteria, setCriteria] = useState(createInitialCriteria);
  const [openSheet, setOpenSheet] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { destination, checkIn, checkOut, rooms, nationality } = criteria;
  const update = changes => setCriteria({ ...criteria, ...changes });
  const closeSheet = () => setOpenSheet(null);

  function changeCheckIn(date) {
    update({ checkIn: date, checkOut: addToDate(date, getDateDifference(checkIn, checkOut)) });
    setOpenSheet('checkOut');
  }

  function search() {
    setIsSubmitted(true);
    if (destination) {
      saveCriteria('hotel', criteria);
      navigation.navigate(destination.kind === 'hotel' ? 'RoomSelect' : 'HotelResults', {
        criteria,
      });
    }
  }

  return (
    <Screen
      title="Hotels"
      footer={<ActionBar title="Search hotels" icon="magnify" onPress={search} />}
    >
      <FormCard title="Stay" icon="bed-king-outline">
        <SearchField
          label="Where"
          value={destination?.name}
          placeholder="City, area or hotel"
          caption={destination?.parentName}
          error={isSubmitted && !destination && 'Choose where the guests will stay.'}
          isLarge={destination?.kind !== 'hotel'}
          onPress={() => setOpenSheet('destination')}
        />
        <Divider />
        <Row>
          <SearchField
            label="Check-in"
            value={formatDate(checkIn)}
            isFlexible
            onPress={() => setOpenSheet('checkIn')}
          />
          <Pill title={formatNights(criteria)} />
          <SearchField
            label="Check-out"
            value={formatDate(checkOut)}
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

      {openSheet === 'destination' && (
        <DestinationSheet
          onSelect={selected => update({ destination: selected })}
          onClose={closeSheet}
        />
      )}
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

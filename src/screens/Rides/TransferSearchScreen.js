import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import AirportSheet from '../../components/AirportSheet';
import Counter from '../../components/Counter';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import PlaceField from '../../components/PlaceField';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import useSearchCriteria from '../../hooks/useSearchCriteria';
import { getAirport } from '../../utils/airportSearch';
import { addToDate, getToday } from '../../utils/dates';
import { MAX_TRAVELLER_COUNT } from './facts';
import PickupTimeFields from './PickupTimeFields';

const DIRECTIONS = [
  { value: 'from_airport', label: 'From the airport' },
  { value: 'to_airport', label: 'To the airport' },
];

function getErrors({ airportCode, place }) {
  return {
    airportCode: !airportCode && 'Choose an airport.',
    place: !place && 'Choose a hotel or area.',
  };
}

export default function TransferSearchScreen() {
  const { criteria, update, errors, submit } = useSearchCriteria('transfer', {
    defaults: {
      direction: 'from_airport',
      airportCode: null,
      place: null,
      time: '12:00',
      travellerCount: 2,
      luggageCount: 2,
    },
    defaultDates: { date: addToDate(getToday(), 1) },
    getErrors,
    getResultsRoute: () => 'TransferResults',
  });
  const [isAirportOpen, setIsAirportOpen] = useState(false);
  const { direction, airportCode } = criteria;
  const isArrival = direction === 'from_airport';
  const airport = airportCode && getAirport(airportCode);

  return (
    <Screen
      title="Airport transfers"
      footer={<ActionBar title="Search transfers" icon="magnify" onPress={submit} />}
    >
      <SegmentedControl
        label="Direction"
        options={DIRECTIONS}
        value={direction}
        onChange={value => update({ direction: value })}
      />
      <FormCard title="Route" icon={isArrival ? 'airplane-landing' : 'airplane-takeoff'}>
        <SearchField
          label="Airport"
          value={airport && `${airport.city} (${airportCode})`}
          caption={airport?.name}
          placeholder="Choose airport"
          error={errors.airportCode}
          onPress={() => setIsAirportOpen(true)}
        />
        <Divider />
        <PlaceField
          label={isArrival ? 'Drop at' : 'Pick up at'}
          place={criteria.place}
          error={errors.place}
          onChange={place => update({ place, airportCode: airportCode ?? place.airportCode })}
        />
        <Divider />
        <PickupTimeFields
          date={criteria.date}
          time={criteria.time}
          timeLabel={isArrival ? 'Landing time' : 'Pickup time'}
          onChangeDate={date => update({ date })}
          onChangeTime={time => update({ time })}
        />
      </FormCard>
      <ListCard>
        <Counter
          title="Travellers"
          value={criteria.travellerCount}
          min={1}
          max={MAX_TRAVELLER_COUNT}
          onChange={travellerCount => update({ travellerCount })}
        />
        <Counter
          title="Suitcases"
          subtitle="Not counting cabin bags"
          value={criteria.luggageCount}
          max={2 * MAX_TRAVELLER_COUNT}
          onChange={luggageCount => update({ luggageCount })}
        />
      </ListCard>
      {isAirportOpen && (
        <AirportSheet
          title="Airport"
          onSelect={({ code }) => update({ airportCode: code })}
          onClose={() => setIsAirportOpen(false)}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';

import { useBusCities } from '../../api/buses';
import ActionBar from '../../components/ActionBar';
import ChipGroup from '../../components/ChipGroup';
import DateSheet from '../../components/DateSheet';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import IconButton from '../../components/IconButton';
import RemoteSearchSheet from '../../components/RemoteSearchSheet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useLastSearchStore } from '../../store/lastSearches';
import { addToDate, formatDate, formatRelativeDate, getToday } from '../../utils/dates';

const BOOKING_HORIZON_DAYS = 120;

const describeCity = ({ id, name, stateName }) => ({
  key: id,
  icon: 'bus-stop',
  title: name,
  subtitle: stateName,
});

function createInitialCriteria() {
  const criteria = {
    origin: null,
    destination: null,
    ...useLastSearchStore.getState().criteriaByProduct.bus,
  };
  return criteria.date >= getToday() ? criteria : { ...criteria, date: addToDate(getToday(), 1) };
}

function getErrors({ origin, destination }) {
  return {
    origin: !origin && 'Choose a city.',
    destination:
      (!destination && 'Choose a city.') ||
      (destination.id === origin?.id && 'Choose another city.'),
  };
}

export default function BusSearchScreen({ navigation }) {
  const saveCriteria = useLastSearchStore(state => state.saveCriteria);
  const [criteria, setCriteria] = useState(createInitialCriteria);
  const [openSheet, setOpenSheet] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { origin, destination, date } = criteria;
  const errors = getErrors(criteria);
  const update = changes => setCriteria({ ...criteria, ...changes });
  const closeSheet = () => setOpenSheet(null);
  const nearDates = [0, 1, 2].map(dayCount => addToDate(getToday(), dayCount));

  function search() {
    setIsSubmitted(true);
    if (!errors.origin && !errors.destination) {
      saveCriteria('bus', criteria);
      navigation.navigate('BusResults', { criteria });
    }
  }

  const renderCityField = (field, label, align) => (
    <SearchField
      label={label}
      value={criteria[field]?.name}
      placeholder="Choose city"
      caption={criteria[field]?.stateName}
      error={isSubmitted && errors[field]}
      align={align}
      isFlexible
      onPress={() => setOpenSheet(field)}
    />
  );

  return (
    <Screen
      title="Buses"
      footer={<ActionBar title="Search buses" icon="magnify" onPress={search} />}
    >
      <FormCard title="Route" icon="map-marker-path">
        <Row>
          {renderCityField('origin', 'From', 'left')}
          <IconButton
            icon="swap-horizontal"
            label="Swap cities"
            variant="accent"
            onPress={() => update({ origin: destination, destination: origin })}
          />
          {renderCityField('destination', 'To', 'right')}
        </Row>
        <Divider />
        <SearchField
          label="Date"
          value={formatDate(date)}
          hasChevron
          onPress={() => setOpenSheet('date')}
        />
        <ChipGroup
          label="Near dates"
          options={nearDates.map(value => ({ value, label: formatRelativeDate(value) }))}
          value={date}
          onChange={value => update({ date: value })}
        />
      </FormCard>

      {(openSheet === 'origin' || openSheet === 'destination') && (
        <RemoteSearchSheet
          title={openSheet === 'origin' ? 'Leaving from' : 'Going to'}
          subtitle={
            openSheet === 'destination' && origin && `Cities with a direct bus from ${origin.name}`
          }
          placeholder="City"
          useSuggestions={useBusCities}
          params={{ originId: openSheet === 'destination' ? origin?.id : undefined }}
          describeItem={describeCity}
          onSelect={city => update({ [openSheet]: city })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          title="Travel date"
          value={date}
          maxDate={addToDate(getToday(), BOOKING_HORIZON_DAYS)}
          onChange={value => update({ date: value })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

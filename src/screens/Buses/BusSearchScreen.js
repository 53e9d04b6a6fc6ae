import { useState } from 'react';

import { useBusCities } from '../../api/buses';
import ActionBar from '../../components/ActionBar';
import ChipGroup from '../../components/ChipGroup';
import DateField from '../../components/DateField';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import IconButton from '../../components/IconButton';
import RemoteSearchSheet from '../../components/RemoteSearchSheet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import useSearchCriteria from '../../hooks/useSearchCriteria';
import { addToDate, formatRelativeDate, getToday } from '../../utils/dates';
import getLastBookableDate from './getLastBookableDate';

const describeCity = ({ id, name, stateName }) => ({
  key: id,
  icon: 'bus-stop',
  title: name,
  subtitle: stateName,
});

function getErrors({ origin, destination }) {
  return {
    origin: !origin && 'Choose a city.',
    destination:
      (!destination && 'Choose a city.') ||
      (destination.id === origin?.id && 'Choose another city.'),
  };
}

export default function BusSearchScreen() {
  const { criteria, update, errors, submit } = useSearchCriteria('bus', {
    defaults: { origin: null, destination: null },
    defaultDates: { date: addToDate(getToday(), 1) },
    getErrors,
    getResultsRoute: () => 'BusResults',
  });
  const [openSheet, setOpenSheet] = useState(null);
  const { origin, destination, date } = criteria;
  const closeSheet = () => setOpenSheet(null);
  const nearDates = [0, 1, 2].map(dayCount => addToDate(getToday(), dayCount));

  const renderCityField = (field, label, align) => (
    <SearchField
      label={label}
      value={criteria[field]?.name}
      placeholder="Choose city"
      caption={criteria[field]?.stateName}
      error={errors[field]}
      align={align}
      isFlexible
      onPress={() => setOpenSheet(field)}
    />
  );

  return (
    <Screen
      title="Buses"
      footer={<ActionBar title="Search buses" icon="magnify" onPress={submit} />}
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
        <DateField
          label="Date"
          date={date}
          maxDate={getLastBookableDate()}
          hasChevron
          onChange={value => update({ date: value })}
        />
        <ChipGroup
          label="Near dates"
          options={nearDates.map(value => ({ value, label: formatRelativeDate(value) }))}
          value={date}
          onChange={value => update({ date: value })}
        />
      </FormCard>

      {openSheet && (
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
    </Screen>
  );
}

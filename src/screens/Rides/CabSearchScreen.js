import ActionBar from '../../components/ActionBar';
import ChipGroup from '../../components/ChipGroup';
import DateField from '../../components/DateField';
import Divider from '../../components/Divider';
import FieldFrame from '../../components/FieldFrame';
import FormCard from '../../components/FormCard';
import PlaceField from '../../components/PlaceField';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import useSearchCriteria from '../../hooks/useSearchCriteria';
import { addToDate, getDateDifference, getToday } from '../../utils/dates';
import PickupTimeFields from './PickupTimeFields';

const MAX_RETURN_DAY_COUNT = 30;
const TRIP_TYPES = [
  { value: 'one_way', label: 'One-way' },
  { value: 'return', label: 'Return' },
  { value: 'hourly', label: 'Hourly' },
];
const HOUR_OPTIONS = [4, 8, 12].map(value => ({ value, label: `${value} hours` }));

function getErrors({ tripType, pickup, drop }) {
  return {
    pickup: !pickup && 'Choose a city.',
    drop:
      tripType !== 'hourly' &&
      (drop ? drop.id === pickup?.id && 'Choose another city.' : 'Choose a city.'),
  };
}

export default function CabSearchScreen() {
  const { criteria, update, errors, submit } = useSearchCriteria('cab', {
    defaults: { tripType: 'one_way', pickup: null, drop: null, time: '09:00', hourCount: 8 },
    defaultDates: { date: addToDate(getToday(), 1), returnDate: addToDate(getToday(), 2) },
    getErrors,
    getResultsRoute: () => 'CabResults',
  });
  const { tripType, date, returnDate } = criteria;
  const changeDate = newDate =>
    update({ date: newDate, returnDate: addToDate(newDate, getDateDifference(date, returnDate)) });

  return (
    <Screen title="Cabs" footer={<ActionBar title="Search cabs" icon="magnify" onPress={submit} />}>
      <SegmentedControl
        label="Trip type"
        options={TRIP_TYPES}
        value={tripType}
        onChange={value => update({ tripType: value })}
      />
      <FormCard title={tripType === 'hourly' ? 'Within a city' : 'Outstation'} icon="taxi">
        <Row align="flex-start">
          <PlaceField
            label="From"
            place={criteria.pickup}
            error={errors.pickup}
            isCityOnly
            isFlexible
            onChange={pickup => update({ pickup })}
          />
          {tripType !== 'hourly' && (
            <PlaceField
              label="To"
              place={criteria.drop}
              error={errors.drop}
              align="right"
              isCityOnly
              isFlexible
              onChange={drop => update({ drop })}
            />
          )}
        </Row>
        <Divider />
        <PickupTimeFields
          date={date}
          time={criteria.time}
          onChangeDate={changeDate}
          onChangeTime={time => update({ time })}
        />
        {tripType !== 'one_way' && <Divider />}
        {tripType === 'return' && (
          <DateField
            label="Return"
            date={returnDate}
            previousDate={date}
            maxDate={addToDate(date, MAX_RETURN_DAY_COUNT)}
            hasChevron
            onChange={value => update({ returnDate: value })}
          />
        )}
        {tripType === 'hourly' && (
          <FieldFrame label="Duration">
            <ChipGroup
              label="Duration"
              options={HOUR_OPTIONS}
              value={criteria.hourCount}
              onChange={hourCount => update({ hourCount })}
            />
          </FieldFrame>
        )}
      </FormCard>
    </Screen>
  );
}

import ActionBar from '../../components/ActionBar';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useFlightSearchStore } from '../../store/flightSearches';
import FareTypeChips from './search/FareTypeChips';
import MultiCityCards from './search/MultiCityCards';
import RecentSearches from './search/RecentSearches';
import RouteCard from './search/RouteCard';
import useSearchForm from './search/useSearchForm';

const TRIP_TYPES = [
  { value: 'oneWay', label: 'One-way' },
  { value: 'return', label: 'Return' },
  { value: 'multiCity', label: 'Multi-city' },
];

export default function FlightSearchScreen({ navigation }) {
  const addSearch = useFlightSearchStore(state => state.addSearch);
  const form = useSearchForm();
  const { criteria } = form;

  function search(searchCriteria) {
    addSearch(searchCriteria);
    navigation.navigate('FlightResults', { criteria: searchCriteria });
  }

  function repeatSearch(recentCriteria) {
    form.load(recentCriteria);
    search(recentCriteria);
  }

  return (
    <Screen
      title="Flights"
      actions={
        <IconButton
          icon="phone-outline"
          label="Airline contacts"
          variant="onPrimary"
          onPress={() => navigation.navigate('AirlineContacts')}
        />
      }
      footer={
        <ActionBar
          title="Search flights"
          icon="magnify"
          note={form.hasErrors && 'Check the details marked in red.'}
          onPress={() => form.validate() && search(criteria)}
        />
      }
    >
      <SegmentedControl
        label="Trip type"
        options={TRIP_TYPES}
        value={form.tripType}
        onChange={form.changeTripType}
      />
      {form.tripType === 'multiCity' ? <MultiCityCards form={form} /> : <RouteCard form={form} />}
      <FareTypeChips
        fareTypes={criteria.fareTypes}
        onChange={fareTypes => form.update({ fareTypes })}
      />
      <RecentSearches onSelect={repeatSearch} />
    </Screen>
  );
}

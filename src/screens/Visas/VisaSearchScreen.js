import { useState } from 'react';

import { useVisaCountries } from '../../api/visas';
import ActionBar from '../../components/ActionBar';
import Counter from '../../components/Counter';
import DateSheet from '../../components/DateSheet';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import FormCard from '../../components/FormCard';
import FormListCard from '../../components/FormListCard';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { CardsSkeleton } from '../../components/Skeleton';
import useSearchCriteria from '../../hooks/useSearchCriteria';
import { addToDate, formatDate, getToday } from '../../utils/dates';
import VisaCountrySheet from './VisaCountrySheet';

const DEFAULT_LEAD_DAY_COUNT = 30;
const MAX_COUNT_PER_TYPE = 9;
const COUNTERS = {
  adultCount: { title: 'Adults', subtitle: '12 and over', min: 1 },
  childCount: { title: 'Children', subtitle: '2 to 11' },
  infantCount: { title: 'Infants', subtitle: 'Under 2' },
};

export default function VisaSearchScreen() {
  const countriesQuery = useVisaCountries();
  const countries = countriesQuery.data?.items ?? [];
  const findCountry = countryCode => countries.find(({ code }) => code === countryCode);
  const { criteria, update, errors, submit } = useSearchCriteria('visa', {
    defaults: { country: null, adultCount: 1, childCount: 0, infantCount: 0 },
    defaultDates: { travelDate: addToDate(getToday(), DEFAULT_LEAD_DAY_COUNT) },
    getErrors: ({ country, travelDate }) => ({
      country: !findCountry(country) && 'Choose the country to visit.',
      travelDate: travelDate <= getToday() && 'Choose a date after today.',
    }),
    getResultsRoute: () => 'VisaResults',
  });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const fields = (
    <>
      <FormCard title="Trip" icon="passport">
        <SearchField
          label="Country"
          value={findCountry(criteria.country)?.name}
          placeholder="Choose a country"
          error={errors.country}
          hasChevron
          onPress={() => setOpenSheet('country')}
        />
        <Divider />
        <SearchField
          label="Travel date"
          value={formatDate(criteria.travelDate)}
          error={errors.travelDate}
          hasChevron
          onPress={() => setOpenSheet('date')}
        />
      </FormCard>
      <FormListCard title="Travellers" icon="account-multiple-outline">
        {Object.entries(COUNTERS).map(([name, counterProps]) => (
          <Counter
            key={name}
            value={criteria[name]}
            max={MAX_COUNT_PER_TYPE}
            onChange={count => update({ [name]: count })}
            {...counterProps}
          />
        ))}
      </FormListCard>
      <Notice tone="accent">
        Every traveller needs a passport that is valid for 6 months after the travel date.
      </Notice>
    </>
  );
  const emptyState = (
    <EmptyState
      icon="passport"
      title="No visas on sale right now"
      action={{ title: 'Check again', onPress: countriesQuery.refetch }}
    />
  );

  return (
    <Screen
      title="Visas"
      footer={
        countries.length > 0 && <ActionBar title="Find visas" icon="magnify" onPress={submit} />
      }
    >
      <QueryContent query={countriesQuery} skeleton={<CardsSkeleton cardCount={2} />}>
        {() => (countries.length > 0 ? fields : emptyState)}
      </QueryContent>
      {openSheet === 'country' && (
        <VisaCountrySheet
          countries={countries}
          onSelect={({ code }) => update({ country: code })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          title="Travel date"
          value={criteria.travelDate}
          minDate={addToDate(getToday(), 1)}
          onChange={travelDate => update({ travelDate })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

import ActionBar from '../../components/ActionBar';
import Counter from '../../components/Counter';
import DateField from '../../components/DateField';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import PlaceField from '../../components/PlaceField';
import Screen from '../../components/Screen';
import useSearchCriteria from '../../hooks/useSearchCriteria';
import { addToDate, getToday } from '../../utils/dates';
import { MAX_TICKET_COUNT } from './facts';

export default function ActivitySearchScreen() {
  const { criteria, update, errors, submit } = useSearchCriteria('activity', {
    defaults: { city: null, adultCount: 2, childCount: 0 },
    defaultDates: { date: addToDate(getToday(), 1) },
    getErrors: ({ city }) => ({ city: !city && 'Choose a city.' }),
    getResultsRoute: () => 'ActivityResults',
  });

  return (
    <Screen
      title="Activities"
      footer={<ActionBar title="Search activities" icon="magnify" onPress={submit} />}
    >
      <FormCard title="Things to do" icon="hiking">
        <PlaceField
          label="City"
          place={criteria.city}
          error={errors.city}
          isCityOnly
          isLarge
          onChange={city => update({ city })}
        />
        <Divider />
        <DateField
          label="Date"
          date={criteria.date}
          hasChevron
          onChange={date => update({ date })}
        />
      </FormCard>
      <ListCard>
        <Counter
          title="Adults"
          value={criteria.adultCount}
          min={1}
          max={MAX_TICKET_COUNT}
          onChange={adultCount => update({ adultCount })}
        />
        <Counter
          title="Children"
          value={criteria.childCount}
          max={MAX_TICKET_COUNT}
          onChange={childCount => update({ childCount })}
        />
      </ListCard>
    </Screen>
  );
}

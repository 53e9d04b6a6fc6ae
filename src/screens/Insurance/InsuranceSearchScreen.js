import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import IconButton from '../../components/IconButton';
import OptionSheet from '../../components/OptionSheet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useSearchCriteria from '../../hooks/useSearchCriteria';
import { addToDate, getDateDifference, getToday } from '../../utils/dates';
import { getRegionLabel, REGIONS } from './facts';

const MAX_DAY_COUNT = 180;
const MAX_AGE = 85;
const MAX_TRAVELLER_COUNT = 9;

/** An age is null while its field is blank. */
function getErrors({ ages }) {
  return Object.fromEntries(
    ages.map((age, index) => [
      index,
      (age === null || age > MAX_AGE) && `Enter an age from 0 to ${MAX_AGE}.`,
    ]),
  );
}

function parseAge(text) {
  const digits = text.replace(/\D/g, '');
  return digits ? Number(digits) : null;
}

export default function InsuranceSearchScreen() {
  const { criteria, update, errors, submit } = useSearchCriteria('insurance', {
    defaults: { region: 'asia', ages: [null] },
    defaultDates: { startDate: addToDate(getToday(), 1), endDate: addToDate(getToday(), 7) },
    getErrors,
    getResultsRoute: () => 'InsuranceResults',
  });
  const [isRegionOpen, setIsRegionOpen] = useState(false);
  const { region, startDate, endDate, ages } = criteria;
  const changeStartDate = date =>
    update({ startDate: date, endDate: addToDate(date, getDateDifference(startDate, endDate)) });

  const renderAge = (age, index) => (
    <TextField
      key={index}
      label={`Age of traveller ${index + 1}`}
      kind="number"
      maxLength={3}
      value={String(age ?? '')}
      error={errors[index]}
      onChangeText={text =>
        update({
          ages: ages.map((other, otherIndex) => (otherIndex === index ? parseAge(text) : other)),
        })
      }
      trailing={
        ages.length > 1 && (
          <IconButton
            icon="close"
            label={`Remove traveller ${index + 1}`}
            onPress={() => update({ ages: ages.filter((_, otherIndex) => otherIndex !== index) })}
          />
        )
      }
    />
  );

  return (
    <Screen
      title="Travel insurance"
      footer={<ActionBar title="See plans" icon="magnify" onPress={submit} />}
    >
      <FormCard title="Trip" icon="shield-check-outline">
        <SearchField
          label="Region"
          value={getRegionLabel(region)}
          hasChevron
          onPress={() => setIsRegionOpen(true)}
        />
        <Divider />
        <Row>
          <DateField label="Cover starts" date={startDate} isFlexible onChange={changeStartDate} />
          <DateField
            label="Cover ends"
            date={endDate}
            previousDate={startDate}
            maxDate={addToDate(startDate, MAX_DAY_COUNT - 1)}
            align="right"
            isFlexible
            onChange={date => update({ endDate: date })}
          />
        </Row>
      </FormCard>
      <FormCard title="Travellers" icon="account-multiple-outline">
        <Text color="textMuted">Enter each age on the day that the cover starts.</Text>
        {ages.map(renderAge)}
        {ages.length < MAX_TRAVELLER_COUNT && (
          <Button
            title="Add a traveller"
            icon="plus"
            variant="secondary"
            isSmall
            onPress={() => update({ ages: [...ages, null] })}
          />
        )}
      </FormCard>
      {isRegionOpen && (
        <OptionSheet
          title="Region"
          options={REGIONS}
          value={region}
          onChange={value => update({ region: value })}
          onClose={() => setIsRegionOpen(false)}
        />
      )}
    </Screen>
  );
}

import Checkbox from '../../components/Checkbox';
import { useFormField } from '../../components/form/Form';
import FormChipField from '../../components/form/FormChipField';
import FormDateField from '../../components/form/FormDateField';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import FormCard from '../../components/FormCard';
import Row from '../../components/Row';
import { COUNTRY_OPTIONS } from '../../utils/countries';
import { joinParts } from '../../utils/text';
import { TravellerSuggestions } from './Suggestions';
import { listTitles } from './travellerRules';

/** One traveller's fields under `name`. The slot's `requiredFields` decide which appear. */
export default function TravellerCard({ name, title, slot }) {
  const noLastNameField = useFormField(`${name}.hasNoLastName`);
  const isRequired = requirement => slot.requiredFields.includes(requirement);
  const note = joinParts(
    slot.label,
    slot.age !== null && `Age ${slot.age}`,
    slot.gender === 'female' && 'Women only',
  );

  return (
    <FormCard
      title={title}
      icon={slot.type === 'infant' ? 'baby-face-outline' : 'account-outline'}
      note={note}
    >
      <TravellerSuggestions name={name} slot={slot} />
      <FormChipField
        name={`${name}.title`}
        label="Title"
        isLabelHidden
        options={listTitles(slot).map(value => ({ value, label: value }))}
      />
      <Row align="flex-start">
        <FormTextField name={`${name}.firstName`} label="First name" kind="name" isFlexible />
        {!noLastNameField.value && (
          <FormTextField name={`${name}.lastName`} label="Last name" kind="name" isFlexible />
        )}
      </Row>
      <Checkbox
        label="No last name on the ID"
        isChecked={noLastNameField.value}
        onChange={noLastNameField.setValue}
      />
      {isRequired('dob') && <FormDateField name={`${name}.dob`} label="Date of birth" />}
      {isRequired('passport') && (
        <>
          <FormTextField name={`${name}.passportNo`} label="Passport number" kind="identifier" />
          <FormDateField name={`${name}.passportExpiry`} label="Passport expiry" />
        </>
      )}
      {isRequired('nationality') && (
        <FormSelectField
          name={`${name}.nationality`}
          label="Nationality"
          options={COUNTRY_OPTIONS}
        />
      )}
      {isRequired('pan') && <FormTextField name={`${name}.pan`} label="PAN" kind="identifier" />}
    </FormCard>
  );
}

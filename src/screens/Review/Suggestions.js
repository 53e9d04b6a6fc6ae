import { getIn, setIn, useFormikContext } from 'formik';

import { useGstProfiles, useSavedTravellers } from '../../api/customers';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { useFormField } from '../../components/form/Form';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { formatDate } from '../../utils/dates';
import { formatMobile, formatName } from '../../utils/text';
import { formatTypedName } from './travellerRules';

const SUGGESTION_COUNT = 5;

function SuggestionChips({ items, icon, getTitle, onSelect }) {
  return (
    items.length > 0 && (
      <ChipRow>
        {items.map(item => (
          <Chip
            key={item.id}
            icon={icon}
            title={getTitle(item)}
            label={`Use ${getTitle(item)}`}
            onPress={() => onSelect(item)}
          />
        ))}
      </ChipRow>
    )
  );
}

const formatTypedDate = date => (date ? formatDate(date, 'DD/MM/YYYY') : '');

function convertToFormValues(saved, slot) {
  return {
    type: slot.type,
    title: saved.title,
    firstName: saved.firstName,
    lastName: saved.lastName,
    hasNoLastName: saved.lastName === '',
    dob: formatTypedDate(saved.dob),
    passportNo: saved.passportNo ?? '',
    passportExpiry: formatTypedDate(saved.passportExpiry),
    nationality: saved.nationality ?? 'IN',
    pan: saved.pan ?? '',
  };
}

/** Saved travellers that match the name typed under `name`. The first traveller also fills the contact. */
export function TravellerSuggestions({ name, slot }) {
  const form = useFormikContext();
  const text = useDebouncedValue(formatTypedName(getIn(form.values, name)).slice(0, 100));
  const saved = useSavedTravellers({ text, type: slot.type, limit: SUGGESTION_COUNT }).data;
  const isInForm = item =>
    form.values.travellers.some(
      traveller => traveller.title && formatTypedName(traveller) === formatName(item),
    );

  function fillTraveller(item) {
    const values = setIn(form.values, name, convertToFormValues(item, slot));
    const contact = { mobile: formatMobile(item.mobile), email: item.email };
    form.setValues(name === 'travellers.0' ? { ...values, contact } : values);
  }

  return (
    <SuggestionChips
      items={saved?.items.filter(item => !isInForm(item)) ?? []}
      icon="account-star-outline"
      getTitle={formatName}
      onSelect={fillTraveller}
    />
  );
}

/** Saved GST profiles that match the typed GSTIN or company name. */
export function GstSuggestions() {
  const { value: gst, setValue } = useFormField('gst');
  const text = useDebouncedValue((gst.gstin || gst.companyName).slice(0, 100));
  const saved = useGstProfiles({ text, limit: SUGGESTION_COUNT }).data;
  const isInForm = profile =>
    profile.gstin === gst.gstin && profile.companyName === gst.companyName;

  return (
    <SuggestionChips
      items={saved?.items.filter(profile => !isInForm(profile)) ?? []}
      icon="domain"
      getTitle={profile => profile.companyName}
      onSelect={setValue}
    />
  );
}

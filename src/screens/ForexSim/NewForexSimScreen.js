import { useEffect, useEffectEvent, useState } from 'react';

import { useCreateForexSimRequest } from '../../api/forexSim';
import ActionBar from '../../components/ActionBar';
import DateSheet from '../../components/DateSheet';
import DiscardGuard from '../../components/DiscardGuard';
import Form, { useFormField } from '../../components/form/Form';
import FormChipField from '../../components/form/FormChipField';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import { useBookingRestriction } from '../../components/KycNotice';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import SelectField from '../../components/SelectField';
import { addToDate, formatFullDate, getToday } from '../../utils/dates';
import { KIND_ICONS, SIM_PLAN_OPTIONS } from './labels';
import {
  DESTINATION_OPTIONS,
  INITIAL_VALUES,
  listCurrencies,
  MESSAGES,
  REQUEST_SCHEMA,
} from './requestForm';

const KIND_OPTIONS = [
  { value: 'forex', label: 'Currency' },
  { value: 'sim', label: 'SIM card' },
];

function TravelDateField() {
  const { value, error, setValue, frameRef } = useFormField('travelDate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Travel date"
        value={value && formatFullDate(value)}
        error={error}
        frameRef={frameRef}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title="Travel date"
          value={value || undefined}
          minDate={addToDate(getToday(), 1)}
          onChange={setValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export default function NewForexSimScreen({ navigation }) {
  const createRequest = useCreateForexSimRequest();
  const restriction = useBookingRestriction();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: REQUEST_SCHEMA,
    messages: MESSAGES,
    async onSubmit(request) {
      await createRequest.mutateAsync(request);
      navigation.popTo('ForexSim');
    },
  });
  const { kind, country, currency } = form.values;

  const selectCurrency = useEffectEvent(code => form.setFieldValue('currency', code));
  useEffect(() => {
    if (country) {
      selectCurrency(listCurrencies(country)[0]);
    }
  }, [country]);

  const footer = (
    <ActionBar
      title="Send request"
      disabledReason={restriction}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen title="New request" subtitle="Forex and SIM" footer={footer}>
      <Form form={form}>
        <SegmentedControl
          label="What to deliver"
          options={KIND_OPTIONS}
          value={kind}
          onChange={value => form.setFieldValue('kind', value)}
        />
        <FormCard title={kind === 'forex' ? 'Currency' : 'SIM card'} icon={KIND_ICONS[kind]}>
          <FormSelectField name="country" label="Country" options={DESTINATION_OPTIONS} />
          {kind === 'forex' ? (
            <>
              <FormChipField
                name="currency"
                label="Currency"
                options={listCurrencies(country).map(value => ({ value, label: value }))}
              />
              <FormTextField
                name="amount"
                label={currency ? `Amount in ${currency}` : 'Amount'}
                inputMode="decimal"
              />
            </>
          ) : (
            <FormChipField name="simPlan" label="Plan" options={SIM_PLAN_OPTIONS} />
          )}
          <TravelDateField />
        </FormCard>
        <FormCard title="Deliver to" icon="map-marker-outline">
          <FormTextField name="recipientName" label="Name" kind="name" />
          <FormTextField name="recipientMobile" label="Mobile number" kind="mobile" />
          <FormTextField name="address" label="Address" autoComplete="street-address" multiline />
          <FormTextField name="pinCode" label="PIN code" kind="number" autoComplete="postal-code" />
        </FormCard>
        <Notice tone="accent">
          We agree the price with you before dispatch. Sending this takes nothing from your balance.
        </Notice>
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} title="Discard this request?" />
    </Screen>
  );
}

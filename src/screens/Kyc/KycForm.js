import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import * as v from 'valibot';

import { useBranding } from '../../api/account';
import { useSubmitKyc } from '../../api/agency';
import ActionBar from '../../components/ActionBar';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormAddressFields, { ADDRESS_SCHEMAS } from '../../components/form/FormAddressFields';
import FormChipField from '../../components/form/FormChipField';
import FormGstinField from '../../components/form/FormGstinField';
import FormTextField from '../../components/form/FormTextField';
import FormUploadField, { createUploadSchema } from '../../components/form/FormUploadField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import Screen from '../../components/Screen';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { gstinSchema, panSchema } from '../../utils/validation';

const MESSAGES = {
  gstin_pan_mismatch: 'This GSTIN belongs to a different PAN. Check both.',
};

const GST_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const STEPS = [
  { title: 'PAN', fieldNames: ['pan', 'panUploadId'], Fields: PanFields },
  { title: 'GST', fieldNames: ['gstin', 'gstUploadId'], Fields: GstFields },
  { title: 'Address', fieldNames: ['address', 'stateCode'], Fields: OfficeFields },
];

const STEP_SCHEMAS = [
  () => ({ pan: panSchema, panUploadId: createUploadSchema('Add your PAN card.') }),
  ({ hasGstin }) =>
    hasGstin && {
      gstin: gstinSchema,
      gstUploadId: createUploadSchema('Add your GST certificate.'),
    },
  () => ADDRESS_SCHEMAS,
];

/** Validates the steps up to `stepIndex`. */
function createSchema(stepIndex) {
  return v.lazy(values =>
    v.object(
      Object.assign(
        {},
        ...STEP_SCHEMAS.slice(0, stepIndex + 1).map(getEntries => getEntries(values)),
      ),
    ),
  );
}

function PanFields() {
  return (
    <FormCard title="PAN" icon="card-account-details-outline">
      <FormTextField
        name="pan"
        label="PAN number"
        kind="identifier"
        hint="The firm’s, or the proprietor’s own."
      />
      <FormUploadField name="panUploadId" label="PAN card" title="Add your PAN card" />
    </FormCard>
  );
}

function GstFields({ values }) {
  return (
    <FormCard title="GST" icon="file-certificate-outline">
      <FormChipField
        name="hasGstin"
        label="Is your agency registered for GST?"
        options={GST_OPTIONS}
      />
      {values.hasGstin ? (
        <>
          <FormGstinField name="gstin" />
          <FormUploadField
            name="gstUploadId"
            label="GST certificate"
            title="Add your GST certificate"
          />
        </>
      ) : (
        <Text color="textMuted">
          Your PAN is enough. Your invoices will not be GST tax invoices.
        </Text>
      )}
    </FormCard>
  );
}

function OfficeFields() {
  return (
    <FormCard title="Address" icon="map-marker-outline">
      <FormAddressFields />
    </FormCard>
  );
}

export default function KycForm({ onSubmitted }) {
  const branding = useBranding().data;
  const submitKyc = useSubmitKyc();
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === STEPS.length - 1;
  const { Fields } = STEPS[stepIndex];

  async function sendDocuments(request) {
    try {
      await submitKyc.mutateAsync(request);
      onSubmitted();
    } catch (error) {
      const invalidIndex = STEPS.findIndex(step =>
        step.fieldNames.some(name => error.fieldCodes?.[name]),
      );
      setStepIndex(invalidIndex === -1 ? stepIndex : invalidIndex);
      throw error;
    }
  }

  function openNextStep({ gstin }) {
    // A reset, so that the next step's empty fields show no errors yet.
    form.resetForm({
      values: { ...form.values, stateCode: gstin?.slice(0, 2) ?? form.values.stateCode },
    });
    setStepIndex(stepIndex + 1);
  }

  const form = useForm({
    initialValues: {
      pan: '',
      panUploadId: null,
      hasGstin: true,
      gstin: '',
      gstUploadId: null,
      address: branding?.address ?? '',
      stateCode: branding?.stateCode ?? '',
    },
    schema: createSchema(stepIndex),
    messages: MESSAGES,
    onSubmit: isLastStep ? sendDocuments : openNextStep,
  });

  // Android's back button and iOS's back swipe go to the previous step, like the header's button.
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  return (
    <Screen
      title="Verify your agency"
      headerContent={<Stepper steps={STEPS.map(step => step.title)} activeIndex={stepIndex} />}
      footer={
        <ActionBar
          title={isLastStep ? 'Submit for review' : 'Continue'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <Fields values={form.values} />
      </Form>
      <DiscardGuard
        hasChanges={stepIndex === 0 && Boolean(form.values.pan || form.values.panUploadId)}
      />
    </Screen>
  );
}

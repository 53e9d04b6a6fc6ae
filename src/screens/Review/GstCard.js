import Checkbox from '../../components/Checkbox';
import { useFormField } from '../../components/form/Form';
import FormGstinField from '../../components/form/FormGstinField';
import FormTextField from '../../components/form/FormTextField';
import FormCard from '../../components/FormCard';
import Text from '../../components/Text';
import { GstSuggestions } from './Suggestions';

/** GST details for the traveller's input credit. A corporate booker always gives them. */
export default function GstCard({ isRequired, isClaimAllowed }) {
  const hasGstField = useFormField('hasGst');

  return (
    <FormCard
      title="GST details"
      icon="office-building-outline"
      note={isRequired ? 'Required' : 'Optional'}
    >
      {!isRequired && (
        <Checkbox
          label="Claim GST input credit for a company"
          isChecked={hasGstField.value}
          onChange={hasGstField.setValue}
        />
      )}
      {!isClaimAllowed && (
        <Text variant="caption" color="textMuted">
          This price allows no GST claim from the supplier. The details are kept for your invoice.
        </Text>
      )}
      {(isRequired || hasGstField.value) && (
        <>
          <GstSuggestions />
          <FormGstinField name="gst.gstin" />
          <FormTextField name="gst.companyName" label="Company name" autoCapitalize="words" />
          <FormTextField name="gst.address" label="Company address" autoComplete="street-address" />
          <FormTextField name="gst.mobile" label="Company mobile" kind="mobile" />
          <FormTextField name="gst.email" label="Company e-mail" kind="email" />
        </>
      )}
    </FormCard>
  );
}

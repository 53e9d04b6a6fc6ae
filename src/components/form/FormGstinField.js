import { hasValidGstinCheckDigit, isValidGstin, normalizeTaxId } from '../../utils/taxIds';
import { useFormField } from './Form';
import FormTextField from './FormTextField';

/** A GSTIN input. A wrong check digit is a warning, and does not block the form. */
export default function FormGstinField({ name, label = 'GSTIN', ...props }) {
  const gstin = normalizeTaxId(useFormField(name).value);
  const hasTypo = isValidGstin(gstin) && !hasValidGstinCheckDigit(gstin);

  return (
    <FormTextField
      name={name}
      label={label}
      kind="identifier"
      warning={hasTypo && 'Check this GSTIN for a typo'}
      {...props}
    />
  );
}

import { STATE_OPTIONS } from '../../constants/states';
import { createRequiredSchema } from '../../utils/validation';
import FormSelectField from './FormSelectField';
import FormTextField from './FormTextField';

export const ADDRESS_SCHEMAS = {
  address: createRequiredSchema('Enter the office address, with its city and PIN code.'),
  stateCode: createRequiredSchema('Choose the state.'),
};

/** The agency's `address` and `stateCode`. */
export default function FormAddressFields() {
  return (
    <>
      <FormTextField
        name="address"
        label="Office address"
        autoComplete="street-address"
        multiline
      />
      <FormSelectField name="stateCode" label="State" options={STATE_OPTIONS} />
    </>
  );
}

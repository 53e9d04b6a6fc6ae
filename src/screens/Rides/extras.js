// The fields that Review adds for a cab and for a transfer.
import * as v from 'valibot';

import FormTextField from '../../components/form/FormTextField';
import FormCard from '../../components/FormCard';
import { createRequiredSchema } from '../../utils/validation';

const FLIGHT_NUMBER_PATTERN = /^([A-Z][A-Z\d]|\d[A-Z])\d{1,4}[A-Z]?$/;

function CabFields({ name, quote }) {
  return (
    <FormCard title="Pickup" icon="map-marker-outline">
      <FormTextField
        name={`${name}.pickupAddress`}
        label="Pickup address"
        hint={`In ${quote.details.pickupName}`}
        autoComplete="street-address"
      />
    </FormCard>
  );
}

function TransferFields({ name, quote }) {
  return (
    <FormCard title={quote.title} icon="van-passenger">
      <FormTextField
        name={`${name}.flightNo`}
        label="Flight number"
        kind="identifier"
        placeholder="6E 2114"
        hint="The driver follows this flight for delays."
      />
      <FormTextField
        name={`${name}.address`}
        label="Hotel or address"
        autoComplete="street-address"
      />
    </FormCard>
  );
}

export const CAB_EXTRAS = {
  Fields: CabFields,
  getInitialValues: () => ({ pickupAddress: '' }),
  createSchema: () =>
    v.object({ pickupAddress: createRequiredSchema('Enter where the driver should come.') }),
};

export const TRANSFER_EXTRAS = {
  Fields: TransferFields,
  getInitialValues: ({ details }) => ({
    flightNo: '',
    address: details.direction === 'from_airport' ? details.dropName : details.pickupName,
  }),
  createSchema: () =>
    v.object({
      flightNo: v.pipe(
        v.string(),
        v.transform(text => text.replace(/[\s-]/g, '').toUpperCase()),
        v.regex(FLIGHT_NUMBER_PATTERN, 'Enter the airline’s code and the number, like 6E 2114.'),
      ),
      address: createRequiredSchema('Enter the hotel’s name or the address.'),
    }),
};

import { useState } from 'react';
import * as v from 'valibot';

import { useAddOnCatalog } from '../../api/bookingChanges';
import { useBooking } from '../../api/bookings';
import ActionBar from '../../components/ActionBar';
import AddOnTiles from '../../components/AddOnTiles';
import Card from '../../components/Card';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import { formatAddOn } from '../../utils/addOns';
import { listActiveTravellers } from '../../utils/bookings';
import { formatName } from '../../utils/text';
import { allowBlank, emailSchema, mobileSchema, nameSchema } from '../../utils/validation';
import ContactCard from '../Review/ContactCard';
import ChangeQuoteSheet from './ChangeQuoteSheet';

const SCHEMA = v.object({
  contact: v.object({ mobile: mobileSchema, email: emailSchema }),
  names: v.array(
    v.object({
      travellerIndex: v.number(),
      firstName: nameSchema,
      lastName: allowBlank(nameSchema),
    }),
  ),
});

/** The request holds only what differs from the booking. */
function buildRequest(booking, { contact, names }, selections) {
  const isContactChanged =
    !booking.contactMobile.endsWith(contact.mobile) || contact.email !== booking.contactEmail;
  return {
    kind: 'modify',
    contact: isContactChanged ? contact : null,
    nameCorrections: names
      .map(name => ({ ...name, lastName: name.lastName ?? '' }))
      .filter(name => formatName(name) !== formatName(booking.travellers[name.travellerIndex])),
    addOns: selections.map(({ travellerIndex, code }) => ({ travellerIndex, code })),
  };
}

function describeRequest(booking, { contact, nameCorrections }, selections) {
  const getName = index => formatName(booking.travellers[index]);
  return [
    ...nameCorrections.map(name => `${getName(name.travellerIndex)} becomes ${formatName(name)}`),
    ...selections.map(addOn => `${formatAddOn(addOn)} for ${getName(addOn.travellerIndex)}`),
    ...(contact ? [`Contact: ${contact.mobile}, ${contact.email}`] : []),
  ];
}

function listAvailableAddOns(booking, catalog) {
  const takenSeatCodes = booking.addOns
    .filter(addOn => addOn.kind === 'seat')
    .map(addOn => addOn.code);
  return catalog.addOns.filter(
    addOn =>
      !takenSeatCodes.includes(addOn.code) &&
      !booking.cancelledPartIndexes.includes(addOn.partIndex),
  );
}

/** Params: `{bookingId}` of a loaded booking. */
export default function ModifyScreen({ navigation, route }) {
  const booking = useBooking(route.params.bookingId).data;
  const catalogQuery = useAddOnCatalog(booking.id);
  const travellers = listActiveTravellers(booking);
  const [selections, setSelections] = useState([]);
  const [request, setRequest] = useState(null);

  const form = useForm({
    initialValues: {
      contact: { mobile: booking.contactMobile, email: booking.contactEmail },
      names: travellers.map(({ index, firstName, lastName }) => ({
        travellerIndex: index,
        firstName,
        lastName,
      })),
    },
    schema: SCHEMA,
    onSubmit: values => setRequest(buildRequest(booking, values, selections)),
  });
  const descriptions = request ? describeRequest(booking, request, selections) : [];

  return (
    <Screen
      title="Modify"
      subtitle={booking.title}
      footer={
        <ActionBar
          title="See the cost"
          disabledReason={
            !form.dirty &&
            selections.length === 0 &&
            'Add an extra, or change a name or the contact.'
          }
          onPress={form.submitForm}
        />
      }
    >
      <QueryContent query={catalogQuery} skeleton={<RowsSkeleton rowCount={1} />}>
        {catalog => (
          <AddOnTiles
            sources={[
              {
                ...booking,
                addOns: listAvailableAddOns(booking, catalog),
                seatMaps: catalog.seatMaps,
              },
            ]}
            travellers={travellers.map(traveller => ({
              ...traveller,
              name: formatName(traveller),
            }))}
            selections={selections}
            onChange={setSelections}
          />
        )}
      </QueryContent>
      <Form form={form}>
        {travellers.map((traveller, index) => (
          <FormCard
            key={traveller.index}
            title={`Traveller ${index + 1}`}
            icon="account-edit-outline"
            note="Spelling only"
          >
            <Row align="flex-start">
              <FormTextField
                name={`names.${index}.firstName`}
                label="First name"
                kind="name"
                isFlexible
              />
              <FormTextField
                name={`names.${index}.lastName`}
                label="Last name"
                kind="name"
                isFlexible
              />
            </Row>
          </FormCard>
        ))}
        <ContactCard />
      </Form>
      <DiscardGuard hasChanges={!request && (form.dirty || selections.length > 0)} />
      {request && (
        <ChangeQuoteSheet
          booking={booking}
          request={descriptions.length > 0 ? request : null}
          hint="Nothing differs from the booking yet."
          title="Make these changes?"
          confirmTitle="Confirm"
          onSubmitted={() => navigation.goBack()}
          onClose={() => setRequest(null)}
        >
          {descriptions.length > 0 && (
            <Card gap="sm">
              {descriptions.map((description, index) => (
                <Text key={index} variant="label">
                  {description}
                </Text>
              ))}
            </Card>
          )}
        </ChangeQuoteSheet>
      )}
    </Screen>
  );
}

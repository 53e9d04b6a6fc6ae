import { useBranding } from '../../api/account';
import { useBooking } from '../../api/bookings';
import { useInvoices, useIssueInvoice } from '../../api/invoices';
import ActionBar from '../../components/ActionBar';
import ChoiceRow from '../../components/ChoiceRow';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormGstinField from '../../components/form/FormGstinField';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import { QueryPlaceholder } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { STATE_OPTIONS } from '../../constants/states';
import { useIsTradePriceHidden } from '../../store/preferences';
import { findCurrentInvoice } from '../../utils/invoices';
import { parseRupees } from '../../utils/money';
import ExtraLinesCard from './ExtraLinesCard';
import {
  buildInvoiceRequest,
  DOCUMENT_TYPES,
  getInitialValues,
  INVOICE_SCHEMA,
  listDocumentTypes,
} from './invoiceForm';
import IssuedInvoice from './IssuedInvoice';

const TITLE = 'New invoice';
const MESSAGES = {
  agency_gstin_missing:
    'A tax invoice needs your agency’s GSTIN and address. The owner sets them under Agency.',
  invoice_exists: 'Someone has just invoiced this booking. Go back to see that invoice.',
};

function InvoiceForm({ booking, invoices }) {
  const issuance = useIssueInvoice(booking.id);
  const hasGstin = Boolean(useBranding().data?.gstin);
  const isTradePriceHidden = useIsTradePriceHidden();
  const currentInvoice = findCurrentInvoice(invoices.items);

  const form = useForm({
    initialValues: getInitialValues(booking, invoices.items[0]),
    schema: INVOICE_SCHEMA,
    messages: MESSAGES,
    onSubmit: values => issuance.mutateAsync(buildInvoiceRequest(values, Boolean(currentInvoice))),
  });
  const { priceMode, taxScheme } = DOCUMENT_TYPES[form.values.type];
  const isStatement = priceMode !== 'marked_up';
  const extraPaise = form.values.extraLines.reduce(
    (sum, line) => sum + (parseRupees(line.amountPaise) ?? 0),
    0,
  );

  if (issuance.isSuccess) {
    return <IssuedInvoice invoice={issuance.data} title={TITLE} subtitle={booking.reference} />;
  }
  return (
    <Screen
      title={TITLE}
      subtitle={booking.reference}
      footer={
        <ActionBar
          title={isStatement ? 'Issue statement' : 'Issue invoice'}
          totalPaise={isStatement ? undefined : invoices.customerTotalPaise + extraPaise}
          totalCaption="Can’t be edited later"
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <ListCard role="radiogroup" aria-label="Document">
          {listDocumentTypes({ booking, hasGstin, isTradePriceHidden }).map(type => (
            <ChoiceRow
              key={type}
              icon={DOCUMENT_TYPES[type].icon}
              title={DOCUMENT_TYPES[type].title}
              subtitle={DOCUMENT_TYPES[type].subtitle}
              isSelected={type === form.values.type}
              onPress={() => form.setFieldValue('type', type)}
            />
          ))}
        </ListCard>
        {taxScheme === 'service_fee' && (
          <Notice icon="eye-outline" title="Your customer will see your markup.">
            A tax invoice lists it as a service fee.
          </Notice>
        )}
        {currentInvoice && !isStatement && !form.isSubmitting && (
          <Notice tone="info">
            This replaces {currentInvoice.number}, which a credit note will cancel.
          </Notice>
        )}
        <FormCard title="Customer" icon="account-outline">
          <FormTextField name="customerName" label="Name" kind="name" />
          <FormTextField
            name="customerAddress"
            label={taxScheme ? 'Address' : 'Address (optional)'}
            multiline
          />
          <FormGstinField name="customerGstin" label="GSTIN (optional)" />
          <FormSelectField
            name="customerStateCode"
            label="State (optional)"
            options={STATE_OPTIONS}
          />
        </FormCard>
        <ExtraLinesCard isTaxed={Boolean(taxScheme)} />
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

/** Params: `{bookingId}`. */
export default function NewInvoiceScreen({ route }) {
  const bookingQuery = useBooking(route.params.bookingId);
  const invoicesQuery = useInvoices(route.params.bookingId);
  const pendingQuery = [bookingQuery, invoicesQuery].find(query => query.data === undefined);

  return pendingQuery ? (
    <Screen title={TITLE}>
      <QueryPlaceholder query={pendingQuery} />
    </Screen>
  ) : (
    <InvoiceForm booking={bookingQuery.data} invoices={invoicesQuery.data} />
  );
}

import * as v from 'valibot';

import { useBooking } from '../../api/bookings';
import { useCreateSupportRequest, useSupportRequests } from '../../api/supportRequests';
import ActionBar from '../../components/ActionBar';
import Card from '../../components/Card';
import CustomerViewNotice from '../../components/CustomerViewNotice';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import FormChipField from '../../components/form/FormChipField';
import FormTextField from '../../components/form/FormTextField';
import FormUploadField from '../../components/form/FormUploadField';
import useForm from '../../components/form/useForm';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import { TradeOnly } from '../../components/Price';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import useCallPhone from '../../hooks/useCallPhone';
import { formatIndiaTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { showToast } from '../../utils/toast';

const MAX_MESSAGE_LENGTH = 2000;
const REASONS = {
  no_show_refund: 'No-show refund',
  waiver: 'Penalty waiver',
  change_not_quoted: 'Can’t get a quote',
  refund_delayed: 'Late refund',
  other: 'Something else',
};
const REASON_OPTIONS = Object.entries(REASONS).map(([value, label]) => ({ value, label }));
const SCHEMA = v.object({
  reason: v.picklist(Object.keys(REASONS), 'Choose what this is about.'),
  message: v.pipe(v.string(), v.trim(), v.nonEmpty('Tell us what happened and what you need.')),
  attachment: v.nullable(v.object({ id: v.string() })),
});
const MESSAGES = {
  too_many_support_requests:
    'This booking already has several open requests. We will answer those first.',
};

function RequestCard({ request }) {
  return (
    <Card gap="sm">
      <Row>
        <Text variant="strong" isFlexible>
          {REASONS[request.reason]}
        </Text>
        <Pill
          title={request.reply ? 'Answered' : 'Waiting for us'}
          tone={request.reply ? 'success' : 'warning'}
        />
      </Row>
      <Text>{request.message}</Text>
      <Text variant="caption" color="textMuted">
        {joinParts(formatIndiaTime(request.createdAt), request.attachmentId && '1 attachment')}
      </Text>
      {request.reply && (
        <Notice tone="info" icon="reply-outline" title="Safardesk:">
          {request.reply}
        </Notice>
      )}
    </Card>
  );
}

/** Params: `{bookingId}`. */
export default function HelpScreen({ route }) {
  const { bookingId } = route.params;
  const callPhone = useCallPhone();
  const booking = useBooking(bookingId).data;
  const requestsQuery = useSupportRequests(bookingId);
  const creation = useCreateSupportRequest(bookingId);

  const form = useForm({
    initialValues: { reason: '', message: '', attachment: null },
    schema: SCHEMA,
    messages: MESSAGES,
    async onSubmit({ attachment, ...fields }, { resetForm }) {
      await creation.mutateAsync({ ...fields, attachmentId: attachment?.id });
      resetForm();
      showToast('Request sent. We reply here and by e-mail.');
    },
  });

  return (
    <Screen
      title="Get help"
      subtitle={booking && joinParts(booking.reference, booking.title)}
      onRefresh={requestsQuery.refetch}
      footer={
        <ActionBar title="Send request" isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <QueryContent query={requestsQuery} skeleton={<RowsSkeleton rowCount={1} />}>
        {({ phone, items }) => (
          <>
            <ListCard>
              <ListRow
                icon="phone-outline"
                title={`Call ${phone}`}
                subtitle="Quickest if travel is today or tomorrow"
                onPress={() => callPhone(phone)}
              />
            </ListCard>
            {/* A request or its reply can name what the agency paid. */}
            {items.length > 0 && (
              <TradeOnly
                fallback={<CustomerViewNotice>Your requests are hidden.</CustomerViewNotice>}
              >
                {items.map(request => (
                  <RequestCard key={request.id} request={request} />
                ))}
              </TradeOnly>
            )}
          </>
        )}
      </QueryContent>
      <Form form={form}>
        <FormCard title="New request" icon="message-text-outline">
          <FormChipField name="reason" label="What is it about?" options={REASON_OPTIONS} />
          <FormTextField name="message" label="Details" multiline maxLength={MAX_MESSAGE_LENGTH} />
          <FormUploadField
            name="attachment"
            label="Attachment"
            title="Add a file"
            hint="Optional: an e-mail from the supplier, or a medical note"
          />
        </FormCard>
      </Form>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

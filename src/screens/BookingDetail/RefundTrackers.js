import { useNavigation } from '@react-navigation/native';

import { useInvoices } from '../../api/invoices';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import FormCard from '../../components/FormCard';
import Notice from '../../components/Notice';
import { TradeOnly } from '../../components/Price';
import Text from '../../components/Text';
import Timeline from '../../components/Timeline';
import { getProduct } from '../../products';
import { formatIndiaTime } from '../../utils/dates';
import { RefundRows } from '../BookingChanges/ChangeAmounts';
import { describeScope } from './changeLabels';

function listSteps(change, supplierNoun) {
  const createStep = (title, instant, waitingCaption) => ({
    title,
    caption: instant ? formatIndiaTime(instant) : waitingCaption,
    color: 'success',
    isUpcoming: !instant,
  });
  return [
    !change.isBySupplier && createStep('Requested', change.createdAt),
    createStep(
      change.isBySupplier ? `Cancelled by the ${supplierNoun}` : 'Cancelled',
      change.appliedAt,
      `Waiting for the ${supplierNoun}`,
    ),
    createStep(
      change.refundPaise > 0 ? 'Refunded to your balance' : 'Closed, with no refund due',
      change.finishedAt,
      change.appliedAt &&
        `As soon as the ${supplierNoun} pays. We follow up after 14 working days.`,
    ),
  ].filter(Boolean);
}

function CreditNoteOffer({ bookingId }) {
  const navigation = useNavigation();
  const isDue = useInvoices(bookingId).data?.suggestedCreditPaise > 0;

  return (
    isDue && (
      <Notice
        tone="info"
        icon="receipt-text-minus-outline"
        action={{
          title: 'Credit note',
          onPress: () => navigation.navigate('Invoices', { bookingId }),
        }}
      >
        Your invoice still bills the cancelled amount.
      </Notice>
    )
  );
}

/** Each cancellation of the booking, from its request to its refund, newest first. */
export default function RefundTrackers({ booking }) {
  const { supplierNoun } = getProduct(booking.product);
  const cancellations = booking.changes
    .filter(change => change.kind === 'cancel' && change.state !== 'rejected')
    .reverse();

  return (
    <>
      {cancellations.map(change => (
        <FormCard
          key={change.id}
          title={change.isPartial ? 'Partial cancellation' : 'Cancellation'}
          icon="cash-refund"
        >
          {change.isPartial && <Text variant="label">{describeScope(booking, change)}</Text>}
          <Timeline steps={listSteps(change, supplierNoun)} />
          <TradeOnly>
            <Divider />
            <Column gap="sm">
              <RefundRows change={change} supplierNoun={supplierNoun} label="Refund" />
            </Column>
          </TradeOnly>
        </FormCard>
      ))}
      {cancellations.length > 0 && <CreditNoteOffer bookingId={booking.id} />}
    </>
  );
}

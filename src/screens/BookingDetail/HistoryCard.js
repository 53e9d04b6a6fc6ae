import FormCard from '../../components/FormCard';
import Timeline from '../../components/Timeline';
import { getProduct } from '../../products';
import { formatIndiaTime } from '../../utils/dates';
import { capitalize, joinParts } from '../../utils/text';
import { CHANGE_NOUNS } from './changeLabels';

const EVENT_TITLES = {
  held: 'Booking started',
  pending_payment: 'Paid',
  confirmed: 'Confirmed',
  cancel_requested: 'Cancellation requested',
  cancelled: 'Cancelled',
  refunded: 'Refund settled',
  failed: 'Failed',
};

function listChangeEntries(change) {
  const noun = capitalize(CHANGE_NOUNS[change.kind]);
  const outcome =
    change.state === 'rejected'
      ? { title: `${noun} refused`, instant: change.finishedAt }
      : {
          title: change.kind === 'cancel' ? 'Partly cancelled' : `${noun} completed`,
          instant: change.appliedAt,
        };
  // The status events already record a cancellation's request, and the outcome of a whole one.
  const isCancellation = change.kind === 'cancel';
  return [
    !isCancellation && { title: `${noun} requested`, instant: change.createdAt, actor: 'user' },
    (!isCancellation || change.isPartial || change.state === 'rejected') && {
      ...outcome,
      actor: 'supplier',
    },
  ].filter(entry => entry.instant);
}

/** Every move of the booking, with its time and actor. */
export default function HistoryCard({ booking }) {
  const actorNames = {
    user: 'Your agency',
    supplier: capitalize(getProduct(booking.product).supplierNoun),
    admin_user: 'Safardesk support',
    system: 'Automatic',
  };
  const firstConfirmation = booking.events.find(event => event.status === 'confirmed');
  const eventEntries = booking.events
    // A return to confirmed is told by its change.
    .filter(event => event.status !== 'confirmed' || event === firstConfirmation)
    .map(({ status, createdAt, actor }) => ({
      title: EVENT_TITLES[status],
      instant: createdAt,
      actor,
    }));

  const steps = [...eventEntries, ...booking.changes.flatMap(listChangeEntries)]
    .sort((first, second) => Date.parse(first.instant) - Date.parse(second.instant))
    .map(({ title, instant, actor }) => ({
      title,
      caption: joinParts(formatIndiaTime(instant), actorNames[actor]),
    }));

  return (
    <FormCard title="Timeline" icon="history">
      <Timeline steps={steps} />
    </FormCard>
  );
}

import FormCard from '../../components/FormCard';
import Notice from '../../components/Notice';
import Timeline from '../../components/Timeline';
import { isTicketed } from '../../utils/bookings';
import { formatDate } from '../../utils/dates';
import VisaFilesCard from './VisaFilesCard';

function listSteps({ state, expectedDate }) {
  const isSubmitted = state === 'submitted';
  return [
    {
      title: 'Documents received',
      caption: isSubmitted && 'Free to cancel until the review begins',
    },
    {
      title: 'Review',
      caption: !isSubmitted && 'It can no longer be cancelled',
      isUpcoming: isSubmitted,
    },
    {
      title: 'Decision',
      caption: `Expected ${formatDate(expectedDate)}. We tell you by SMS and e-mail.`,
      isUpcoming: true,
    },
  ];
}

/** Where the application stands, or its outcome. */
export default function VisaProgress({ booking }) {
  const { details } = booking;

  if (!isTicketed(booking)) {
    return null;
  }
  if (details.state === 'issued') {
    return <VisaFilesCard booking={booking} />;
  }
  if (details.state === 'rejected') {
    return (
      <Notice tone="error" title="The fee is not refunded.">
        Reason for the rejection: {details.rejectionReason}
      </Notice>
    );
  }
  return (
    <FormCard title="Progress" icon="progress-clock">
      <Timeline steps={listSteps(details)} />
    </FormCard>
  );
}

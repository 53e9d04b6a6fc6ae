import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../api/account';
import { getErrorMessage } from '../utils/errorMessages';
import Notice from './Notice';

const RESTRICTION_CODES = { pending_kyc: 'kyc_pending', suspended: 'agency_suspended' };

/** What the owner is told, by `kycReviewState`. */
const REVIEW_NOTICES = {
  not_submitted: {
    title: 'KYC pending.',
    message: 'Upload your PAN and GST documents to start booking.',
    actionTitle: 'Start',
  },
  in_review: {
    tone: 'info',
    title: 'KYC in review.',
    message: 'You can book once we approve it.',
    actionTitle: 'View',
  },
  rejected: {
    tone: 'error',
    title: 'KYC not approved.',
    message: 'See why, and upload again.',
    actionTitle: 'Fix',
  },
};

/** Why the agency cannot book, or undefined if it can. */
export function useBookingRestriction() {
  const code = RESTRICTION_CODES[useAccount().data?.agency.kycStatus];
  return code && getErrorMessage({ code });
}

/** Tells an agency that is not active why it cannot book, and leads its owner to KYC. */
export default function KycNotice() {
  const navigation = useNavigation();
  const { user, agency } = useAccount().data ?? {};
  const restriction = useBookingRestriction();

  if (!restriction) {
    return null;
  }
  if (agency.kycStatus === 'suspended') {
    return <Notice tone="error">{restriction}</Notice>;
  }
  const reviewNotice = REVIEW_NOTICES[agency.kycReviewState];
  if (user.role !== 'owner' || !reviewNotice) {
    return (
      <Notice icon="shield-alert-outline" title="KYC pending.">
        {restriction}
      </Notice>
    );
  }
  const { tone, title, message, actionTitle } = reviewNotice;
  const action = {
    title: actionTitle,
    label: 'Open KYC',
    onPress: () => navigation.navigate('Kyc'),
  };
  return (
    <Notice tone={tone} icon="shield-alert-outline" title={title} action={action}>
      {message}
    </Notice>
  );
}

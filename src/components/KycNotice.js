import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../api/account';
import { getErrorMessage } from '../utils/errorMessages';
import Notice from './Notice';

const RESTRICTION_CODES = { pending_kyc: 'kyc_pending', suspended: 'agency_suspended' };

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
  const action = { title: 'Open', label: 'Open KYC', onPress: () => navigation.navigate('Kyc') };
  return (
    <Notice
      icon="shield-alert-outline"
      title="KYC pending."
      action={user.role === 'owner' ? action : undefined}
    >
      {restriction}
    </Notice>
  );
}

import { useEffect } from 'react';

import { useBalance } from '../../api/balance';
import { useBookingGroup } from '../../api/bookingGroups';
import { QueryPlaceholder } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { usePackageDraftStore } from '../../store/packageDraft';
import { useReviewDraftStore } from '../../store/reviewDraft';
import PaymentForm from './PaymentForm';

/** The route that replaces Review and Payment once `group` is no longer held. */
function getFollowUpRoute(group) {
  if (group.isAtomic) {
    return { name: 'PackageDetail', params: { packageId: group.id } };
  }
  const [booking] = group.bookings;
  return group.bookings.length === 1
    ? { name: 'BookingDetail', params: { bookingId: booking.id } }
    : { name: 'GroupOutcome', params: { groupId: group.id } };
}

/** Params: `{groupId}`. */
export default function PaymentScreen({ navigation, route }) {
  const groupQuery = useBookingGroup(route.params.groupId);
  const balanceQuery = useBalance();
  const group = groupQuery.data;
  const isHoldOver = group !== undefined && group.bookings[0].status !== 'held';

  useEffect(() => {
    if (isHoldOver) {
      if (group.paidAt) {
        useReviewDraftStore.getState().archiveDraft();
        usePackageDraftStore.getState().discardPaidDraft(group.id);
      }
      navigation.reset({ routes: [navigation.getState().routes[0], getFollowUpRoute(group)] });
    }
  }, [isHoldOver, group, navigation]);

  if (!group || !balanceQuery.data || isHoldOver) {
    return (
      <Screen title="Payment">
        <QueryPlaceholder
          query={group ? balanceQuery : groupQuery}
          skeleton={<CardsSkeleton cardCount={2} />}
        />
      </Screen>
    );
  }
  return <PaymentForm group={group} wallet={balanceQuery.data} />;
}

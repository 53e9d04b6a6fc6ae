import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { isUnfinished } from '../../../api/bookingGroups';
import { resetSearches } from '../../../api/search';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Notice from '../../../components/Notice';
import Receipt from '../../../components/Receipt';
import Text from '../../../components/Text';
import PRODUCTS from '../../../constants/products';
import { usePackageDraftStore } from '../../../store/packageDraft';
import { useReviewDraftStore } from '../../../store/reviewDraft';
import { getFailureReason, STATUSES } from '../../../utils/bookingStatus';
import { formatCount, formatParty, joinParts } from '../../../utils/text';
import createDraftFromPackage from '../createDraftFromPackage';
import { markUnavailable } from '../draft';
import getPickerRoute from '../getPickerRoute';
import usePackageMarkupRule from '../usePackageMarkupRule';

// The other codes say nothing about the item itself.
const ITEM_FAILURE_CODES = ['fare_changed', 'sold_out', 'supplier_refused'];

const MESSAGES = {
  held: 'This is not booked until you pay.',
  pending_payment:
    'We are booking each part in turn. You can leave this screen: if one fails, the full amount returns to your balance.',
  cancel_requested: 'We are cancelling each part with its supplier.',
  cancelled: 'Each refund reaches your balance when its supplier pays it.',
  refunded: 'Every refund that was due is in your balance.',
};

function describeRefund({ paidAt, bookings }) {
  if (!paidAt) {
    return 'Nothing was charged.';
  }
  return bookings.some(isUnfinished)
    ? 'We are cancelling the other parts. The full amount returns to your balance.'
    : 'The other parts are cancelled, and the full amount is back in your balance.';
}

/** Names the item that failed, and reopens the package in the builder. */
function Failure({ tripPackage }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { draft: storedDraft, heldPackageId, saveDraft } = usePackageDraftStore();
  const markup = usePackageMarkupRule();
  const [isConfirming, setIsConfirming] = useState(false);
  const { bookings } = tripPackage;
  const failedBooking = bookings.find(({ failureCode }) =>
    ITEM_FAILURE_CODES.includes(failureCode),
  );
  const hasOtherDraft = storedDraft?.items.length > 0 && heldPackageId !== tripPackage.id;

  function reopenPackage() {
    const draft = createDraftFromPackage(tripPackage);
    const item = draft.items.find(({ key }) => key === failedBooking?.id);
    // An item whose price rose can be booked again at the new one.
    const isUnavailable = item && failedBooking.failureCode !== 'fare_changed';
    saveDraft(isUnavailable ? markUnavailable(draft, item) : draft);
    useReviewDraftStore.getState().restoreDraft();
    resetSearches(queryClient);
    navigation.reset({
      routes: [
        navigation.getState().routes[0],
        { name: 'PackageBuilder' },
        ...(item && markup.query.data ? [getPickerRoute(draft, item, markup.rule)] : []),
      ],
    });
  }

  return (
    <>
      <Notice tone="error" title={failedBooking && `${failedBooking.title}:`}>
        {getFailureReason(
          failedBooking ??
            bookings.find(({ failureCode }) => failureCode && failureCode !== 'group_failed'),
        )}
      </Notice>
      <Text color="textMuted">{describeRefund(tripPackage)}</Text>
      <Button
        title={failedBooking ? `Replace this ${PRODUCTS[failedBooking.product].noun}` : 'Try again'}
        icon="swap-horizontal"
        isLoading={markup.query.isLoading}
        onPress={hasOtherDraft ? () => setIsConfirming(true) : reopenPackage}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Replace your draft?"
          message="The builder has another package in it. Opening this one removes that draft."
          confirmTitle="Replace draft"
          onConfirm={reopenPackage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function PackageStatus({ tripPackage, subtitle, travellers }) {
  const navigation = useNavigation();
  const { id, status, destinations } = tripPackage;
  const stayTexts = destinations.map(
    ({ city, nights }) => `${city.name} ${formatCount(nights, 'night')}`,
  );

  return (
    <Receipt
      tone={STATUSES[status].tone}
      title={status === 'failed' ? 'Not booked' : STATUSES[status].title}
      subtitle={subtitle}
      isPending={['pending_payment', 'cancel_requested'].includes(status)}
    >
      <Column>
        <Text variant="heading">{formatParty(travellers)}</Text>
        <Text color="textMuted">{joinParts(...stayTexts)}</Text>
      </Column>
      {status in MESSAGES && <Notice tone="info">{MESSAGES[status]}</Notice>}
      {status === 'held' && (
        <Button title="Pay" onPress={() => navigation.navigate('Payment', { groupId: id })} />
      )}
      {status === 'failed' && <Failure tripPackage={tripPackage} />}
    </Receipt>
  );
}

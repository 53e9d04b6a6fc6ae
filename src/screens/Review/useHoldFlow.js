import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useHold, useReleaseHold } from '../../api/bookingGroups';

/** Refusals that need the agent's decision, which <HoldRefusalSheet> asks for. */
const DECISION_CODES = [
  'fare_changed',
  'duplicate_booking',
  'sold_out',
  'offer_expired',
  'add_on_unavailable',
  'supplier_refused',
];

/** Places the hold and opens Payment. `placeHold` throws only errors that the form shows. */
export default function useHoldFlow(holdUrl, onHold) {
  const navigation = useNavigation();
  const hold = useHold(holdUrl);
  const releaseHold = useReleaseHold();
  const [refusal, setRefusal] = useState(null);
  const isDuplicateAccepted = useRef(false);
  const heldGroupId = useRef(null);

  async function placeHold(request) {
    // The agent came back from Payment, and the new hold replaces that one.
    if (heldGroupId.current) {
      await releaseHold.mutateAsync(heldGroupId.current);
      heldGroupId.current = null;
    }
    try {
      const group = await hold.mutateAsync({
        ...request,
        isDuplicateAccepted: isDuplicateAccepted.current,
      });
      heldGroupId.current = group.id;
      onHold?.(group);
      navigation.navigate('Payment', { groupId: group.id });
    } catch (error) {
      if (!DECISION_CODES.includes(error.code)) {
        throw error;
      }
      setRefusal(error);
    }
  }

  function acceptDuplicate() {
    isDuplicateAccepted.current = true;
  }

  return { placeHold, refusal, dismissRefusal: () => setRefusal(null), acceptDuplicate };
}

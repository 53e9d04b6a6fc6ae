import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQuote } from '../../../api/quotes';
import { usePackageDraftStore } from '../../../store/packageDraft';
import { showErrorToast } from '../../../utils/toast';
import { MAX_SEAT_COUNT } from '../../Flights/criteria';
import { MAX_TRAVELLER_COUNT as MAX_TRANSFER_TRAVELLER_COUNT } from '../../Rides/facts';
import { fillSlot, getFlightRoute } from '../draft';
import getPickerRoute from '../getPickerRoute';
import { countTravellers } from '../party';

const REFUSAL_MESSAGES = {
  same_airport: 'This flight would start and end at the same airport.',
  too_many_passengers: `A flight takes up to ${MAX_SEAT_COUNT} travellers, and one infant an adult.`,
  too_many_transfer_travellers: `A transfer takes up to ${MAX_TRANSFER_TRAVELLER_COUNT} travellers.`,
};

function findRefusalCode(draft, { product, destinationKey }) {
  const { adultCount, childCount, infantCount } = countTravellers(draft.rooms);
  const { origin, destination } = getFlightRoute(draft, destinationKey);
  if (product === 'flight' && origin === destination) {
    return 'same_airport';
  }
  if (
    product === 'flight' &&
    (adultCount + childCount > MAX_SEAT_COUNT || infantCount > adultCount)
  ) {
    return 'too_many_passengers';
  }
  const exceedsTransferLimit = adultCount + childCount > MAX_TRANSFER_TRAVELLER_COUNT;
  return product === 'transfer' && exceedsTransferLimit ? 'too_many_transfer_travellers' : null;
}

async function saveSelection({ key: slot, criteria, items }) {
  // An offer lacks what its options add, such as an activity's tickets.
  const quote = await createQuote(items[0]);
  const { draft, saveDraft } = usePackageDraftStore.getState();
  const isSlotRemoved = !draft?.destinations.some(({ key }) =>
    [key, null].includes(slot.destinationKey),
  );
  if (!isSlotRemoved) {
    saveDraft(fillSlot(draft, slot, { ...quote, criteria }));
  }
}

/**
 * Opens a product's own results for a slot, and adds the offer that comes back to the draft.
 * `airportSheetProps` is set while a flight waits for the home airport.
 */
export default function useItemPicker(draft, saveDraft, markupRule) {
  const navigation = useNavigation();
  const selection = useRoute().params?.selection;
  const [waitingSlot, setWaitingSlot] = useState(null);
  const { mutate, isPending } = useMutation({
    mutationFn: saveSelection,
    onError: error => showErrorToast(error),
  });

  useEffect(() => {
    if (selection) {
      navigation.setParams({ selection: undefined });
      mutate(selection);
    }
  }, [selection, navigation, mutate]);

  function openResults(currentDraft, slot) {
    const code = findRefusalCode(currentDraft, slot);
    if (code) {
      showErrorToast({ code }, REFUSAL_MESSAGES);
      return;
    }
    const { name, params } = getPickerRoute(currentDraft, slot, markupRule);
    navigation.navigate(name, params);
  }

  function pickItem(slot) {
    const { origin, destination } = getFlightRoute(draft, slot.destinationKey);
    if (slot.product === 'flight' && !(origin && destination)) {
      setWaitingSlot(slot);
    } else {
      openResults(draft, slot);
    }
  }

  function saveHomeAirport({ code }) {
    const newDraft = { ...draft, homeAirportCode: code };
    saveDraft(newDraft);
    openResults(newDraft, waitingSlot);
  }

  return {
    pickItem,
    isAdding: isPending,
    airportSheetProps: waitingSlot && {
      onSelect: saveHomeAirport,
      onClose: () => setWaitingSlot(null),
    },
  };
}

import { useCallback, useMemo, useState } from 'react';

import { isInternationalTrip, isReturnTrip } from '../criteria';
import { addToSelection, canFollow, coversEveryLeg, getLegIndex } from './combinations';

/**
 * The offer chosen for each leg, and the offers that the open leg can have. A return is either
 * combined, with one fare for both directions, or chosen a direction at a time.
 */
export default function useTripSelection(legs, { offers, isLoading }) {
  const createEmptySelection = () => legs.map(() => null);
  const [chosenOffers, setChosenOffers] = useState(createEmptySelection);
  const [openLegIndex, setLegIndex] = useState(0);
  const [isCombinedPreferred, setIsCombinedPreferred] = useState(
    () => isReturnTrip(legs) && isInternationalTrip(legs),
  );

  const { offersById, hasCombinedOffers, canSplit } = useMemo(
    () => ({
      offersById: new Map(offers.map(offer => [offer.id, offer])),
      hasCombinedOffers: offers.some(offer => offer.details.journeys.length > 1),
      canSplit: coversEveryLeg(offers, legs.length),
    }),
    [offers, legs.length],
  );
  const isCombined = hasCombinedOffers
    ? isCombinedPreferred || !canSplit
    : isCombinedPreferred && (isLoading || !canSplit);
  const legIndex = isCombined ? 0 : openLegIndex;
  const journeyCount = isCombined ? legs.length : 1;

  // A new search has new offers, so a choice from an earlier one lapses.
  const selection = chosenOffers
    .slice(0, isCombined ? 1 : legs.length)
    .map(
      offer =>
        (offer?.details.journeys.length === journeyCount && offersById.get(offer.id)) || null,
    );
  const previousOffer = selection.slice(0, legIndex).findLast(Boolean);

  const [legOffers, eligibleOffers] = useMemo(() => {
    const candidates = offers.filter(
      offer => getLegIndex(offer) === legIndex && offer.details.journeys.length === journeyCount,
    );
    return [
      candidates,
      candidates.filter(offer => !previousOffer || canFollow(previousOffer, offer)),
    ];
  }, [offers, legIndex, journeyCount, previousOffer]);

  const selectOffer = useCallback(
    offer => setChosenOffers(current => addToSelection(current, offer)),
    [],
  );

  return {
    selection,
    legIndex,
    previousOffer,
    eligibleOffers,
    isBlockedByPrevious: legOffers.length > 0 && eligibleOffers.length === 0,
    isCombined,
    hasBothModes: hasCombinedOffers && canSplit,
    setIsCombined: setIsCombinedPreferred,
    setLegIndex,
    selectOffer,
  };
}

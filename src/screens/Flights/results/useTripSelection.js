import { useCallback, useMemo, useState } from 'react';

import { isInternationalTrip, isReturnTrip } from '../criteria';
import {
  addToSelection,
  canFollow,
  coversEveryLeg,
  findSameOffer,
  getLegIndex,
} from './combinations';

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

  const { hasCombinedOffers, canSplit } = useMemo(
    () => ({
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

  // Another date for one leg searches every leg again. A choice lasts if it is still on offer.
  const currentOffers = useMemo(
    () => chosenOffers.map(offer => offer && findSameOffer(offers, offer)),
    [chosenOffers, offers],
  );
  if (currentOffers.some((offer, index) => offer && offer.id !== chosenOffers[index].id)) {
    setChosenOffers(chosenOffers.map((offer, index) => currentOffers[index] ?? offer));
  }
  const selection = currentOffers
    .slice(0, isCombined ? 1 : legs.length)
    .map(offer => (offer?.details.journeys.length === journeyCount ? offer : null));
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

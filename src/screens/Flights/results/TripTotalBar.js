import ActionBar from '../../../components/ActionBar';
import { groupIntoItems } from './combinations';

/** The running total of a trip that is chosen leg by leg, and the step that comes next. */
export default function TripTotalBar({ legs, trip, onContinue }) {
  const { selection, legIndex } = trip;
  const offers = selection.filter(Boolean);
  const hasOtherMissingLeg = selection.some((offer, index) => !offer && index !== legIndex);
  const { origin, destination } = legs[legIndex];
  const bookingCount = groupIntoItems(offers).length;

  return (
    <ActionBar
      title={hasOtherMissingLeg ? 'Next flight' : 'Continue'}
      totalPaise={offers.reduce((total, offer) => total + offer.sellPaise, 0)}
      totalCaption={`${offers.length} of ${legs.length} flights chosen`}
      note={bookingCount > 1 && `These make ${bookingCount} separate bookings, paid together.`}
      disabledReason={!selection[legIndex] && `Choose a flight from ${origin} to ${destination}.`}
      onPress={() =>
        hasOtherMissingLeg ? trip.setLegIndex(selection.indexOf(null)) : onContinue(offers)
      }
    />
  );
}

import ActionBar from '../../../components/ActionBar';
import { formatLocalTime } from '../../../utils/dates';
import { sumMarkupPaise } from '../../../utils/offers';
import sumField from '../../../utils/sumField';
import { joinParts } from '../../../utils/text';
import { formatFareType } from '../labels';
import { groupIntoItems } from './combinations';

/** `IndiGo 06:15 · Saver` */
function describeOffer({
  details: {
    journeys: [journey],
  },
}) {
  const { airlineName, departure } = journey.segments[0];
  return joinParts(`${airlineName} ${formatLocalTime(departure.time)}`, formatFareType(journey));
}

/** The total of the chosen fares, and the step that comes next. */
export default function TripTotalBar({ legs, trip, markupRule, onContinue }) {
  const { selection, legIndex } = trip;
  const offers = selection.filter(Boolean);
  const hasOtherMissingLeg = selection.some((offer, index) => !offer && index !== legIndex);
  const { origin, destination } = legs[legIndex];
  const bookingCount = groupIntoItems(offers).length;

  return (
    <ActionBar
      title={hasOtherMissingLeg ? 'Next flight' : 'Continue'}
      totalPaise={sumField(offers, 'netPaise') + sumMarkupPaise(markupRule, offers)}
      totalCaption={
        selection.length === 1
          ? describeOffer(offers[0])
          : `${offers.length} of ${legs.length} flights chosen`
      }
      note={bookingCount > 1 && `These make ${bookingCount} separate bookings, paid together.`}
      disabledReason={!selection[legIndex] && `Choose a flight from ${origin} to ${destination}.`}
      onPress={() =>
        hasOtherMissingLeg ? trip.setLegIndex(selection.indexOf(null)) : onContinue(offers)
      }
    />
  );
}

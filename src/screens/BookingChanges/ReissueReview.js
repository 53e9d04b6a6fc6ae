import { useNavigation } from '@react-navigation/native';

import ActionBar from '../../components/ActionBar';
import FormCard from '../../components/FormCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import PRODUCTS from '../../constants/products';
import { getProduct } from '../../products';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import ChangeQuote from './ChangeQuote';
import useChangeFlow from './useChangeFlow';

/**
 * The cost of replacing the part at `partIndex` with `offer`. It is not a sheet, because it appears
 * while the results screen closes, and iOS can refuse to present a modal during that transition.
 */
export default function ReissueReview({ booking, partIndex, offer, onChangeOffer }) {
  const navigation = useNavigation();
  const { Itinerary, getPartLabel, reissue } = getProduct(booking.product);
  const flow = useChangeFlow({
    booking,
    request: { kind: 'reissue', partIndexes: [partIndex], offerId: offer.id },
    confirmTitle: 'Confirm reissue',
    onSubmitted: () => navigation.goBack(),
  });
  const hasSeat = booking.addOns.some(
    addOn => addOn.kind === 'seat' && addOn.partIndex === partIndex,
  );

  return (
    <Screen
      title="Review the reissue"
      subtitle={joinParts(
        getPartLabel(booking.details, partIndex),
        `booked for ${formatDate(reissue.getPartDate(booking, partIndex))}`,
      )}
      footer={
        <ActionBar
          note="The current ticket stands until the new one is issued."
          {...flow.mainAction}
        />
      }
    >
      <FormCard
        title="New departure"
        icon={PRODUCTS[booking.product].icon}
        action={{ title: 'Change', onPress: onChangeOffer }}
      >
        <Itinerary details={offer.details} />
        {hasSeat && (
          <Text variant="caption" color="warning">
            Chosen seats do not move to this, and are not refunded.
          </Text>
        )}
      </FormCard>
      <ChangeQuote booking={booking} flow={flow} />
    </Screen>
  );
}

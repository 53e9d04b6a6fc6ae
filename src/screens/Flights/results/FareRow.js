import { StyleSheet, View } from 'react-native';

import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import OfferPrice from '../../../components/OfferPrice';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import colors from '../../../constants/colors';
import spacing from '../../../constants/spacing';
import { formatCount, joinParts } from '../../../utils/text';
import BaggageAllowance from '../BaggageAllowance';
import { formatFareType } from '../labels';
import { isPaired } from './combinations';

const FEW_SEATS_COUNT = 9;

export function formatSeatsLeft(offer) {
  const seatCount = Math.min(
    ...offer.details.journeys.map(journey => journey.seatsLeft ?? Infinity),
  );
  return seatCount <= FEW_SEATS_COUNT ? `${seatCount} left` : '';
}

function formatConditions(offer) {
  const { isRefundable, isMealIncluded } = offer.details.journeys[0];
  return joinParts(
    isPaired(offer) && 'Return pair only',
    isRefundable !== null && (isRefundable ? 'Refundable' : 'Non-refundable'),
    isMealIncluded && 'Meal',
    formatSeatsLeft(offer),
  );
}

function FareContent({ offer, otherFareCount }) {
  const journey = offer.details.journeys[0];

  return (
    <OfferPrice
      offer={offer}
      title={
        <Text variant="strong">
          {formatFareType(journey)}
          {otherFareCount > 0 && (
            <Text
              variant="captionStrong"
              color="accentText"
            >{` +${formatCount(otherFareCount, 'fare').replace(' ', '\u00A0')}`}</Text>
          )}
        </Text>
      }
      detail={<BaggageAllowance journey={journey} />}
    />
  );
}

/** The one fare of a closed card. */
export function LeadFare({ offer, otherFareCount }) {
  return (
    <View style={styles.fare}>
      <FareContent offer={offer} otherFareCount={otherFareCount} />
      {isPaired(offer) && (
        <Text variant="caption" color="textMuted">
          Return pair only
        </Text>
      )}
    </View>
  );
}

export default function FareRow({ offer, isSelected, onSelect }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(offer)}
      style={[styles.fare, isSelected && styles.selected]}
    >
      <Row align="flex-start">
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'text' : 'textMuted'}
        />
        <Column isFlexible style={styles.texts}>
          <FareContent offer={offer} />
          <Text variant="caption" color="textMuted">
            {formatConditions(offer)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fare: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accentTint },
  texts: { gap: 2 },
});

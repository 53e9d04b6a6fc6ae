import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import OfferPrice from '../../components/OfferPrice';
import PenaltyTimeline from '../../components/PenaltyTimeline';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import colors from '../../constants/colors';
import spacing from '../../constants/spacing';
import { describeCancellation } from '../../utils/cancellation';
import { formatDeadline, formatFees, MEAL_PLAN_LABELS } from './labels';

const FEW_ROOMS_COUNT = 3;

function RateRow({ offer, isSelected, onSelect }) {
  const { mealPlan, feesAtHotel } = offer.details;
  const cancellation = describeCancellation(offer);

  return (
    <Column style={isSelected && styles.selected}>
      <Divider />
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(offer)}
        style={styles.rate}
      >
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'text' : 'textMuted'}
        />
        <Column isFlexible>
          <OfferPrice
            offer={offer}
            title={<Text variant="strong">{MEAL_PLAN_LABELS[mealPlan]}</Text>}
            detail={
              <Text variant="captionStrong" color={cancellation.color} style={styles.cancellation}>
                {cancellation.text}
              </Text>
            }
          />
        </Column>
      </Touchable>
      {isSelected && (
        <Column gap="sm" style={styles.terms}>
          <Text variant="overline" color="textMuted">
            Cancellation charge
          </Text>
          <PenaltyTimeline
            policy={offer.cancellationPolicy}
            netPaise={offer.netPaise}
            formatInstant={formatDeadline}
          />
          {feesAtHotel.length > 0 && (
            <Notice icon="cash" title="Pay at the hotel:">
              {formatFees(feesAtHotel)}
            </Notice>
          )}
        </Column>
      )}
    </Column>
  );
}

/** One room type and its rates. The selected rate shows its terms. */
export default function RoomCard({ offers, selectedOffer, onSelect }) {
  const { roomName, roomDescription, roomsLeft } = offers[0].details;

  return (
    <Card
      isFlush
      role="radiogroup"
      aria-label={roomName}
      isSelected={offers.includes(selectedOffer)}
    >
      <Row style={styles.heading}>
        <Column isFlexible>
          <Text variant="heading">{roomName}</Text>
          <Text variant="caption" color="textMuted">
            {roomDescription}
          </Text>
        </Column>
        {roomsLeft !== null && roomsLeft <= FEW_ROOMS_COUNT && (
          <Pill tone="warning" title={`${roomsLeft} left`} />
        )}
      </Row>
      {offers.map(offer => (
        <RateRow
          key={offer.id}
          offer={offer}
          isSelected={offer === selectedOffer}
          onSelect={onSelect}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  rate: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cancellation: { flexShrink: 1 },
  selected: { backgroundColor: colors.accentTint },
  terms: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

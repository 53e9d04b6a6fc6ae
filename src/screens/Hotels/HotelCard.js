import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import OfferPrice from '../../components/OfferPrice';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import spacing from '../../constants/spacing';
import { joinParts } from '../../utils/text';
import HotelPicture from './HotelPicture';
import { describeCancellation } from '../../utils/cancellation';
import { HOTEL_TYPE_LABELS, MEAL_PLAN_LABELS } from './labels';
import StarRating from './StarRating';

function HotelCard({ offer, isSelected, onPress }) {
  const { hotel, mealPlan } = offer.details;
  const cancellation = describeCancellation(offer);

  return (
    <Touchable onPress={() => onPress(offer)}>
      <Card isFlush isSelected={isSelected} style={styles.card}>
        <HotelPicture hotel={hotel} style={styles.picture} />
        <Column isFlexible style={styles.body}>
          <Text variant="heading">{hotel.name}</Text>
          <StarRating starCount={hotel.starCount} />
          <Text variant="caption" color="textMuted">
            {joinParts(HOTEL_TYPE_LABELS[hotel.type], hotel.areaName, MEAL_PLAN_LABELS[mealPlan])}
          </Text>
          <Text variant="captionStrong" color={cancellation.color} style={styles.cancellation}>
            {cancellation.text}
          </Text>
          <OfferPrice offer={offer} />
        </Column>
      </Card>
    </Touchable>
  );
}

export default memo(HotelCard);

const styles = StyleSheet.create({
  card: { minHeight: 132, flexDirection: 'row' },
  picture: { width: '29%' },
  body: { gap: 2, padding: spacing.md },

  cancellation: { flexGrow: 1 },
});

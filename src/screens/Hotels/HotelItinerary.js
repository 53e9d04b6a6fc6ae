import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import DetailRow from '../../components/DetailRow';
import HeadingRow from '../../components/HeadingRow';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { radius } from '../../constants/spacing';
import { joinParts } from '../../utils/text';
import HotelPicture from './HotelPicture';
import {
  formatFees,
  formatNights,
  formatOccupancy,
  formatStayDate,
  MEAL_PLAN_LABELS,
} from './labels';
import StarRating from './StarRating';

/** The rooms of a stay that have not been cancelled. */
export function listActiveRooms(details, booking) {
  return details.rooms.filter(
    (_, index) => booking?.status !== 'confirmed' || !booking.cancelledPartIndexes.includes(index),
  );
}

function StayEnd({ label, date, align }) {
  return (
    <Column isFlexible>
      <Text variant="heading" align={align}>
        {formatStayDate(date)}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
    </Column>
  );
}

export default function HotelItinerary({ details, extras, booking, action }) {
  const { hotel, feesAtHotel } = details;

  return (
    <>
      <HeadingRow
        gap="md"
        leading={<HotelPicture hotel={hotel} style={styles.picture} />}
        trailing={action}
      >
        <Text variant="heading">{hotel.name}</Text>
        <StarRating starCount={hotel.starCount} />
        <Text variant="caption" color="textMuted">
          {hotel.address}
        </Text>
      </HeadingRow>
      <Row>
        <StayEnd date={details.checkIn} label={`From ${hotel.checkInTime}`} />
        <Pill title={formatNights(details)} />
        <StayEnd date={details.checkOut} label={`By ${hotel.checkOutTime}`} align="right" />
      </Row>
      <Column gap="xs">
        <DetailRow
          label="Room"
          value={joinParts(details.roomName, MEAL_PLAN_LABELS[details.mealPlan])}
        />
        <DetailRow label="Guests" value={formatOccupancy(listActiveRooms(details, booking))} />
        {Boolean(extras?.specialRequests) && (
          <DetailRow label="Requests" value={extras.specialRequests} />
        )}
      </Column>
      {feesAtHotel.length > 0 && (
        <Notice icon="cash" title="Pay at the hotel:">
          {formatFees(feesAtHotel)}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56, borderRadius: radius.control },
});

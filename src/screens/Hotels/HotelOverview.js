import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import spacing from '../../constants/spacing';
import { joinParts } from '../../utils/text';
import HotelPicture from './HotelPicture';
import { HOTEL_TYPE_LABELS } from './labels';
import StarRating from './StarRating';

const PICTURE_HEIGHT = 160;

/** The hotel's pictures, address and amenities. */
export default function HotelOverview({ hotel }) {
  const [width, setWidth] = useState(0);
  const pictureCount = Math.max(1, hotel.photoUrls.length);

  return (
    <Card isFlush>
      <ScrollView
        horizontal
        pagingEnabled
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {Array.from({ length: pictureCount }, (_, index) => (
          <HotelPicture
            key={index}
            hotel={hotel}
            photoIndex={index}
            style={{ width, height: PICTURE_HEIGHT }}
          />
        ))}
      </ScrollView>
      <Column gap="xs" style={styles.body}>
        <Text variant="title">{hotel.name}</Text>
        <Row>
          <StarRating starCount={hotel.starCount} />
          <Text variant="captionStrong">{HOTEL_TYPE_LABELS[hotel.type]}</Text>
        </Row>
        <Text color="textMuted">{hotel.address}</Text>
        <Text variant="caption" color="textMuted">
          {joinParts(`Check-in from ${hotel.checkInTime}`, `Check-out by ${hotel.checkOutTime}`)}
        </Text>
        <Row gap="xs" isWrapping style={styles.amenities}>
          {hotel.amenities.map(amenity => (
            <Pill key={amenity} title={amenity} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg },
  amenities: { marginTop: spacing.xs },
});

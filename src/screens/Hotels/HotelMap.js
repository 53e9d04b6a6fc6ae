import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing, { radius } from '../../constants/spacing';
import { useDevice } from '../../device/DeviceContext';
import { fitRegion, getRegionBounds } from '../../utils/mapRegions';
import { formatPaise } from '../../utils/money';
import { formatWholeRupees } from '../../utils/offers';
import { listPinnedOffers } from './results';

function createPin(offer, isSelected, onSelect) {
  const { id, name, latitude, longitude } = offer.details.hotel;
  return {
    id,
    latitude,
    longitude,
    isSelected,
    label: `${name} on the map, ${formatPaise(offer.sellPaise)}${isSelected ? ', selected' : ''}`,
    onPress: () => onSelect(id),
    content: (
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.15}
        >
          {formatWholeRupees(offer.sellPaise)}
        </Text>
      </View>
    ),
  };
}

/**
 * Price pins for `offers`. The map first fits `initialPositions`, and after that only the user moves
 * it, so that offers which arrive later do not.
 */
export default function HotelMap({
  initialPositions,
  offers,
  selectedHotelId,
  onSelect,
  onSearchArea,
  onError,
}) {
  const { Map } = useDevice();
  const [initialRegion] = useState(() => fitRegion(initialPositions));
  const [region, setRegion] = useState(initialRegion);
  const [searchedRegion, setSearchedRegion] = useState(initialRegion);
  const pins = listPinnedOffers(offers, region, selectedHotelId).map(offer =>
    createPin(offer, offer.details.hotelId === selectedHotelId, onSelect),
  );

  function searchArea() {
    setSearchedRegion(region);
    onSearchArea(getRegionBounds(region));
  }

  return (
    <>
      <Map
        region={initialRegion}
        pins={pins}
        onRegionChange={setRegion}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {region !== searchedRegion && (
        <Button
          title="Search this area"
          icon="refresh"
          variant="secondary"
          isSmall
          isRound
          onPress={searchArea}
          style={styles.searchButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  selectedPin: { backgroundColor: colors.primary },
  searchButton: { position: 'absolute', right: spacing.lg, bottom: radius.header + spacing.md },
});

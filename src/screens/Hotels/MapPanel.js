import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import colors from '../../constants/colors';
import spacing, { radius } from '../../constants/spacing';
import useIsOnline from '../../hooks/useIsOnline';
import HotelMap from './HotelMap';

/** The map above the list, with a button that hides it. Other props go to <HotelMap>. */
export default function MapPanel({ allOffers, isLoading, ...mapProps }) {
  const isOnline = useIsOnline();
  const [isHidden, setIsHidden] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [initialPositions, setInitialPositions] = useState(null);
  if (!initialPositions && allOffers.length > 0) {
    setInitialPositions(allOffers.map(offer => offer.details.hotel));
  }

  const toggleTitle = isHidden ? 'Show the map' : 'Hide the map';

  if (hasFailed) {
    return (
      <Notice tone="accent" icon="map-marker-off-outline" style={styles.notice}>
        The map didn’t load. The list works as usual.
      </Notice>
    );
  }
  if (!initialPositions && !isLoading) {
    return null;
  }
  return (
    <>
      <View style={[styles.map, !isOnline && styles.belowBanner, isHidden && styles.hidden]}>
        {initialPositions && (
          <HotelMap
            initialPositions={initialPositions}
            onError={() => setHasFailed(true)}
            {...mapProps}
          />
        )}
      </View>
      <Touchable
        label={toggleTitle}
        hitSlop={spacing.sm}
        onPress={() => setIsHidden(!isHidden)}
        style={styles.edge}
      >
        <Icon name={isHidden ? 'chevron-down' : 'chevron-up'} size={18} color="accentText" />
        <Text variant="captionStrong" color="accentText">
          {toggleTitle}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  // The map runs under the rounded corners of the header and of the list.
  map: {
    height: '38%',
    marginVertical: -radius.header,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
  belowBanner: { marginTop: spacing.md },
  hidden: { display: 'none' },
  edge: {
    minHeight: 32,
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: -spacing.md,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.background,
  },

  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});

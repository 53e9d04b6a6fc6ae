import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { addToDate } from '../utils/dates';
import colors from '../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../constants/spacing';
import Text from './Text';
import Touchable from './Touchable';

const NEARBY_DAY_COUNT = 7;

/** The week on each side of `date`, as far as it is from `minDate` to `maxDate`. */
export function listNearbyDates(date, minDate, maxDate) {
  return Array.from({ length: 2 * NEARBY_DAY_COUNT + 1 }, (_, index) =>
    addToDate(date, index - NEARBY_DAY_COUNT),
  ).filter(other => other >= minDate && other <= maxDate);
}

function getValueColor(tile, isSelected) {
  if (isSelected) {
    return 'text';
  }
  if (tile.isPrompt) {
    return 'textMutedInverse';
  }
  return tile.isHighlighted ? 'successInverse' : 'textInverse';
}

/**
 * Two-line choices on the navy header, scrolled so that the selected one is second.
 * @param {Array<{caption: string, value: string, label?: string, isHighlighted?, isPrompt?}>} props.tiles
 */
export default function HeaderStrip({ label, tiles, selectedIndex, minTileWidth, onSelect }) {
  const scrollRef = useRef(null);
  const width = minTileWidth * Math.max(1, useWindowDimensions().fontScale);
  const offsetX = Math.max(0, selectedIndex - 1) * (width + spacing.sm);

  return (
    <ScrollView
      // A new selection mounts the strip again, and its first layout scrolls it.
      key={`${selectedIndex}:${tiles[selectedIndex]?.caption}`}
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current.scrollTo({ x: offsetX, animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {tiles.map((tile, index) => {
        const isSelected = index === selectedIndex;

        return (
          <Touchable
            key={index}
            role="radio"
            label={tile.label}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tile, { width }, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textInverse'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {tile.caption}
            </Text>
            <Text
              variant={tile.isPrompt ? 'body' : 'strong'}
              color={getValueColor(tile, isSelected)}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {tile.value}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, borderRadius: radius.control },
  content: { flexGrow: 1, gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryRaised,
  },
  selected: { backgroundColor: colors.accent },
});

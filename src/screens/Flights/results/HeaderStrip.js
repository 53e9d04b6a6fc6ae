import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import colors from '../../../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../../../constants/spacing';

/**
 * Two-line choices on the navy header, scrolled so that the selected one is second.
 * @param {Array<{caption: string, value: string, label?: string, isHighlighted: boolean}>} props.tiles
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
        const valueColor = tile.isHighlighted ? 'successInverse' : 'textInverse';
        return (
          <Touchable
            key={index}
            role="radio"
            label={tile.label}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tile, { width }, isSelected && styles.selected]}
          >
            <Text variant="caption" color={isSelected ? 'text' : 'textInverse'} numberOfLines={1}>
              {tile.caption}
            </Text>
            <Text
              variant="strong"
              color={isSelected ? 'text' : valueColor}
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

import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import colors from '../../constants/colors';
import spacing, { radius } from '../../constants/spacing';
import { formatDate } from '../../utils/dates';
import { formatPaise } from '../../utils/money';

const PLOT_HEIGHT = 128;

export const getEarnedPaise = row => row.markupPaise + row.commissionPaise;

export const formatMonth = (month, format = 'MMMM YYYY') => formatDate(`${month}-01`, format);

/** One bar for each month, with markup on top of commission. It opens at the latest month. */
export default function EarningsChart({ months, selectedMonth, onSelect }) {
  const scrollRef = useRef(null);
  const maxPaise = Math.max(1, ...months.map(getEarnedPaise));
  const scrollToLatest = () => scrollRef.current?.scrollToEnd({ animated: false });
  const getHeight = paise => (paise / maxPaise) * PLOT_HEIGHT;

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Month"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToLatest}
      onLayout={scrollToLatest}
    >
      {months.map(row => {
        const isSelected = row.key === selectedMonth;
        return (
          <Touchable
            key={row.key}
            role="radio"
            aria-checked={isSelected}
            label={`${formatMonth(row.key)}, ${formatPaise(getEarnedPaise(row))}`}
            onPress={() => onSelect(row.key)}
            style={[styles.month, isSelected && styles.selected]}
          >
            <View style={styles.bar}>
              <View style={[styles.markup, { height: getHeight(row.markupPaise) }]} />
              <View style={[styles.commission, { height: getHeight(row.commissionPaise) }]} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {formatMonth(row.key, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  month: {
    width: 50,
    minHeight: PLOT_HEIGHT + 40,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.background },
  bar: {
    width: 24,
    minHeight: 3,
    borderRadius: 5,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  markup: { backgroundColor: colors.accent },
  commission: { backgroundColor: colors.primary },
});

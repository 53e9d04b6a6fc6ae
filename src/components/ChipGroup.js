import { StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';
import Chip from './Chip';

// The share of a column that its chip takes. The rest is the gap.
const CHIP_WIDTH_PERCENT = 90;

/** Picks one of `options: [{value, label}]`. With `columnCount`, they fill a grid of whole rows. */
export default function ChipGroup({ label, options, value, columnCount, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, columnCount ? styles.grid : styles.flow]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          title={option.label}
          isSelected={option.value === value}
          width={columnCount && `${CHIP_WIDTH_PERCENT / columnCount}%`}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.xs,
  },
  flow: { columnGap: spacing.sm },
  grid: { justifyContent: 'space-between' },
});

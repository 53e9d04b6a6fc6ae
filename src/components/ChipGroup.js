import { StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';
import Chip from './Chip';

/** Picks one of `options: [{value, label}]`. */
export default function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          title={option.label}
          isSelected={option.value === value}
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
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});

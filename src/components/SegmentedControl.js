import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import Text from './Text';
import Touchable from './Touchable';

/** Picks one of a few `options: [{value, label}]`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="strong" align="center" color={isSelected ? 'textInverse' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.accentSurface,
  },
  segment: {
    flex: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.primary },
});

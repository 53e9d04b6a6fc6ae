import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';

/** A white surface. With `isFlush` its children reach its edges. */
export default function Card({ isFlush, isSelected, gap = 'md', style, ...props }) {
  return (
    <View
      style={[
        styles.card,
        !isFlush && [styles.padded, { gap: spacing[gap] }],
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  selected: { borderColor: colors.accent },
});

import { StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';

/** Lays children out side by side. `gap` is a key of `spacing`, or `none`. */
export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  isFlexible,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});

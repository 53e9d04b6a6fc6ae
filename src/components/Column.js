import { StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';

/** Stacks children. `gap` is a key of `spacing`, or `none`. */
export default function Column({ gap = 'none', align, isFlexible, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});

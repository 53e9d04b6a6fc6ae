import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';

export default function Divider({ isDashed, style }) {
  // iOS dashes a border only if all four sides have one, so the other three are clipped.
  return (
    <View style={[styles.line, !isDashed && styles.solid, style]}>
      {isDashed && <View style={styles.dashes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 1, overflow: 'hidden' },
  solid: { backgroundColor: colors.border },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
});

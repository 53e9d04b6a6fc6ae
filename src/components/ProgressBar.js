import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import { radius } from '../constants/spacing';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ label, progress }) {
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.skeleton,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
});

import { StyleSheet, View } from 'react-native';

import { tones } from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import Icon from './Icon';
import Text from './Text';

/** A status label. `tone` is a key of `tones`. */
export default function Pill({ title, icon, tone = 'accent' }) {
  const { color, surface } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: surface }]}>
      {Boolean(icon) && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
});

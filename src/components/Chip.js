import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../constants/spacing';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is `radio` or `checkbox` for a choice, and `button` for a chip that opens something. */
export default function Chip({
  title,
  label,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  width,
  onPress,
}) {
  return (
    <Touchable
      role={role}
      label={label ?? title}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, { width }]}
    >
      <View
        style={[
          styles.chip,
          width !== undefined && styles.fixedWidth,
          isSelected && styles.selected,
        ]}
      >
        {Boolean(icon) && <Icon name={icon} size={17} />}
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        {Boolean(trailingIcon) && <Icon name={trailingIcon} size={17} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  fixedWidth: { paddingHorizontal: 0 },
  title: { flexShrink: 1 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});

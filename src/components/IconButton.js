import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import { MIN_TOUCH_SIZE, radius } from '../constants/spacing';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  onPrimary: { fill: colors.primaryRaised, color: 'accent' },
  surface: { fill: colors.surface, color: 'text' },
  accent: { fill: colors.accent, color: 'text' },
  soft: { fill: colors.accentSurface, color: 'text' },
  plain: { fill: colors.transparent, color: 'text' },
};

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  hasBadge,
  isDisabled,
  onPress,
  style,
}) {
  const { fill, color: defaultColor } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color ?? defaultColor} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderWidth: 1.5,
    borderColor: colors.textInverse,
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
});

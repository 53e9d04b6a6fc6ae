import { ActivityIndicator, StyleSheet } from 'react-native';

import colors from '../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../constants/spacing';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, border: colors.primary, color: 'textInverse' },
  secondary: { fill: colors.surface, border: colors.border, color: 'text' },
  accent: { fill: colors.accent, border: colors.accent, color: 'text' },
  danger: { fill: colors.error, border: colors.error, color: 'textInverse' },
  disabled: { fill: colors.disabled, border: colors.disabled, color: 'textMuted' },
};

/** A disabled button needs its reason next to it; <ActionBar> does that. */
export default function Button({
  title,
  icon,
  variant = 'primary',
  isSmall,
  isRound,
  isFlexible,
  isLoading = false,
  isDisabled = false,
  label,
  onPress,
  style,
}) {
  const { fill, border, color } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label ?? title}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        isSmall && styles.small,
        isRound && styles.round,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && Boolean(icon) && <Icon name={icon} color={color} />}
      <Text
        variant={isSmall ? 'strong' : 'heading'}
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  small: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingHorizontal: spacing.lg },
  round: { borderRadius: radius.pill },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  title: { flexShrink: 1 },
});

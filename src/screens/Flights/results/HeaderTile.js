import { StyleSheet } from 'react-native';

import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import colors from '../../../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../../../constants/spacing';

/** A two-line choice on the navy header. */
export default function HeaderTile({
  label,
  caption,
  value,
  valueColor = 'textInverse',
  isSelected,
  onPress,
  style,
}) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <Text variant="caption" color={isSelected ? 'text' : 'textInverse'} numberOfLines={1}>
        {caption}
      </Text>
      <Text variant="strong" color={isSelected ? 'text' : valueColor} numberOfLines={1}>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryRaised,
  },
  selected: { backgroundColor: colors.accent },
});

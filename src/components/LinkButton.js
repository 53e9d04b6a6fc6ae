import { StyleSheet } from 'react-native';

import spacing, { MIN_TOUCH_SIZE } from '../constants/spacing';
import Text from './Text';
import Touchable from './Touchable';

/** A text action with a full-size touch target that takes only a line's height in the layout. */
export default function LinkButton({
  title,
  label,
  color = 'accentText',
  variant = 'strong',
  onPress,
  style,
}) {
  return (
    <Touchable label={label ?? title} onPress={() => onPress()} style={[styles.link, style]}>
      <Text variant={variant} color={color}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.md,
  },
});

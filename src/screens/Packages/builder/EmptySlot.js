import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import colors from '../../../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../../../constants/spacing';

/** A dashed box that stands for an item that is still to be picked. */
export default function EmptySlot({ icon, title, onPress }) {
  return (
    <Touchable label={title} onPress={() => onPress()} style={styles.slot}>
      <Icon name={icon} color="accentText" />
      <Text variant="strong" color="accentText" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import spacing, { MIN_TOUCH_SIZE } from '../constants/spacing';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Checkbox({ label, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={22}
        color={isChecked ? 'text' : 'textMuted'}
      />
      <Text isFlexible>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});

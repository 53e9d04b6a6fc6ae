import { StyleSheet } from 'react-native';

import spacing, { MIN_TOUCH_SIZE } from '../constants/spacing';
import Column from './Column';
import FieldError from './FieldError';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A borderless criterion of a search form, such as "Departure / Tue, 12 Jan". It opens a picker. */
export default function SearchField({
  label,
  value,
  placeholder,
  caption,
  error,
  align = 'left',
  isLarge,
  isFlexible,
  hasChevron,
  onPress,
}) {
  return (
    <Touchable
      label={`${label}, ${value || placeholder}`}
      onPress={() => onPress()}
      style={[styles.field, isFlexible && styles.flexible]}
    >
      <Column isFlexible style={styles.texts}>
        <Text variant="caption" color="textMuted" align={align}>
          {label}
        </Text>
        <Text
          variant={isLarge && value ? 'display' : 'heading'}
          color={value ? 'text' : 'accentText'}
          align={align}
          numberOfLines={2}
        >
          {value || placeholder}
        </Text>
        {Boolean(caption) && (
          <Text align={align} numberOfLines={1}>
            {caption}
          </Text>
        )}
        {Boolean(error) && <FieldError message={error} align={align} />}
      </Column>
      {hasChevron && <Icon name="chevron-down" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  texts: { gap: 2 },
});

import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Text from './Text';
import { fieldStyles } from './TextField';
import Touchable from './Touchable';

/** Looks like a TextField, and opens a picker. `value` is the text to show. */
export default function SelectField({
  label,
  value,
  placeholder = 'Choose',
  icon,
  onPress,
  ...frameProps
}) {
  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        label={`${label}, ${value || placeholder}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(frameProps.error) && fieldStyles.invalid]}
      >
        {Boolean(icon) && <Icon name={icon} color="textMuted" />}
        <Text variant="lead" color={value ? 'text' : 'textMuted'} isFlexible numberOfLines={1}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}

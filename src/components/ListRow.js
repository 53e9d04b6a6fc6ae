import { StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** A row with an icon tile or `leading` node. If pressable, it ends with a chevron or `trailing`. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible style={styles.texts}>
        <Text variant="strong" color={tone === 'error' ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { gap: 2 },
});

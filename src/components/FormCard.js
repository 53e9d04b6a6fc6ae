import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { MIN_TOUCH_SIZE } from '../constants/spacing';
import Card from './Card';
import Icon from './Icon';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

/** A card under a dark title strip, which may end with a `note` or an `action: {title, onPress}`. */
export default function FormCard({ title, icon, note, action, gap = 'md', children }) {
  return (
    <Card isFlush role="group" aria-label={title}>
      <Row style={styles.strip}>
        <Icon name={icon} size={18} color="accent" />
        <Text role="heading" variant="overline" color="accent" isFlexible>
          {title}
        </Text>
        {Boolean(note) && (
          <Text variant="captionStrong" color="accent">
            {note}
          </Text>
        )}
        {action && <LinkButton variant="captionStrong" color="accent" {...action} />}
      </Row>
      <View style={{ padding: spacing.lg, gap: spacing[gap] }}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primary,
  },
});

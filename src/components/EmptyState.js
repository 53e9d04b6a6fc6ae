import { StyleSheet, useWindowDimensions, View } from 'react-native';

import TicketIllustration from '../assets/illustrations/TicketIllustration';
import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import Button from './Button';
import FadeIn from './FadeIn';
import Icon from './Icon';
import Text from './Text';

// In a shorter window, the full-size picture would push the action out of view.
const COMPACT_WINDOW_HEIGHT = 700;

/** Fills a body that has nothing to show. Without `icon` it draws a ticket. `action` is Button props. */
export default function EmptyState({ icon, title, message, action }) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <FadeIn style={[styles.state, isCompact && styles.compactState]}>
      {icon ? (
        <View style={[styles.disc, isCompact && styles.compactDisc]}>
          <Icon name={icon} size={isCompact ? 28 : 44} color="accentText" />
        </View>
      ) : (
        <TicketIllustration />
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
  },
  compactState: { gap: spacing.sm, paddingVertical: spacing.sm },
  compactDisc: { width: 56, height: 56 },
  action: { marginTop: spacing.xs },
  message: { maxWidth: 300 },
});

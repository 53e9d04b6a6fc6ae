import { StyleSheet, View } from 'react-native';

import TicketIllustration from '../assets/illustrations/TicketIllustration';
import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import Button from './Button';
import FadeIn from './FadeIn';
import Icon from './Icon';
import Text from './Text';

/** Fills a body that has nothing to show. Without `icon` it draws a ticket. `action` is Button props. */
export default function EmptyState({ icon, title, message, action }) {
  return (
    <FadeIn style={styles.state}>
      {icon ? (
        <View style={styles.disc}>
          <Icon name={icon} size={44} color="accentText" />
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
      {action && <Button {...action} />}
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
  message: { maxWidth: 300 },
});

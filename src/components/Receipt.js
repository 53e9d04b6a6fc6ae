import { ActivityIndicator, StyleSheet } from 'react-native';

import colors from '../constants/colors';
import spacing from '../constants/spacing';
import Card from './Card';
import Column from './Column';
import FadeIn from './FadeIn';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const BANNERS = {
  success: { fill: colors.success, icon: 'check-circle' },
  error: { fill: colors.error, icon: 'close-circle' },
  warning: { fill: colors.warning, icon: 'clock' },
  info: { fill: colors.info, icon: 'information' },
  neutral: { fill: colors.textMuted, icon: 'minus-circle' },
};

/** A card under a status banner. `trailing` ends the banner; `isPending` shows a spinner in it. */
export default function Receipt({ tone, icon, title, subtitle, trailing, isPending, children }) {
  const banner = BANNERS[tone];

  return (
    <FadeIn>
      <Card isFlush>
        <Row style={[styles.banner, { backgroundColor: banner.fill }]}>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.textInverse} style={styles.spinner} />
          ) : (
            <Icon name={icon ?? banner.icon} size={28} color="textInverse" />
          )}
          <Column isFlexible aria-live="polite">
            <Text role="heading" variant="heading" color="textInverse">
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textInverse">
                {subtitle}
              </Text>
            )}
          </Column>
          {trailing}
        </Row>
        <Column gap="md" style={styles.body}>
          {children}
        </Column>
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  spinner: { width: 28 },
  body: { padding: spacing.lg },
});

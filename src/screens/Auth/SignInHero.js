import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing, { radius } from '../../constants/spacing';

/** How far the form card overlaps the hero's lower edge. */
export const CARD_OVERLAP = 52;

// On a shorter screen the hero shrinks, so that the link to Register is in sight.
const MIN_TALL_HEIGHT = 740;

export default function SignInHero() {
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;
  const logoTop = insets.top + (isTall ? 64 : spacing.xl);
  const taglineProps = { variant: isTall ? 'display' : 'title', maxFontSizeMultiplier: 1 };

  return (
    <View style={[styles.hero, isTall && styles.tall, { paddingTop: logoTop }]}>
      <View aria-hidden style={styles.glow} />
      <View aria-hidden style={[styles.flight, { top: logoTop - (isTall ? 28 : 12) }]}>
        <Svg width={180} height={88}>
          <Path
            d="M2 86 C 60 86 120 66 156 28"
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="4 6"
          />
        </Svg>
        <Icon name="airplane" size={26} color="accent" style={styles.airplane} />
      </View>
      <Row>
        <View style={styles.logo}>
          <Icon name="ticket-confirmation" size={24} />
        </View>
        <Text variant="title" color="textInverse">
          Safardesk
        </Text>
      </Row>
      <View>
        <Text {...taglineProps} color="textInverse">
          Trade fares.
        </Text>
        <Text {...taglineProps} color="accent">
          Your name on the ticket.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: CARD_OVERLAP + spacing.xl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  tall: { gap: 32, paddingBottom: CARD_OVERLAP + 48 },
  glow: {
    position: 'absolute',
    top: -70,
    right: -80,
    width: 240,
    height: 240,
    borderRadius: 120,
    backgroundColor: colors.accentGlow,
  },
  flight: { position: 'absolute', right: 20 },
  airplane: { position: 'absolute', top: 0, right: 0 },
  logo: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
});

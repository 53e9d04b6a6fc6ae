import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import { formatCountdown, formatIndiaTime } from '../../utils/dates';

const SIZE = 64;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FULL_HOLD_SECONDS = 15 * 60;
const URGENT_SECONDS = 60;

export default function HoldCountdown({ group, secondsLeft }) {
  const isReserved = group.bookings.every(booking => booking.terms.holdType === 'inventory');
  const deadline = formatIndiaTime(group.holdExpiresAt, 'HH:mm');
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Card>
      <Row gap="lg">
        <View role="timer" style={styles.dial}>
          <View style={styles.ring}>
            <Svg width={SIZE} height={SIZE}>
              <Circle {...ring} stroke={colors.accentSurface} />
              <Circle
                {...ring}
                stroke={secondsLeft <= URGENT_SECONDS ? colors.error : colors.accent}
                strokeLinecap="round"
                strokeDasharray={`${(CIRCUMFERENCE * secondsLeft) / FULL_HOLD_SECONDS} ${CIRCUMFERENCE}`}
              />
            </Svg>
          </View>
          <Text variant="strong" maxFontSizeMultiplier={1.2} style={styles.time}>
            {formatCountdown(secondsLeft)}
          </Text>
        </View>
        <Column isFlexible>
          <Text variant="heading">
            {isReserved ? `Price held until ${deadline}` : `Pay by ${deadline}`}
          </Text>
          <Text color="textMuted">
            {isReserved ? 'Pay before then to confirm it.' : 'Nothing is reserved until you pay.'}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  time: { fontVariant: ['tabular-nums'] },
});

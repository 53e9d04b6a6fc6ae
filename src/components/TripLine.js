import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import { formatDuration, formatLocalTime, getDateDifference } from '../utils/dates';
import Column from './Column';
import Row from './Row';
import Text from './Text';

function Endpoint({ time, label, dayOffset = 0, align }) {
  return (
    <Column style={styles.endpoint}>
      <Text variant="title" align={align} style={styles.time}>
        {formatLocalTime(time)}
        {dayOffset !== 0 && (
          <Text
            variant="captionStrong"
            color="error"
          >{` ${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`}</Text>
        )}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
    </Column>
  );
}

/** Two local times joined by a line, with the duration above it. `start` and `end` are `{time, label}`. */
export default function TripLine({ start, end, stopCount = 0, caption }) {
  const durationMinutes = Math.round((Date.parse(end.time) - Date.parse(start.time)) / 60_000);

  return (
    <Row gap="md">
      <Endpoint {...start} align="left" />
      <Column isFlexible>
        <Text variant="caption" color="textMuted" align="center">
          {formatDuration(durationMinutes)}
        </Text>
        <Row justify="space-between">
          <View style={styles.line} />
          {Array.from({ length: stopCount + 2 }, (_, index) => (
            <View key={index} style={styles.dot} />
          ))}
        </Row>
        <Text variant="caption" color="textMuted" align="center">
          {caption || ' '}
        </Text>
      </Column>
      <Endpoint {...end} dayOffset={getDateDifference(start.time, end.time)} align="right" />
    </Row>
  );
}

const styles = StyleSheet.create({
  endpoint: { minWidth: 56, maxWidth: '36%' },
  time: { fontVariant: ['tabular-nums'] },
  line: { position: 'absolute', left: 0, right: 0, height: 1.5, backgroundColor: colors.accent },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
});

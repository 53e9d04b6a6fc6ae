import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing from '../../constants/spacing';
import { formatDuration, formatLocalTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import AirlineBadge from './AirlineBadge';
import { formatDayOffset, formatFlightNumber, formatStops, formatTerminal } from './labels';

function Endpoint({ endpoint, dayOffset, align }) {
  return (
    <Column style={styles.endpoint}>
      <Text variant="title" align={align} style={styles.time}>
        {formatLocalTime(endpoint.time)}
        {Boolean(dayOffset) && <Text variant="captionStrong" color="error">{` ${dayOffset}`}</Text>}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {joinParts(endpoint.airportCode, formatTerminal(endpoint))}
      </Text>
    </Column>
  );
}

/** A journey's airline, times and stops. `note` follows the flight numbers; `trailing` ends that row. */
export default function JourneySummary({ journey, note, trailing }) {
  const { segments } = journey;
  const { departure } = segments[0];
  const { arrival } = segments.at(-1);
  const airlineNames = [...new Set(segments.map(segment => segment.airlineName))];

  return (
    <Column gap="sm">
      <Row>
        <AirlineBadge code={segments[0].airlineCode} />
        <Row isFlexible isWrapping gap="none" align="baseline">
          <Text variant="strong" style={styles.name}>
            {airlineNames.join(' + ')}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.numbers}>
            {joinParts(segments.map(formatFlightNumber).join(', '), note)}
          </Text>
        </Row>
        {trailing}
      </Row>
      <Row gap="md">
        <Endpoint endpoint={departure} align="left" />
        <Column isFlexible>
          <Text variant="caption" color="textMuted" align="center">
            {formatDuration(journey.durationMinutes)}
          </Text>
          <Row justify="space-between">
            <View style={styles.line} />
            {Array.from({ length: segments.length + 1 }, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </Row>
          <Text variant="caption" color="textMuted" align="center">
            {formatStops(segments)}
          </Text>
        </Column>
        <Endpoint
          endpoint={arrival}
          dayOffset={formatDayOffset(departure, arrival)}
          align="right"
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, marginRight: spacing.xs },
  numbers: { flexShrink: 1 },
  endpoint: { minWidth: 56 },
  time: { fontVariant: ['tabular-nums'] },
  line: { position: 'absolute', left: 0, right: 0, height: 1.5, backgroundColor: colors.accent },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
});

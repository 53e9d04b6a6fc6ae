import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import HeadingRow from '../../components/HeadingRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TripLine from '../../components/TripLine';
import spacing from '../../constants/spacing';
import { joinParts } from '../../utils/text';
import AirlineBadge from './AirlineBadge';
import { formatFlightNumber, formatStops, formatTerminal } from './labels';

const describeEndpoint = endpoint => ({
  time: endpoint.time,
  label: joinParts(endpoint.airportCode, formatTerminal(endpoint)),
});

/** A journey's airline, times and stops. `note` follows the flight numbers; `trailing` ends that row. */
export default function JourneySummary({ journey, note, trailing }) {
  const { segments } = journey;
  const { departure } = segments[0];
  const { arrival } = segments.at(-1);
  const airlineNames = [...new Set(segments.map(segment => segment.airlineName))];

  return (
    <Column gap="sm">
      <HeadingRow leading={<AirlineBadge code={segments[0].airlineCode} />} trailing={trailing}>
        <Row isWrapping gap="none" align="baseline">
          <Text variant="strong" style={styles.name}>
            {airlineNames.join(' + ')}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.numbers}>
            {joinParts(segments.map(formatFlightNumber).join(', '), note)}
          </Text>
        </Row>
      </HeadingRow>
      <TripLine
        start={describeEndpoint(departure)}
        end={describeEndpoint(arrival)}
        stopCount={segments.length - 1}
        caption={formatStops(segments)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, marginRight: spacing.xs },
  numbers: { flexShrink: 1 },
});

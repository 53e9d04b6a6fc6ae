import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing, { radius } from '../../constants/spacing';
import { formatLocalTime } from '../../utils/dates';
import { formatFlightNumber, formatLayover, formatTerminal } from './labels';

function formatEndpoint(endpoint) {
  return [formatLocalTime(endpoint.time), endpoint.city, formatTerminal(endpoint)]
    .filter(Boolean)
    .join(' ');
}

/** Each flight of a journey that has stops, with the layovers between them. */
export default function Connections({ segments }) {
  return (
    segments.length > 1 && (
      <Column gap="xs" style={styles.box}>
        {segments.map((segment, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <Text variant="captionStrong" color="accentText">
                {formatLayover(segments[index - 1], segment)}
              </Text>
            )}
            <Text variant="caption" color="textMuted">
              <Text variant="captionStrong">{formatFlightNumber(segment)}</Text>
              {` · ${formatEndpoint(segment.departure)} to ${formatEndpoint(segment.arrival)}`}
            </Text>
          </Fragment>
        ))}
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.accentTint },
});

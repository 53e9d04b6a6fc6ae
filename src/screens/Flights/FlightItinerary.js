import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import BaggageAllowance from './BaggageAllowance';
import Connections from './Connections';
import JourneySummary from './JourneySummary';
import { CABIN_LABELS, formatFareType } from './labels';

/** Every journey of a quote or booking. */
export default function FlightItinerary({ details, booking, action }) {
  return details.journeys.map((journey, index) => (
    <Column key={index} gap="sm">
      {index > 0 && <Divider isDashed />}
      {booking?.cancelledPartIndexes.includes(index) && (
        <Row>
          <Pill title="This flight is cancelled" icon="close" tone="error" />
        </Row>
      )}
      <JourneySummary
        journey={journey}
        note={formatFareType(journey)}
        trailing={index === 0 && action}
      />
      <Connections segments={journey.segments} />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textMuted">
          {joinParts(
            formatDate(journey.segments[0].departure.time),
            CABIN_LABELS[journey.cabinClass],
            journey.isMealIncluded && 'Meal',
          )}
        </Text>
        <BaggageAllowance journey={journey} />
      </Row>
    </Column>
  ));
}

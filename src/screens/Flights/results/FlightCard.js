import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import LinkButton from '../../../components/LinkButton';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import spacing from '../../../constants/spacing';
import { useIsTradePriceHidden } from '../../../store/preferences';
import { formatDate } from '../../../utils/dates';
import { formatPaise } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import Connections from '../Connections';
import JourneySummary from '../JourneySummary';
import FareRow, { formatSeatsLeft, LeadFare } from './FareRow';
import { getLeadOffer } from './flights';

const AGENT_FARE_TYPES = ['series', 'pre_purchased', 'group'];

function Highlight({ offer, isCheapest }) {
  const isTradePriceHidden = useIsTradePriceHidden();
  const seatsLeft = formatSeatsLeft(offer);
  if (AGENT_FARE_TYPES.includes(offer.details.journeys[0].fareType)) {
    const name = isTradePriceHidden ? 'Special fare' : 'Agent special';
    return <Pill icon="star-four-points" title={joinParts(name, seatsLeft)} />;
  }
  if (isCheapest) {
    return <Pill tone="success" title="Cheapest" />;
  }
  return Boolean(seatsLeft) && <Pill tone="warning" title={seatsLeft} />;
}

function Journeys({ journeys, highlight, hasConnections }) {
  return (
    <Column gap="md" style={styles.journeys}>
      {journeys.map((journey, index) => (
        <Column key={index} gap="sm">
          <JourneySummary
            journey={journey}
            note={journeys.length > 1 && formatDate(journey.segments[0].departure.time, 'D MMM')}
            trailing={index === 0 && highlight}
          />
          {hasConnections && <Connections segments={journey.segments} />}
        </Column>
      ))}
    </Column>
  );
}

function formatExtraBaggage({ extraBaggage }) {
  return extraBaggage
    ? `Extra ${extraBaggage.weightKg} kg from ${formatPaise(extraBaggage.pricePaise)}`
    : 'No extra baggage on sale';
}

/**
 * One flight. It opens to all its fares while one is `selectedOffer`. Pass stable
 * callbacks, so that selecting a fare renders no other card.
 */
function FlightCard({ flight, sortKey, isCheapest, selectedOffer, onSelect, onShowRules }) {
  const leadOffer = getLeadOffer(flight, sortKey);
  const highlight = <Highlight offer={leadOffer} isCheapest={isCheapest} />;

  if (!selectedOffer) {
    return (
      <Touchable aria-expanded={false} onPress={() => onSelect(leadOffer)}>
        <Card isFlush>
          <Journeys journeys={flight.journeys} highlight={highlight} />
          <LeadFare offer={leadOffer} otherFareCount={flight.offers.length - 1} />
        </Card>
      </Touchable>
    );
  }

  return (
    <Card isFlush isSelected>
      <Journeys journeys={flight.journeys} highlight={highlight} hasConnections />
      <Column role="radiogroup" aria-label="Fares">
        {flight.offers.map(offer => (
          <FareRow
            key={offer.id}
            offer={offer}
            isSelected={offer.id === selectedOffer.id}
            onSelect={onSelect}
          />
        ))}
      </Column>
      <Divider />
      <Row style={styles.footer}>
        <Text variant="caption" color="textMuted" isFlexible>
          {formatExtraBaggage(selectedOffer.details.journeys[0])}
        </Text>
        <LinkButton title="Fare rules" onPress={() => onShowRules(selectedOffer)} />
      </Row>
    </Card>
  );
}

export default memo(FlightCard);

const styles = StyleSheet.create({
  journeys: { padding: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

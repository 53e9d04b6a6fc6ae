import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatBaggage } from './labels';

function Allowance({ icon, name, baggage }) {
  return (
    <Row gap="xs" accessible role="img" aria-label={`${name}: ${formatBaggage(baggage)}`}>
      <Icon name={icon} size={14} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {formatBaggage(baggage)}
      </Text>
    </Row>
  );
}

export default function BaggageAllowance({ journey }) {
  return (
    <Row isWrapping style={styles.row}>
      <Allowance icon="bag-personal-outline" name="Cabin baggage" baggage={journey.cabinBaggage} />
      <Allowance
        icon="bag-suitcase-outline"
        name="Check-in baggage"
        baggage={journey.checkInBaggage}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, rowGap: 2 },
});

import { StyleSheet } from 'react-native';

import ChoiceRow from '../../components/ChoiceRow';
import FormListCard from '../../components/FormListCard';
import Price from '../../components/Price';
import Text from '../../components/Text';
import spacing from '../../constants/spacing';
import { formatDate } from '../../utils/dates';
import { SPEEDS } from './labels';

/** Why a visa is quoted at one speed only, by that speed. */
const SINGLE_SPEED_NOTES = {
  normal: 'This visa has no express delivery.',
  express: 'Normal delivery would not arrive before the travel date.',
};

export default function DeliveryCard({ quotes, selectedIndex, onSelect }) {
  return (
    <FormListCard title="Delivery" icon="clock-fast">
      {quotes.map(({ details, sellPaise }, index) => (
        <ChoiceRow
          key={details.speed}
          icon={SPEEDS[details.speed].icon}
          title={SPEEDS[details.speed].label}
          subtitle={`Expected ${formatDate(details.expectedDate)}`}
          trailing={<Price paise={sellPaise} />}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
      {quotes.length === 1 && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {SINGLE_SPEED_NOTES[quotes[0].details.speed]}
        </Text>
      )}
    </FormListCard>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.md },
});

import ChoiceRow from '../../components/ChoiceRow';
import FormCard from '../../components/FormCard';
import Price from '../../components/Price';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { SPEEDS } from './labels';

/** Why a visa is quoted at one speed only, by that speed. */
const SINGLE_SPEED_NOTES = {
  normal: 'This visa has no express delivery.',
  express: 'Normal delivery would not arrive before the travel date.',
};

export default function DeliveryCard({ quotes, selectedIndex, onSelect }) {
  return (
    <FormCard title="Delivery" icon="clock-fast" gap="none">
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
        <Text variant="caption" color="textMuted">
          {SINGLE_SPEED_NOTES[quotes[0].details.speed]}
        </Text>
      )}
    </FormCard>
  );
}

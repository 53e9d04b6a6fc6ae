import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Column from '../../../components/Column';
import { toggleValue } from '../../../components/FilterSheet';
import Text from '../../../components/Text';
import { FARE_TYPE_LABELS } from '../labels';

export default function FareTypeChips({ fareTypes, onChange }) {
  return (
    <Column gap="xs" role="group" aria-label="Fare types">
      <Text variant="captionStrong">Fare types</Text>
      <ChipRow>
        <Chip
          role="checkbox"
          title="All"
          isSelected={fareTypes.length === 0}
          onPress={() => onChange([])}
        />
        {Object.entries(FARE_TYPE_LABELS).map(([fareType, label]) => (
          <Chip
            key={fareType}
            role="checkbox"
            title={label}
            isSelected={fareTypes.includes(fareType)}
            onPress={() => onChange(toggleValue(fareTypes, fareType))}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

import Button from '../../../components/Button';
import Counter from '../../../components/Counter';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { formatDateRange } from '../../../utils/dates';
import { removeDestination, setNights, swapDestinations } from '../draft';

const MAX_NIGHT_COUNT = 30;

/** Changes the nights or the position of the destination at `index`, or removes it. */
export default function StaySheet({ draft, stay, index, onChange, onClose }) {
  const previous = draft.destinations[index - 1];
  const next = draft.destinations[index + 1];

  return (
    <Sheet
      title={stay.city.name}
      subtitle={formatDateRange(stay.checkIn, stay.checkOut)}
      footer={<Button title="Done" isFlexible onPress={onClose} />}
      onClose={onClose}
    >
      <ListCard>
        <Counter
          title="Nights"
          subtitle={next && 'Later stays move with it'}
          value={stay.nights}
          min={1}
          max={MAX_NIGHT_COUNT}
          onChange={nights => onChange(setNights(draft, stay.key, nights))}
        />
        {previous && (
          <ListRow
            icon="arrow-up"
            title={`Visit before ${previous.city.name}`}
            trailing={false}
            onPress={() => onChange(swapDestinations(draft, index - 1))}
          />
        )}
        {next && (
          <ListRow
            icon="arrow-down"
            title={`Visit after ${next.city.name}`}
            trailing={false}
            onPress={() => onChange(swapDestinations(draft, index))}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={`Remove ${stay.city.name}`}
          subtitle="With everything that you chose for it"
          trailing={false}
          onPress={() => onChange(removeDestination(draft, stay.key))}
        />
      </ListCard>
    </Sheet>
  );
}

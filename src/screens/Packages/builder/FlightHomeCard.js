import FormCard from '../../../components/FormCard';
import { createSlot, findItem, getFlightRoute } from '../draft';
import EmptySlot from './EmptySlot';
import ItemRow from './ItemRow';

export default function FlightHomeCard({ draft, sellPaiseByKey, onChange, onPick }) {
  const item = findItem(draft, 'flight', null);
  const route = getFlightRoute(draft, null);

  if (item) {
    return (
      <FormCard title="Flight home" icon="home-circle" gap="none">
        <ItemRow
          draft={draft}
          item={item}
          sellPaise={sellPaiseByKey[item.key]}
          onChange={onChange}
          onPick={onPick}
        />
      </FormCard>
    );
  }
  return (
    route.origin !== route.destination && (
      <EmptySlot
        icon="airplane-takeoff"
        title="Add a flight home"
        onPress={() => onPick(createSlot('flight', null))}
      />
    )
  );
}

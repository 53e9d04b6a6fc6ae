import FormListCard from '../../../components/FormListCard';
import { createSlot, findItem, getFlightRoute } from '../draft';
import EmptySlot from './EmptySlot';
import ItemRow from './ItemRow';

export default function FlightHomeCard({ draft, sellPaiseByKey, onChange, onPick }) {
  const item = findItem(draft, 'flight', null);
  const route = getFlightRoute(draft, null);

  if (item) {
    return (
      <FormListCard title="Flight home" icon="home-circle">
        <ItemRow
          draft={draft}
          item={item}
          sellPaise={sellPaiseByKey[item.key]}
          onChange={onChange}
          onPick={onPick}
        />
      </FormListCard>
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

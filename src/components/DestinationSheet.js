import { useHotelDestinations } from '../api/hotels';
import RemoteSearchSheet from './RemoteSearchSheet';

const ICONS = {
  city: 'city-variant-outline',
  area: 'map-marker-outline',
  hotel: 'bed-king-outline',
};

function describeDestination({ kind, id, name, parentName }) {
  return { key: `${kind}:${id}`, icon: ICONS[kind], title: name, subtitle: parentName };
}

/** Picks a city, area or hotel of the hotel catalogue, or with `isCityOnly` a city. */
export default function DestinationSheet({
  title = 'Where to?',
  isCityOnly = false,
  onSelect,
  onClose,
}) {
  return (
    <RemoteSearchSheet
      title={title}
      placeholder={isCityOnly ? 'City' : 'City, area or hotel name'}
      useSuggestions={useHotelDestinations}
      params={{ isCityOnly }}
      describeItem={describeDestination}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

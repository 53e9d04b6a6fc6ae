import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import useIsOnline from '../../../hooks/useIsOnline';
import { useFlightSearchStore } from '../../../store/flightSearches';
import { joinParts } from '../../../utils/text';
import { moveToFuture } from '../criteria';
import {
  FARE_TYPE_LABELS,
  formatSearchDates,
  formatSearchRoute,
  formatTravellerCounts,
} from '../labels';

export default function RecentSearches({ onSelect }) {
  const recentSearches = useFlightSearchStore(state => state.recentSearches);
  const isOnline = useIsOnline();

  return (
    recentSearches.length > 0 && (
      <>
        <SectionHeader title="Recent searches" />
        <ListCard>
          {recentSearches.map(moveToFuture).map((criteria, index) => (
            <ListRow
              key={index}
              icon="history"
              title={formatSearchRoute(criteria)}
              subtitle={joinParts(
                formatSearchDates(criteria),
                formatTravellerCounts(criteria),
                criteria.fareTypes.map(fareType => FARE_TYPE_LABELS[fareType]).join(', '),
              )}
              onPress={isOnline ? () => onSelect(criteria) : undefined}
            />
          ))}
        </ListCard>
      </>
    )
  );
}

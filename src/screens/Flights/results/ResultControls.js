import { useState } from 'react';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FilterSheet, { toggleValue } from '../../../components/FilterSheet';
import OptionSheet from '../../../components/OptionSheet';
import { useIsTradePriceHidden } from '../../../store/preferences';
import { formatCount } from '../../../utils/text';
import { countFilters, filterFlights, listFilterCategories } from './filters';
import { SORTS } from './flights';

const QUICK_FILTERS = [
  { title: 'Non-stop', key: 'stops', value: 0 },
  { title: 'Morning', key: 'time', value: 6 },
  { title: 'Refundable', key: 'refund', value: true, isSingle: true },
  { title: 'Check-in bag', key: 'baggage', value: 1, isSingle: true },
];

/** The filter and sort chips, and their sheets. `flights` are unfiltered. */
export default function ResultControls({ flights, filters, sortKey, onFilter, onSort }) {
  const [openSheet, setOpenSheet] = useState(null);
  const isTradePriceHidden = useIsTradePriceHidden();
  const filterCount = countFilters(filters);
  const sortOptions = Object.entries(SORTS)
    .filter(([, sort]) => !(sort.isTrade && isTradePriceHidden))
    .map(([value, { label, description }]) => ({ value, label, description }));
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ChipRow>
        <Chip
          icon="tune-variant"
          title={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
          isSelected={filterCount > 0}
          onPress={() => setOpenSheet('filters')}
        />
        <Chip
          icon="sort"
          title={SORTS[sortKey].label}
          label={`Sort, ${SORTS[sortKey].label}`}
          isSelected
          onPress={() => setOpenSheet('sort')}
        />
        {QUICK_FILTERS.map(({ title, key, value, isSingle }) => (
          <Chip
            key={title}
            role="checkbox"
            title={title}
            isSelected={filters[key]?.includes(value)}
            onPress={() =>
              onFilter({ ...filters, [key]: toggleValue(filters[key], value, isSingle) })
            }
          />
        ))}
      </ChipRow>
      {openSheet === 'filters' && (
        <FilterSheet
          categories={listFilterCategories(flights)}
          filters={filters}
          getApplyTitle={draft =>
            `Show ${formatCount(filterFlights(flights, draft).length, 'flight')}`
          }
          onApply={onFilter}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title="Sort by"
          options={sortOptions}
          value={sortKey}
          onChange={onSort}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

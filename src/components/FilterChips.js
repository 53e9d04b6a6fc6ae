import { useState } from 'react';

import { useIsTradePriceHidden } from '../store/preferences';
import Chip from './Chip';
import ChipRow from './ChipRow';
import FilterSheet from './FilterSheet';
import OptionSheet from './OptionSheet';

/**
 * The chips above a list of results: the filter sheet, the sort order, and shortcuts.
 * @param {Array<{value, label, isTrade?}>} props.sortOptions
 * @param {Array<{title, key, values}>} props.shortcuts Each toggles `values` of the category `key`.
 */
export default function FilterChips({
  categories,
  filters,
  onChangeFilters,
  sortOptions,
  sortKey,
  onChangeSort,
  shortcuts,
}) {
  const isTradePriceHidden = useIsTradePriceHidden();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const activeCount = Object.values(filters).filter(values => values.length > 0).length;
  const sortOption = sortOptions.find(option => option.value === sortKey);
  const sortLabel = sortOption.isTrade && isTradePriceHidden ? 'Sorted' : sortOption.label;

  function renderShortcut({ title, key, values }) {
    const currentValues = filters[key] ?? [];
    const isSelected = values.every(value => currentValues.includes(value));
    const otherValues = currentValues.filter(value => !values.includes(value));
    const toggle = () =>
      onChangeFilters({
        ...filters,
        [key]: isSelected ? otherValues : [...otherValues, ...values],
      });
    return (
      <Chip key={title} role="checkbox" title={title} isSelected={isSelected} onPress={toggle} />
    );
  }

  return (
    <>
      <ChipRow>
        <Chip
          title={activeCount > 0 ? `Filters · ${activeCount}` : 'Filters'}
          label="Filters"
          icon="tune-variant"
          isSelected={activeCount > 0}
          onPress={() => setOpenSheet('filters')}
        />
        <Chip
          title={sortLabel}
          label={`Sort, ${sortLabel}`}
          icon="sort"
          onPress={() => setOpenSheet('sort')}
        />
        {shortcuts.map(renderShortcut)}
      </ChipRow>
      {openSheet === 'filters' && (
        <FilterSheet
          categories={categories}
          filters={filters}
          onApply={onChangeFilters}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title="Sort by"
          options={sortOptions.filter(option => !(option.isTrade && isTradePriceHidden))}
          value={sortKey}
          onChange={onChangeSort}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

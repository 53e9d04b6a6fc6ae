import { useState } from 'react';

import { useIsTradePriceHidden } from '../store/preferences';
import Chip from './Chip';
import ChipRow from './ChipRow';
import FilterSheet from './FilterSheet';
import OptionSheet from './OptionSheet';

function useAllowedSortOptions(sortOptions) {
  const isTradePriceHidden = useIsTradePriceHidden();
  return sortOptions.filter(option => !(option.isTrade && isTradePriceHidden));
}

/** The state of a sort order. The first option is the default, and replaces `isTrade` ones in customer view. */
export function useSortKey(sortOptions) {
  const options = useAllowedSortOptions(sortOptions);
  const [chosenKey, setChosenKey] = useState(null);
  const { value } = options.find(option => option.value === chosenKey) ?? options[0];
  return [value, setChosenKey];
}

/**
 * The chips above a list of results: the filter sheet, the sort order, and shortcuts.
 * @param {Array<{value, label, description?, isTrade?}>} props.sortOptions
 * @param {string} props.sortKey From `useSortKey`.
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
  getApplyTitle,
}) {
  const allowedSortOptions = useAllowedSortOptions(sortOptions);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const activeCount = Object.values(filters).filter(values => values.length > 0).length;
  const sortLabel = sortOptions.find(option => option.value === sortKey).label;

  function renderShortcut({ title, key, values }) {
    const currentValues = filters[key] ?? [];
    const isSelected = values.every(value => currentValues.includes(value));
    const otherValues = currentValues.filter(value => !values.includes(value));
    const { isSingle } = categories.find(category => category.key === key);
    const selectedValues = isSingle ? values : [...otherValues, ...values];
    const toggle = () =>
      onChangeFilters({ ...filters, [key]: isSelected ? otherValues : selectedValues });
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
          isSelected
          onPress={() => setOpenSheet('sort')}
        />
        {shortcuts.map(renderShortcut)}
      </ChipRow>
      {openSheet === 'filters' && (
        <FilterSheet
          categories={categories}
          filters={filters}
          getApplyTitle={getApplyTitle}
          onApply={onChangeFilters}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title="Sort by"
          options={allowedSortOptions}
          value={sortKey}
          onChange={onChangeSort}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

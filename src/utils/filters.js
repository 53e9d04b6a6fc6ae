/**
 * Keeps the items that match every filtered category, each by any of its selected values.
 * A category takes part if it has `isMatch(item, value)`.
 */
export default function applyFilters(items, categories, filters) {
  const activeCategories = categories.filter(
    ({ key, isMatch }) => isMatch && filters[key]?.length > 0,
  );
  return items.filter(item =>
    activeCategories.every(({ key, isMatch }) => filters[key].some(value => isMatch(item, value))),
  );
}

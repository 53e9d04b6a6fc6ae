// A selection is an add-on of a quote, with the `itemIndex` of that quote and a `travellerIndex`.

/** Whether two add-ons are alternatives: the same kind, for the same part and segment of one item. */
export function isSameScope(first, second) {
  return ['itemIndex', 'kind', 'partIndex', 'segmentIndex'].every(
    key => first[key] === second[key],
  );
}

export function sumAddOnsPaise(addOns) {
  return addOns.reduce((sum, addOn) => sum + addOn.pricePaise, 0);
}

/** `Seat 14A`, or the label of any other add-on. */
export function formatAddOn({ kind, label }) {
  return kind === 'seat' ? `Seat ${label}` : label;
}

/** The kinds of add-on, in the order that screens show them. */
const ADD_ON_KINDS = {
  seat: { label: 'Seat', icon: 'seat-passenger', sheetTitle: 'Choose seats' },
  meal: { label: 'Meal', icon: 'food-outline', sheetTitle: 'Add meals' },
  baggage: { label: 'Baggage', icon: 'bag-suitcase-outline', sheetTitle: 'Add extra baggage' },
  insurance: { label: 'Insurance', icon: 'shield-check-outline', sheetTitle: 'Add insurance' },
};

export default ADD_ON_KINDS;

/** Each product's names and icon. `label` is the plural that tiles and filters show. */
const PRODUCTS = {
  flight: { label: 'Flights', noun: 'flight', icon: 'airplane' },
  hotel: { label: 'Hotels', noun: 'hotel', icon: 'bed-king-outline' },
  bus: { label: 'Buses', noun: 'bus', icon: 'bus' },
  visa: { label: 'Visas', noun: 'visa', icon: 'passport' },
  package: { label: 'Packages', noun: 'package', icon: 'island' },
  cab: { label: 'Cabs', noun: 'cab', icon: 'taxi' },
  transfer: { label: 'Transfers', noun: 'transfer', icon: 'van-passenger' },
  insurance: { label: 'Insurance', noun: 'policy', icon: 'shield-check-outline' },
  activity: { label: 'Activities', noun: 'activity', icon: 'hiking' },
};

export default PRODUCTS;

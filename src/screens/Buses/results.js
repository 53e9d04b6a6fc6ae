// Filters and sorts the offers of a bus search.
import { formatLocalTime } from '../../utils/dates';
import { compareSellPrices } from '../../utils/offers';

const TIME_BANDS = [
  { label: 'Before 06:00', endTime: '06:00' },
  { label: '06:00 to 12:00', endTime: '12:00' },
  { label: '12:00 to 18:00', endTime: '18:00' },
  { label: 'After 18:00', endTime: '24:00' },
];

const getDurationMs = ({ details }) =>
  Date.parse(details.arrivesAt) - Date.parse(details.departsAt);

export function listFilterCategories(offers) {
  const operatorNames = [...new Set(offers.map(offer => offer.details.operatorName))].sort();
  return [
    {
      key: 'isAc',
      label: 'AC',
      options: [
        { value: true, label: 'AC' },
        { value: false, label: 'Non-AC' },
      ],
      isMatch: (offer, isAc) => offer.details.isAc === isAc,
    },
    {
      key: 'seating',
      label: 'Seat type',
      options: [
        { value: 'hasSleepers', label: 'Sleeper' },
        { value: 'hasSeaters', label: 'Seater' },
      ],
      isMatch: (offer, flagName) => offer.details[flagName],
    },
    {
      key: 'timeBands',
      label: 'Departure',
      options: TIME_BANDS.map(({ label }, value) => ({ value, label })),
      isMatch: (offer, bandIndex) =>
        TIME_BANDS.findIndex(band => formatLocalTime(offer.details.departsAt) < band.endTime) ===
        bandIndex,
    },
    {
      key: 'operators',
      label: 'Operator',
      options: operatorNames.map(name => ({ value: name, label: name })),
      isMatch: (offer, name) => offer.details.operatorName === name,
    },
  ];
}

export const FILTER_SHORTCUTS = [
  { title: 'AC', key: 'isAc', values: [true] },
  { title: 'Sleeper', key: 'seating', values: ['hasSleepers'] },
  { title: 'After 18:00', key: 'timeBands', values: [3] },
];

export const SORT_OPTIONS = [
  {
    value: 'time',
    label: 'Earliest',
    compare: (first, second) =>
      Date.parse(first.details.departsAt) - Date.parse(second.details.departsAt),
  },
  { value: 'price', label: 'Cheapest', compare: compareSellPrices },
  {
    value: 'duration',
    label: 'Fastest',
    compare: (first, second) => getDurationMs(first) - getDurationMs(second),
  },
];

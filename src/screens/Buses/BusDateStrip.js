import HeaderStrip, { listNearbyDates } from '../../components/HeaderStrip';
import { formatDate, getToday } from '../../utils/dates';
import getLastBookableDate from './getLastBookableDate';

export default function BusDateStrip({ date, onSelect }) {
  const dates = listNearbyDates(date, getToday(), getLastBookableDate());
  const tiles = dates.map(other => ({
    label: formatDate(other),
    caption: formatDate(other, 'ddd'),
    value: formatDate(other, 'D MMM'),
  }));

  return (
    <HeaderStrip
      label="Date"
      tiles={tiles}
      selectedIndex={dates.indexOf(date)}
      minTileWidth={68}
      onSelect={index => onSelect(dates[index])}
    />
  );
}

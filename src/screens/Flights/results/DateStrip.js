import { useLowestFares } from '../../../api/flights';
import HeaderStrip, { listNearbyDates } from '../../../components/HeaderStrip';
import { addToDate, formatDate, getToday } from '../../../utils/dates';
import { formatWholeRupees } from '../../../utils/offers';

/**
 * Days around a leg's date. `currentPaise` is the open day's lowest fare. With `hasNearbyFares`, the
 * other days show the lowest already seen, which has the flight markup and is from any supplier.
 */
export default function DateStrip({ criteria, legIndex, currentPaise, hasNearbyFares, onSelect }) {
  const { data } = useLowestFares({ criteria, legIndex, isEnabled: hasNearbyFares });
  const { legs } = criteria;
  const selectedDate = legs[legIndex].date;
  const dates = listNearbyDates(
    selectedDate,
    legs[legIndex - 1]?.date ?? getToday(),
    legs[legIndex + 1]?.date ?? addToDate(getToday(), 1, 'years'),
  );

  // A disabled query still returns what an earlier search has cached.
  const nearbyFares = (hasNearbyFares && data?.items) || [];
  const paiseByDate = new Map(nearbyFares.map(fare => [fare.date, fare.sellPaise]));
  paiseByDate.set(selectedDate, currentPaise);
  const lowestPaise = Math.min(...dates.map(date => paiseByDate.get(date) ?? Infinity));

  const tiles = dates.map(date => {
    const paise = paiseByDate.get(date);
    const price = paise && formatWholeRupees(paise);
    return {
      label: price ? `${formatDate(date)}, from ${price}` : formatDate(date),
      caption: formatDate(date, 'ddd D'),
      value: price ?? (date === selectedDate ? '—' : 'Check'),
      isPrompt: !price,
      isHighlighted: paise === lowestPaise,
    };
  });

  return (
    <HeaderStrip
      label="Date"
      tiles={tiles}
      selectedIndex={dates.indexOf(selectedDate)}
      minTileWidth={78}
      onSelect={index => onSelect(dates[index])}
    />
  );
}

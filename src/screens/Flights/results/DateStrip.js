import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useLowestFares } from '../../../api/flights';
import spacing from '../../../constants/spacing';
import { addToDate, formatDate, getToday } from '../../../utils/dates';
import { formatPaise } from '../../../utils/money';
import HeaderTile from './HeaderTile';

const NEARBY_DAY_COUNT = 7;
const TILE_WIDTH = 84;

function listNearbyDates(legs, legIndex) {
  const minDate = legs[legIndex - 1]?.date ?? getToday();
  const maxDate = legs[legIndex + 1]?.date ?? addToDate(getToday(), 1, 'years');
  return Array.from({ length: 2 * NEARBY_DAY_COUNT + 1 }, (_, index) =>
    addToDate(legs[legIndex].date, index - NEARBY_DAY_COUNT),
  ).filter(date => date >= minDate && date <= maxDate);
}

/** Days around a leg's date, with the lowest fare already seen. `currentPaise` is the open day's. */
export default function DateStrip({ criteria, legIndex, currentPaise, onSelect }) {
  const scrollRef = useRef(null);
  const tileWidth = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const { data } = useLowestFares({ criteria, legIndex });
  const selectedDate = criteria.legs[legIndex].date;
  const dates = listNearbyDates(criteria.legs, legIndex);

  const paiseByDate = new Map(data?.items.map(fare => [fare.date, fare.sellPaise]));
  paiseByDate.set(selectedDate, currentPaise);
  const lowestPaise = Math.min(...dates.map(date => paiseByDate.get(date) ?? Infinity));

  function scrollToSelectedDate() {
    const x = Math.max(0, dates.indexOf(selectedDate) - 1) * (tileWidth + spacing.sm);
    scrollRef.current.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      key={`${legIndex}:${selectedDate}`}
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Date"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelectedDate}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {dates.map(date => {
        const paise = paiseByDate.get(date);
        // A tile has no room for paise, and rounding up never understates the fare.
        const price = paise && formatPaise(Math.ceil(paise / 100) * 100);
        return (
          <HeaderTile
            key={date}
            label={price ? `${formatDate(date)}, from ${price}` : formatDate(date)}
            caption={formatDate(date, 'ddd D')}
            value={price ?? '—'}
            valueColor={paise === lowestPaise ? 'successInverse' : 'textInverse'}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
            style={{ width: tileWidth }}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import { MIN_TOUCH_SIZE, radius } from '../constants/spacing';
import { addToDate, formatDate, getDateDifference, getToday } from '../utils/dates';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The first date of the month that `date` is in. */
export function getMonthStart(date) {
  return formatDate(date, 'YYYY-MM-01');
}

/** The month's dates, after a null for each weekday before the 1st. */
function listCells(monthStart) {
  const dayCount = getDateDifference(monthStart, addToDate(monthStart, 1, 'months'));
  return [
    ...Array(Number(formatDate(monthStart, 'd'))).fill(null),
    ...Array.from({ length: dayCount }, (_, index) => addToDate(monthStart, index)),
  ];
}

function Day({ date, isSelected, isInRange, isDisabled, markLabel, onSelect }) {
  const dateLabel = formatDate(date, 'dddd, D MMMM YYYY');

  return (
    <Touchable
      label={[dateLabel, markLabel, isSelected && 'selected'].filter(Boolean).join(', ')}
      isDisabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      {/* Android loses the radius of a collapsed view that later gains a background. */}
      <View
        collapsable={false}
        style={[
          styles.day,
          date === getToday() && styles.today,
          isInRange && styles.inRange,
          isSelected && styles.selected,
        ]}
      >
        <Text variant={isSelected ? 'strong' : 'body'} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'D')}
        </Text>
      </View>
      <View collapsable={false} style={[styles.dot, Boolean(markLabel) && styles.visibleDot]} />
    </Touchable>
  );
}

/**
 * One month, for date pickers and the calendar. Two `selectedDates` are a range. `marks` maps a
 * date that gets a dot to what a screen reader says of it.
 */
export default function MonthGrid({
  monthStart,
  onChangeMonth,
  selectedDates,
  minDate,
  maxDate,
  marks = {},
  onSelect,
}) {
  const nextMonthStart = addToDate(monthStart, 1, 'months');

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={monthStart <= minDate}
          onPress={() => onChangeMonth(addToDate(monthStart, -1, 'months'))}
        />
        <Text role="heading" variant="heading" align="center" isFlexible>
          {formatDate(monthStart, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={nextMonthStart > maxDate}
          onPress={() => onChangeMonth(nextMonthStart)}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
        {listCells(monthStart).map((date, index) =>
          date ? (
            <Day
              key={date}
              date={date}
              isSelected={selectedDates.includes(date)}
              isInRange={date > selectedDates[0] && date < selectedDates[1]}
              isDisabled={date < minDate || date > maxDate}
              markLabel={marks[date]}
              onSelect={onSelect}
            />
          ) : (
            <View key={index} style={styles.cell} />
          ),
        )}
      </View>
    </View>
  );
}

// Just under a seventh, so that rounding never wraps the last column.
const CELL_WIDTH = '14.28%';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: CELL_WIDTH, paddingBottom: 6 },
  cell: { width: CELL_WIDTH, height: MIN_TOUCH_SIZE, alignItems: 'center', gap: 2 },
  disabled: { opacity: 0.3 },
  day: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  today: { borderWidth: 1, borderColor: colors.accent },
  inRange: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  visibleDot: { backgroundColor: colors.primary },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import spacing from '../constants/spacing';
import { addToDate, getToday } from '../utils/dates';
import Card from './Card';
import MonthGrid, { getMonthStart } from './MonthGrid';
import Sheet from './Sheet';

/**
 * Picks a date, by default within the coming year, and closes. With `rangeStart`, the dates from it
 * to `value` are highlighted.
 */
export default function DateSheet({
  value,
  rangeStart,
  minDate = getToday(),
  maxDate = addToDate(getToday(), 1, 'years'),
  onChange,
  onClose,
  ...sheetProps
}) {
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? rangeStart ?? minDate));

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Card style={styles.card}>
        <MonthGrid
          monthStart={monthStart}
          onChangeMonth={setMonthStart}
          selectedDates={[rangeStart, value].filter(Boolean)}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={date => {
            onClose();
            onChange(date);
          }}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Six weeks tall, so that the month buttons stay in place.
  card: { minHeight: 350, padding: spacing.sm },
});

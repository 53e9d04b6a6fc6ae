import { addToDate, formatDate, getToday } from '../../utils/dates';

// India's financial year starts on 1 April.
const FINANCIAL_YEAR_OFFSET_MONTHS = 3;

/** Named date ranges, as `{value, label, range: {fromDate, toDate}}`. */
export function listPeriods() {
  const today = getToday();
  const monthStart = formatDate(today, 'YYYY-MM-01');
  const yearStart = formatDate(
    addToDate(today, -FINANCIAL_YEAR_OFFSET_MONTHS, 'months'),
    'YYYY-04-01',
  );
  return [
    ['This month', monthStart, today],
    ['Last month', addToDate(monthStart, -1, 'months'), addToDate(monthStart, -1)],
    ['This financial year', yearStart, today],
    ['Last financial year', addToDate(yearStart, -1, 'years'), addToDate(yearStart, -1)],
  ].map(([label, fromDate, toDate]) => ({ value: label, label, range: { fromDate, toDate } }));
}

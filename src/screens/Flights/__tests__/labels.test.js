import { createJourney } from '../../../../dev/testing/flightOffers';
import { formatBaggage, formatDayOffset, formatFareType, formatLayover } from '../labels';

test.each([
  [{ weightKg: 15, pieceCount: null }, '15 kg'],
  [{ weightKg: null, pieceCount: 2 }, '2 pieces'],
  [{ weightKg: 23, pieceCount: 2 }, '2 × 23 kg'],
  [{ weightKg: 0, pieceCount: null }, 'None'],
  [{ weightKg: null, pieceCount: null }, 'Check with airline'],
])('baggage %j reads %s', (baggage, expected) => {
  expect(formatBaggage(baggage)).toBe(expected);
});

test('an unknown fare type shows the supplier’s label', () => {
  expect(formatFareType({ fareType: 'other', fareLabel: 'Student' })).toBe('Student');
});

test('an arrival after local midnight is a day later', () => {
  const departure = { time: '2027-03-10T23:10:00+05:30' };

  expect(formatDayOffset(departure, { time: '2027-03-11T01:05:00+04:00' })).toBe('+1');
});

test('a layover names a change of terminal', () => {
  const [first, second] = createJourney({ route: ['DEL', 'HYD', 'BOM'] }).segments;
  second.departure.terminal = '2';

  expect(formatLayover(first, second)).toBe('1h layover in Hyderabad, change terminal');
});

import { formatPaise, parseRupees } from '../money';

describe('formatPaise', () => {
  test.each([
    [0, '₹0'],
    [5, '₹0.05'],
    [99900, '₹999'],
    [100000, '₹1,000'],
    [14825000, '₹1,48,250'],
    [14825050, '₹1,48,250.50'],
    [1234567890, '₹1,23,45,678.90'],
    [-250000, '−₹2,500'],
  ])('formats %d as %s', (paise, expected) => {
    expect(formatPaise(paise)).toBe(expected);
  });
});

describe('parseRupees', () => {
  test.each([
    ['0', 0],
    ['19.99', 1999],
    ['1.1', 110],
    ['.5', 50],
    ['500.', 50000],
    ['₹1,48,250.50', 14825050],
    ['148,250', 14825000],
    [' Rs. 1,500/- ', 150000],
    ['Rs.500', 50000],
    ['INR 10 000', 1000000],
    ['1, 500 rupees', 150000],
  ])('parses %j as %d paise', (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  test.each(['', '₹', '.', 'abc', '-500', '1e3', '5k', '1.2.3', null])(
    'rejects malformed input %j',
    text => {
      expect(parseRupees(text)).toBeNull();
    },
  );

  test.each(['1,50', '1.500', '1.500,50', '12 34'])('rejects ambiguous input %j', text => {
    expect(parseRupees(text)).toBeNull();
  });

  test('rejects an amount beyond the safe integer range', () => {
    expect(parseRupees('999999999999999999')).toBeNull();
  });
});

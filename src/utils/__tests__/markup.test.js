import { parsePercentHundredths } from '../markup';

test.each([
  ['7.5', 750],
  ['7.5 %', 750],
  ['0', 0],
  ['100', 10_000],
  ['100.01', null],
  ['-5', null],
  ['', null],
])('the typed percentage %j is %j hundredths', (text, expectedHundredths) => {
  expect(parsePercentHundredths(text)).toBe(expectedHundredths);
});

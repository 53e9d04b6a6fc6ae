import { describeCancellation } from '../cancellation';

test.each([
  ['2099-01-23T14:00:00+05:30', 'Free cancellation until 23 Jan'],
  ['2099-01-23T00:00:00+05:30', 'Free cancellation until 22 Jan'],
])('a penalty from %s reads as %j', (startsAt, expectedText) => {
  const offer = { netPaise: 50_000, cancellationPolicy: [{ startsAt, penaltyPaise: 50_000 }] };

  expect(describeCancellation(offer).text).toBe(expectedText);
});

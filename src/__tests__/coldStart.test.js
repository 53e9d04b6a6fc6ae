import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { createBooking, createBookingReplies } from '../../dev/testing/bookings';
import renderApp from '../../dev/testing/renderApp';

/** Returns an array that gains each of `paths`, relative to src/, when its module is evaluated. */
function trackEvaluation(paths) {
  const evaluatedPaths = [];
  for (const path of paths) {
    jest.doMock(`../${path}`, () => {
      evaluatedPaths.push(path);
      return jest.requireActual(`../${path}`);
    });
  }
  return evaluatedPaths;
}

const screenPaths = readdirSync('src', { recursive: true }).filter(path =>
  /^screens.*Screen\.js$/.test(path),
);
const evaluatedScreenPaths = trackEvaluation(screenPaths);
const evaluatedAirportPaths = trackEvaluation(['assets/airports.json', 'utils/airportSearch.js']);

beforeEach(async () => {
  const booking = createBooking();
  const home = { upcomingBookings: [booking], heldBookings: [], earnedPaise: 0 };
  await renderApp({ replies: { ...createBookingReplies(booking), 'GET /home': home } });
  await screen.findByText('Delhi to Mumbai');
});

test('a signed-in cold start evaluates no screen but Home', () => {
  expect(evaluatedScreenPaths).toEqual(['screens/Home/HomeScreen.js']);
});

test('a signed-in cold start loads neither the airports nor their index', () => {
  expect(evaluatedAirportPaths).toEqual([]);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createQuote } from '../../../../dev/testing/quotes';
import renderApp from '../../../../dev/testing/renderApp';

const TRIP = {
  originName: 'Bengaluru',
  destinationName: 'Goa',
  departsAt: '2099-03-10T21:30:00+05:30',
  coachName: 'AC sleeper',
  maxSeatCount: 2,
};

const createBerth = (number, column, fields) => ({
  number,
  deck: 'lower',
  row: 0,
  column,
  length: 2,
  width: 1,
  isAvailable: true,
  isWomenOnly: false,
  netPaise: 90_000,
  ...fields,
});

const LAYOUT = [
  createBerth('L1', 0, { netPaise: 100_000 }),
  createBerth('L2', 2),
  createBerth('L3', 3, { isAvailable: false }),
  createBerth('U1', 0, { deck: 'upper', isWomenOnly: true }),
];

const findBerth = number => screen.findByRole('checkbox', { name: new RegExp(`^Berth ${number}`) });

beforeEach(() =>
  renderApp({
    route: ['BusSeats', { offer: { id: 'offer-1', details: TRIP } }],
    replies: {
      'POST /quotes': createQuote({ product: 'bus', details: { ...TRIP, layout: LAYOUT } }),
    },
  }),
);

test('the total is the chosen seats with the markup', async () => {
  fireEvent.press(await findBerth('L1'));
  fireEvent.press(await findBerth('L2'));

  expect(screen.getByText('₹1,995')).toBeOnTheScreen();
});

test('a seat beyond the limit stays unselected', async () => {
  for (const number of ['L1', 'L2', 'U1']) {
    fireEvent.press(await findBerth(number));
  }

  expect(await findBerth('U1')).not.toBeChecked();
});

test('a sold seat is disabled', async () => {
  expect(await findBerth('L3')).toBeDisabled();
});

test('a women-only seat says so', async () => {
  expect(
    await screen.findByRole('checkbox', { name: 'Berth U1 · ₹945 · women only' }),
  ).toBeOnTheScreen();
});

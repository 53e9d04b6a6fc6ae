import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFlightOffer,
  createJourney,
  createResultsScenario,
} from '../../../../dev/testing/flightOffers';
import renderApp from '../../../../dev/testing/renderApp';

const RETURN_LEGS = [
  { origin: 'DEL', destination: 'BOM', date: '2099-03-10' },
  { origin: 'BOM', destination: 'DEL', date: '2099-03-20' },
];
const INBOUND = { legIndex: 1, route: ['BOM', 'DEL'], departure: '2099-03-20T10:00' };

const renderResults = (offers, legs) => renderApp(createResultsScenario(offers, legs));
const pressText = async text => fireEvent.press(await screen.findByText(text));

test('a card shows the selling price, net and commission', async () => {
  await renderResults([createFlightOffer({ netPaise: 400_000, markupPaise: 20_000 })]);

  expect(await screen.findByText('Net ₹4,000 · Comm. ₹120')).toBeOnTheScreen();
  expect(screen.getByText('₹4,200')).toBeOnTheScreen();
});

test('Continue asks for a quote of the selected fare', async () => {
  const { api } = await renderResults([
    createFlightOffer({ id: 'saver' }),
    createFlightOffer({ id: 'flexi', sourceId: 'atlas', fareType: 'flexi', netPaise: 500_000 }),
  ]);

  await pressText('Saver +1 fare');
  await pressText('Flexi');
  await pressText('Continue');

  await screen.findByText('That didn’t load');
  expect(api.listRequests('POST /quotes')[0].body).toEqual({ offerIds: ['flexi'] });
});

test('the bottom bar names the selected fare', async () => {
  await renderResults([createFlightOffer()]);

  await pressText('Saver');

  expect(screen.getByText('IndiGo 06:15 · Saver')).toBeOnTheScreen();
});

test('customer view does not call a fare an agent’s', async () => {
  await renderResults([createFlightOffer({ fareType: 'series' })]);
  await screen.findByText('Agent special');

  fireEvent.press(screen.getByRole('button', { name: 'Turn on customer view' }));

  expect(screen.getByText('Special fare')).toBeOnTheScreen();
});

test('fare rules show the offer’s penalty when its quote fails', async () => {
  await renderResults([createFlightOffer()]);
  await pressText('Saver');

  await pressText('Fare rules');

  await screen.findByText(/The other rules didn’t load/);
  expect(screen.getByText('₹2,999')).toBeOnTheScreen();
});

test('filters that match nothing can be cleared', async () => {
  await renderResults([createFlightOffer({ isRefundable: false })]);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Refundable' }));

  await pressText('Clear filters');

  expect(screen.getByText('1 flight')).toBeOnTheScreen();
});

test('customer view has no sort by earnings', async () => {
  await renderResults([createFlightOffer()]);
  await screen.findByText('1 flight');
  fireEvent.press(screen.getByRole('button', { name: 'Turn on customer view' }));

  fireEvent.press(screen.getByRole('button', { name: 'Sort, Cheapest' }));

  expect(screen.getByText('Fastest')).toBeOnTheScreen();
  expect(screen.queryByText('Highest earnings')).toBeNull();
});

test('a paired outbound fare leaves only its partners for the return', async () => {
  await renderResults(
    [
      createFlightOffer({ fareType: 'special', pairingKeys: ['6E'] }),
      createFlightOffer({ ...INBOUND, flight: '6E 501', fareType: 'special', pairingKeys: ['6E'] }),
      createFlightOffer({ ...INBOUND, flight: 'AI 865' }),
    ],
    RETURN_LEGS,
  );
  await pressText('Special');

  await pressText('Next flight');

  expect(screen.getByText(/6E 501/)).toBeOnTheScreen();
  expect(screen.queryByText(/AI 865/)).toBeNull();
});

test('the total of a return has a fixed markup once, as Review does', async () => {
  const offers = [
    createFlightOffer({ markupPaise: 30_000 }),
    createFlightOffer({ ...INBOUND, fareType: 'flexi', markupPaise: 30_000 }),
  ];
  const scenario = createResultsScenario(offers, RETURN_LEGS);
  scenario.replies['POST /searches'].markupRule = { type: 'fixed', value: '30000' };
  await renderApp(scenario);
  await pressText('Saver');
  await pressText('Next flight');

  await pressText('Flexi');

  expect(screen.getByText('₹8,300')).toBeOnTheScreen();
});

test('a return fare has both directions on one card', async () => {
  const journeys = [createJourney(), createJourney({ ...INBOUND, flight: '6E 501' })];

  await renderResults([createFlightOffer({ journeys })], RETURN_LEGS);

  expect(await screen.findByRole('button', { name: /6E 501/ })).toHaveTextContent(/6E 2114/);
});

test('Share quote shows both directions of a return fare', async () => {
  const journeys = [createJourney(), createJourney({ ...INBOUND, flight: '6E 501' })];
  await renderResults([createFlightOffer({ journeys })], RETURN_LEGS);

  await pressText('Share quote');

  expect(screen.getByRole('checkbox', { name: /DEL 06:15/ })).toHaveTextContent(/BOM 10:00/);
});

test('a route with long city names is titled by its airport codes', async () => {
  await renderResults([], [{ origin: 'TRV', destination: 'VTZ', date: '2099-03-10' }]);

  expect(await screen.findByRole('heading', { name: 'TRV to VTZ' })).toBeOnTheScreen();
});

test('a day without flights says so', async () => {
  await renderResults([]);

  expect(await screen.findByText('No flights on this day')).toBeOnTheScreen();
});

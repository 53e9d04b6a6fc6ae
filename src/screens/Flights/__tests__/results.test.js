import { createFlightOffer } from '../../../../dev/testing/flightOffers';
import { addToSelection, canFollow, findSameOffer, groupIntoItems } from '../results/combinations';
import { filterFlights } from '../results/filters';
import { groupFlights, sortFlights } from '../results/flights';

const FLIGHTS = groupFlights([
  createFlightOffer({
    id: 'indigo-flexi',
    netPaise: 520_000,
    commissionPaise: 40_000,
    fareType: 'flexi',
    checkInBaggage: { weightKg: 20, pieceCount: null },
  }),
  createFlightOffer({ id: 'indigo-saver', sourceId: 'atlas', netPaise: 450_000 }),
  createFlightOffer({
    id: 'akasa',
    flight: 'QP 1128',
    departure: '2099-03-10T19:00',
    segmentMinutes: 115,
    netPaise: 480_000,
    isRefundable: false,
    checkInBaggage: { weightKg: 0, pieceCount: null },
  }),
  createFlightOffer({
    id: 'air-india',
    flight: 'AI 865',
    route: ['DEL', 'HYD', 'BOM'],
    departure: '2099-03-10T05:00',
    netPaise: 390_000,
    checkInBaggage: { weightKg: null, pieceCount: 2 },
  }),
]);

const listOfferIds = flights => flights.flatMap(flight => flight.offers.map(offer => offer.id));
const listAirlines = flights => flights.map(flight => flight.journeys[0].segments[0].airlineCode);
const createInbound = fields =>
  createFlightOffer({
    legIndex: 1,
    route: ['BOM', 'DEL'],
    departure: '2099-03-20T10:00',
    ...fields,
  });

test('one flight gathers its fares from all suppliers, the cheapest first', () => {
  expect(listOfferIds([FLIGHTS[1]])).toEqual(['indigo-saver', 'indigo-flexi']);
});

test.each([
  ['price', ['AI', '6E', 'QP']],
  ['earnings', ['6E', 'AI', 'QP']],
  ['duration', ['QP', '6E', 'AI']],
  ['latest', ['QP', '6E', 'AI']],
  ['arrival', ['6E', 'AI', 'QP']],
])('sorts by %s', (sortKey, expected) => {
  expect(listAirlines(sortFlights(FLIGHTS, sortKey))).toEqual(expected);
});

test.each([
  [{ stops: [1] }, ['air-india']],
  [{ time: [0, 18] }, ['air-india', 'akasa']],
  [{ airline: ['QP'] }, ['akasa']],
  [{ fareType: ['Flexi'] }, ['indigo-flexi']],
  [{ baggage: [20] }, ['air-india', 'indigo-flexi']],
  [{ refund: [false] }, ['akasa']],
  [{ stops: [0], baggage: [1] }, ['indigo-saver', 'indigo-flexi']],
])('filters by %j', (filters, expected) => {
  expect(listOfferIds(filterFlights(FLIGHTS, filters))).toEqual(expected);
});

test('a return needs an hour after the outbound flight lands', () => {
  const outbound = createFlightOffer();
  const canLeaveAt = time =>
    canFollow(outbound, createInbound({ departure: `2099-03-10T${time}` }));

  expect([canLeaveAt('09:24'), canLeaveAt('09:25')]).toEqual([false, true]);
});

test.each([
  ['its partner', { pairingKeys: ['6E'] }, true],
  ['an ordinary fare', {}, false],
  ['another pair’s fare', { pairingKeys: ['AI'] }, false],
  ['another supplier’s fare', { pairingKeys: ['6E'], sourceId: 'atlas' }, false],
])('a paired fare with %s', (_, fields, expected) => {
  expect(canFollow(createFlightOffer({ pairingKeys: ['6E'] }), createInbound(fields))).toBe(
    expected,
  );
});

test('leaving a paired fare clears its partner', () => {
  const selection = [
    createFlightOffer({ pairingKeys: ['6E'] }),
    createInbound({ pairingKeys: ['6E'] }),
  ];
  const outbound = createFlightOffer();

  expect(addToSelection(selection, outbound)).toEqual([outbound, null]);
});

test.each([
  ['the same fare and price', {}, true],
  ['another price', { netPaise: 410_000 }, false],
  ['another fare', { fareType: 'flexi' }, false],
  ['another day', { departure: '2099-03-11T06:15' }, false],
])('a choice and a later search’s offer with %s', (_, fields, expected) => {
  const laterOffer = createFlightOffer(fields);

  expect(findSameOffer([laterOffer], createFlightOffer()) === laterOffer).toBe(expected);
});

test('offers of one supplier share a quote', () => {
  const offers = [
    { id: 'a', sourceId: 'swift' },
    { id: 'b', sourceId: 'atlas' },
    { id: 'c', sourceId: 'swift' },
  ];

  expect(groupIntoItems(offers)).toEqual([{ offerIds: ['a', 'c'] }, { offerIds: ['b'] }]);
});

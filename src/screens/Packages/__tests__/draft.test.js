import {
  addFlight,
  addHotel,
  createDraftWithoutItems,
  KOCHI,
  MUNNAR,
} from '../../../../dev/testing/packages';
import { createSlot as createTravellerSlot } from '../../../../dev/testing/quotes';
import {
  buildCriteria,
  createSlot,
  listStays,
  needsRepricing,
  removeDestination,
  setNights,
  swapDestinations,
} from '../draft';
import listDays from '../itinerary';
import { countTravellers, createPackageParty } from '../party';
import { priceDraft } from '../summary';

const FAMILY_ROOMS = [
  { adultCount: 1, childAges: [14, 1] },
  { adultCount: 1, childAges: [7] },
];

const createHotelDraft = () => addHotel(addHotel(createDraftWithoutItems(KOCHI, MUNNAR)), 1);
const listFlags = draft => draft.items.map(item => needsRepricing(draft, item));

test('dates follow from the order of the destinations', () => {
  const draft = createDraftWithoutItems(KOCHI, MUNNAR);

  const stays = listStays(swapDestinations(setNights(draft, draft.destinations[1].key, 3), 0));

  expect(stays.map(({ city, checkIn, checkOut }) => [city.name, checkIn, checkOut])).toEqual([
    ['Munnar', '2099-03-10', '2099-03-13'],
    ['Kochi', '2099-03-13', '2099-03-15'],
  ]);
});

test('a longer stay flags its own hotel and no earlier one', () => {
  const draft = createHotelDraft();

  expect(listFlags(setNights(draft, draft.destinations[1].key, 3))).toEqual([false, true]);
});

test('undoing a change of nights clears the flags', () => {
  const draft = createHotelDraft();
  const { key } = draft.destinations[0];

  expect(listFlags(setNights(setNights(draft, key, 3), key, 2))).toEqual([false, false]);
});

test('removing a destination removes its items and flags the later ones', () => {
  const draft = createHotelDraft();

  expect(listFlags(removeDestination(draft, draft.destinations[0].key))).toEqual([true]);
});

test('the flight home leaves the last destination on the last day', () => {
  const { legs } = buildCriteria(
    createDraftWithoutItems(KOCHI, MUNNAR),
    createSlot('flight', null),
  );

  expect(legs).toEqual([{ origin: 'COK', destination: 'DEL', date: '2099-03-14' }]);
});

test('a pickup at the airport follows a flight that lands after midnight', () => {
  const draft = addFlight(createDraftWithoutItems(KOCHI), '2099-03-10T23:00');
  const slot = createSlot('transfer', draft.destinations[0].key, {
    criteria: { direction: 'from_airport', time: '10:00' },
  });

  expect(buildCriteria(draft, slot)).toMatchObject({ date: '2099-03-11', time: '01:10' });
});

test('an activity stays within a shortened stay', () => {
  const draft = createDraftWithoutItems(KOCHI);
  const { key } = draft.destinations[0];

  const { date } = buildCriteria(
    setNights(draft, key, 1),
    createSlot('activity', key, { dayOffset: 2 }),
  );

  expect(date).toBe('2099-03-11');
});

test('a fixed markup applies once, and is spread over the items', () => {
  const rule = { type: 'fixed', value: '100000', appliesTo: 'per_booking' };

  const { totalPaise, sellPaiseByKey } = priceDraft(createHotelDraft(), rule);

  expect([totalPaise, ...Object.values(sellPaiseByKey)]).toEqual([2_100_000, 1_050_000, 1_050_000]);
});

test('an airline counts a child of 14 as an adult, and one of 1 as an infant', () => {
  expect(countTravellers(FAMILY_ROOMS)).toEqual({ adultCount: 3, childCount: 1, infantCount: 1 });
});

test('each guest fills the matching slot of every quote', () => {
  const createSlots = (...types) =>
    types.map(type =>
      createTravellerSlot(typeof type === 'number' ? { type: 'child', age: type } : { type }),
    );
  const quotes = [
    { travellerSlots: createSlots('adult', 14, 1, 'adult', 7) },
    { travellerSlots: createSlots('adult', 'adult', 'adult', 'child', 'infant') },
    { travellerSlots: createSlots('adult') },
  ];

  expect(createPackageParty(FAMILY_ROOMS, quotes).indexesByItem).toEqual([
    [0, 2, 3, 1, 4],
    [0, 1, 2, 4, 3],
    [0],
  ]);
});

test('the itinerary has every day, with a check-in after the flight there', () => {
  const draft = addFlight(addHotel(createDraftWithoutItems(KOCHI)), '2099-03-10T18:00');

  expect(listDays(draft).map(day => day.events.map(event => event.title))).toEqual([
    ['Fly Delhi to Mumbai', 'Check in at Harbour House'],
    [],
    ['Check out of Harbour House'],
  ]);
});

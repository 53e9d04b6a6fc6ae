import { describeCancellation } from '../../../utils/cancellation';
import { formatDeadline } from '../labels';
import { listHotelOffers, listPinnedOffers } from '../results';

const FREE_POLICY = [{ startsAt: '2099-03-08T14:00:00+05:30', penaltyPaise: 100 }];

function createOffer(hotelId, sellPaise, { cancellationPolicy = null, longitude = 73.8 } = {}) {
  const stay = { checkIn: '2099-03-10', checkOut: '2099-03-12', rooms: [{}] };
  return {
    sellPaise,
    netPaise: sellPaise,
    cancellationPolicy,
    details: { hotelId, ...stay, hotel: { latitude: 15.5, longitude } },
  };
}

const listPrices = offers => offers.map(offer => offer.sellPaise);

test('each hotel is listed once, at its cheapest rate', () => {
  const offers = [createOffer('a', 900), createOffer('b', 700), createOffer('a', 500)];

  expect(listPrices(listHotelOffers(offers, {}, 'popular'))).toEqual([500, 700]);
});

test('a filter shows the cheapest rate that passes it', () => {
  const offers = [
    createOffer('a', 500),
    createOffer('a', 900, { cancellationPolicy: FREE_POLICY }),
  ];

  expect(listPrices(listHotelOffers(offers, { cancellation: ['free'] }, 'popular'))).toEqual([900]);
});

test('a price band applies to one room and night', () => {
  const offers = [createOffer('a', 390_000), createOffer('b', 410_000)];

  expect(listPrices(listHotelOffers(offers, { priceBands: [0] }, 'popular'))).toEqual([390_000]);
});

test('unknown cancellation terms are not free', () => {
  expect(describeCancellation(createOffer('a', 500)).isFree).toBe(false);
});

test('the selected hotel takes the pin from one at the same place', () => {
  const offers = [
    createOffer('a', 500),
    createOffer('b', 700),
    createOffer('c', 900, { longitude: 73.9 }),
  ];

  expect(
    listPrices(listPinnedOffers(offers, { latitudeDelta: 0.1, longitudeDelta: 0.1 }, 'b')),
  ).toEqual([700, 900]);
});

test.each([
  ['2099-03-08T14:00:00+05:30', '8 Mar, 14:00 IST'],
  ['2099-03-08T23:00:00-05:00', '8 Mar, 23:00 hotel time (9 Mar, 09:30 IST)'],
])('the deadline %s reads "%s"', (instant, expectedText) => {
  expect(formatDeadline(instant)).toBe(expectedText);
});

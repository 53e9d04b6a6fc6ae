import { listTripFacts } from '../facts';

const TRANSFER = {
  pickupAt: '2099-03-10T12:00:00+05:30',
  pickupName: 'Goa airport',
  dropName: 'Candolim',
  inclusions: [],
  exclusions: [],
};

test.each([
  ['Casa Palmeira, Fort Aguada Road', 'Casa Palmeira, Fort Aguada Road'],
  ['Candolim', false],
])('a transfer to Candolim with the address "%s" lists %j', (address, expected) => {
  expect(Object.fromEntries(listTripFacts(TRANSFER, { address })).Address).toBe(expected);
});

import * as v from 'valibot';

import { createSlot } from '../../../../dev/testing/quotes';
import { createBlankTraveller, createTravellerSchema } from '../travellerRules';

const ONE_WAY = { travelDate: '2027-03-10', lastTravelDate: '2027-03-10' };
const RETURN = { travelDate: '2027-03-10', lastTravelDate: '2027-03-20' };
const INFANT_SLOT = createSlot({ type: 'infant', requiredFields: ['dob'] });
const PASSPORT_SLOT = createSlot({ requiredFields: ['passport'] });

function parseTraveller(slot, trip, fields) {
  const title = slot.type === 'adult' ? 'Ms' : 'Miss';
  const values = {
    ...createBlankTraveller(slot),
    title,
    firstName: 'Tara',
    lastName: 'Iyer',
    ...fields,
  };
  return v.safeParse(createTravellerSchema(slot, trip), values, { abortPipeEarly: true });
}

test('an infant who turns two before the return is offered as a child', () => {
  const { issues } = parseTraveller(INFANT_SLOT, RETURN, { dob: '15/03/2025' });

  expect(issues[0].message).toMatch('Search again with a child');
});

test('the same infant is accepted one-way', () => {
  expect(parseTraveller(INFANT_SLOT, ONE_WAY, { dob: '15/03/2025' }).success).toBe(true);
});

test.each(['15-3-2025', '15032025', '15 Mar 2025', '15.03.2025'])(
  'a date of birth typed as %s is read day first',
  dob => {
    expect(parseTraveller(INFANT_SLOT, ONE_WAY, { dob }).output.dob).toBe('2025-03-15');
  },
);

test.each([
  ['19/09/2027', false],
  ['20/09/2027', true],
])('a passport expiring on %s is valid for the return: %s', (passportExpiry, isValid) => {
  expect(
    parseTraveller(PASSPORT_SLOT, RETURN, { passportNo: 'z 1234567', passportExpiry }).success,
  ).toBe(isValid);
});

test('a traveller with no last name on the ID needs none', () => {
  expect(
    parseTraveller(createSlot(), ONE_WAY, { lastName: 'K', hasNoLastName: true }).output.lastName,
  ).toBe('');
});

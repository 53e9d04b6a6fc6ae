// A package's travellers follow from its rooms. Each product counts them in its own way.
import { getTypeByAge } from '../Review/travellerRules';

/** Every guest as a traveller slot: the adults in the order of their rooms, then the children. */
function listGuests(rooms) {
  const createGuest = (roomIndex, age) => ({
    type: age === null ? 'adult' : getTypeByAge(age) === 'infant' ? 'infant' : 'child',
    label: rooms.length > 1 ? `Room ${roomIndex + 1}` : null,
    age,
    gender: null,
  });
  return [
    ...rooms.flatMap((room, index) =>
      Array.from({ length: room.adultCount }, () => createGuest(index, null)),
    ),
    ...rooms.flatMap((room, index) => room.childAges.map(age => createGuest(index, age))),
  ];
}

/** A hotel's child of 12 or more is an adult to an airline. */
function getFareType({ age }) {
  return age === null ? 'adult' : getTypeByAge(age);
}

export function countTravellers(rooms) {
  const types = listGuests(rooms).map(getFareType);
  const count = type => types.filter(other => other === type).length;
  return { adultCount: count('adult'), childCount: count('child'), infantCount: count('infant') };
}

/** Those whom a markup per traveller counts: everyone but infants. */
export function countPayingTravellers(rooms) {
  const { adultCount, childCount } = countTravellers(rooms);
  return adultCount + childCount;
}

function assignGuests(guests, slots) {
  const guestIndexes = [];
  for (const slot of slots) {
    const isMatch = guest =>
      slot.age === null ? getFareType(guest) === slot.type : guest.age === slot.age;
    guestIndexes.push(
      guests.findIndex((guest, index) => isMatch(guest) && !guestIndexes.includes(index)),
    );
  }
  return guestIndexes;
}

/** The `party` of <ReviewForm>: each guest once, with every field that any quote needs of them. */
export function createPackageParty(rooms, quotes) {
  const guests = listGuests(rooms);
  const indexesByItem = quotes.map(quote => assignGuests(guests, quote.travellerSlots));
  const slots = guests.map((guest, guestIndex) => {
    const fields = quotes.flatMap(
      (quote, itemIndex) =>
        quote.travellerSlots[indexesByItem[itemIndex].indexOf(guestIndex)]?.requiredFields ?? [],
    );
    return { ...guest, requiredFields: [...new Set(fields)] };
  });
  return { slots, indexesByItem };
}

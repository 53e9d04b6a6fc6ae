import { createSlot, fillSlot } from './draft';

/** Rebuilds the draft of a package that was not booked. An item's key is its booking's id. */
export default function createDraftFromPackage({ startDate, destinations, bookings }) {
  const findDestinationKey = itemIndex => {
    const index = destinations.findIndex(({ itemIndexes }) => itemIndexes.includes(itemIndex));
    return index === -1 ? null : String(index);
  };
  const slots = bookings.map(({ id, product }, index) =>
    createSlot(product, findDestinationKey(index), { key: id }),
  );
  const findFlightCriteria = destinationKey =>
    bookings[
      slots.findIndex(slot => slot.product === 'flight' && slot.destinationKey === destinationKey)
    ]?.criteria;
  const emptyDraft = {
    startDate,
    rooms: bookings.find(({ product }) => product === 'hotel').criteria.rooms,
    homeAirportCode:
      findFlightCriteria('0')?.legs[0].origin ??
      findFlightCriteria(null)?.legs[0].destination ??
      null,
    cabinClass:
      bookings.find(({ product }) => product === 'flight')?.criteria.cabinClass ?? 'economy',
    destinations: destinations.map(({ city, nights }, index) => ({
      key: String(index),
      city,
      nights,
    })),
    items: [],
  };
  const fillSlots = firstDraft =>
    slots.reduce((draft, slot, index) => fillSlot(draft, slot, bookings[index]), firstDraft);
  // A transfer's criteria name its hotel, which the first pass may not yet have added.
  return fillSlots(fillSlots(emptyDraft));
}

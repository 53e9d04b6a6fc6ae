// Package drafts, and the hotel offers and quotes that fill them, for Jest.
import {
  addDestination,
  buildCriteria,
  createDraft,
  createSlot,
  fillSlot,
} from '../../src/screens/Packages/draft';
import { createJourney } from './flightOffers';
import { createQuote, createSlot as createTravellerSlot } from './quotes';

export const KOCHI = {
  kind: 'city',
  id: 'kochi',
  name: 'Kochi',
  parentName: 'Kerala',
  airportCode: 'COK',
};
export const MUNNAR = { ...KOCHI, id: 'munnar', name: 'Munnar' };

export function createHotelQuote({ checkIn, checkOut, rooms }, fields) {
  const hotel = {
    id: 'harbour',
    name: 'Harbour House',
    type: 'hotel',
    starCount: 4,
    address: '1 Beach Road',
    checkInTime: '14:00',
    checkOutTime: '11:00',
    photoUrls: [],
  };
  const rate = { hotelId: hotel.id, roomName: 'Deluxe', mealPlan: 'breakfast', feesAtHotel: [] };
  return createQuote({
    product: 'hotel',
    title: hotel.name,
    travelDate: checkIn,
    lastTravelDate: checkOut,
    details: { ...rate, checkIn, checkOut, rooms, hotel },
    travellerSlots: [createTravellerSlot(), createTravellerSlot()],
    netPaise: 1_000_000,
    ...fields,
  });
}

/** Two adults from 10 March 2099, with two nights in each city and no items. */
export function createDraftWithoutItems(...cities) {
  return cities.reduce(addDestination, {
    ...createDraft(),
    startDate: '2099-03-10',
    homeAirportCode: 'DEL',
  });
}

/** Picks what `buildQuote` returns for the slot's criteria. */
function addItem(draft, slot, buildQuote) {
  const criteria = buildCriteria(draft, slot);
  return fillSlot(draft, slot, { ...buildQuote(criteria), criteria });
}

export function addHotel(draft, destinationIndex = 0) {
  return addItem(
    draft,
    createSlot('hotel', draft.destinations[destinationIndex].key),
    createHotelQuote,
  );
}

export function addFlight(draft, departure) {
  return addItem(draft, createSlot('flight', draft.destinations[0].key), () =>
    createQuote({ details: { journeys: [createJourney({ departure })] } }),
  );
}

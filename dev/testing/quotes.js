// Quotes and booking groups as the API sends them, for Jest.
import { createJourney } from './flightOffers';

const TERMS = {
  holdType: 'inventory',
  cancellationPolicy: [],
  reissuePolicy: null,
  allowedChanges: ['cancel'],
  isGstClaimAllowed: true,
  rules: [],
};

export function createSlot(fields) {
  return { type: 'adult', label: null, age: null, gender: null, requiredFields: [], ...fields };
}

export function createQuote(fields) {
  return {
    id: 'quote-1',
    product: 'flight',
    title: 'Delhi to Mumbai',
    travelDate: '2099-03-10',
    lastTravelDate: '2099-03-10',
    details: { journeys: [createJourney()] },
    terms: TERMS,
    travellerSlots: [createSlot()],
    addOns: [],
    seatMaps: [],
    netPaise: 400_000,
    commissionPaise: 12_000,
    markupPaise: 20_000,
    markupRule: { type: 'percent', value: '5.00', appliesTo: 'per_booking' },
    ...fields,
  };
}

export function createHeldGroup({ holdType = 'inventory', ...fields } = {}) {
  const travellers = [{ index: 0, title: 'Mr', firstName: 'Rohan', lastName: 'Iyer' }];
  return {
    id: 'group-1',
    title: 'Delhi to Mumbai',
    paidAt: null,
    holdExpiresAt: new Date(Date.now() + 900_000).toISOString(),
    payablePaise: 400_000,
    bookings: [{ id: 'booking-1', status: 'held', travellers, terms: { ...TERMS, holdType } }],
    ...fields,
  };
}

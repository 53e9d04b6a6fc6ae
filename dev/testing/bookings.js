// Bookings as the API sends them, for Jest.
import { addToDate, getToday } from '../../src/utils/dates';
import { createJourney } from './flightOffers';

const CREATED_AT = '2027-01-04T05:00:00Z';

function createTraveller(index, firstName, lastName) {
  return {
    index,
    type: 'adult',
    label: null,
    title: 'Mr',
    firstName,
    lastName,
    isCancelled: false,
  };
}

/** A confirmed flight at 06:15, `dayCount` days from today. Net is ₹4,000, markup ₹200, commission ₹120. */
export function createBooking({ id = 'booking-1', dayCount = 20, ...fields } = {}) {
  const travelDate = addToDate(getToday(), dayCount);
  return {
    id,
    groupId: `group-of-${id}`,
    packageId: null,
    reference: 'SD-7K2M9QAB',
    product: 'flight',
    status: 'confirmed',
    failureCode: null,
    title: 'Delhi to Mumbai',
    caption: '06:15',
    createdAt: CREATED_AT,
    startsAt: `${travelDate}T06:15:00+05:30`,
    travelDate,
    lastTravelDate: travelDate,
    travelDates: [travelDate],
    pnr: 'K7XQ2M',
    travellers: [createTraveller(0, 'Rohan', 'Iyer')],
    details: { journeys: [createJourney({ departure: `${travelDate}T06:15` })] },
    extras: {},
    terms: {
      cancellationPolicy: null,
      reissuePolicy: null,
      allowedChanges: ['cancel', 'partial_cancel', 'reissue', 'modify'],
      rules: [],
    },
    netPaise: 400_000,
    addOnsPaise: 0,
    payablePaise: 400_000,
    commissionPaise: 12_000,
    markupPaise: 20_000,
    sellPaise: 420_000,
    penaltyPaise: 0,
    customerTotalPaise: 420_000,
    packageMarkupPaise: null,
    priceLines: [
      {
        travellerIndex: 0,
        partIndex: 0,
        baseFarePaise: 330_000,
        taxPaise: 70_000,
        commissionPaise: 12_000,
      },
    ],
    addOns: [],
    contactMobile: '+919876543210',
    contactEmail: 'rohan@example.com',
    gstDetails: null,
    tickets: [
      { travellerIndex: 0, partIndex: 0, segmentIndex: 0, pnr: 'K7XQ2M', number: '3121234567890' },
    ],
    events: [{ status: 'confirmed', actor: 'supplier', createdAt: CREATED_AT }],
    changes: [],
    cancelledPartIndexes: [],
    freeCancelUntil: null,
    scheduleChangedAt: null,
    ...fields,
  };
}

/** The fake API's replies for an agency whose upcoming bookings are `bookings`. */
export function createBookingReplies(...bookings) {
  return {
    'GET /bookings/upcoming': { items: bookings },
    'GET /bookings': { items: bookings, nextCursor: null },
    'GET /bookings/calendar': { travelDates: bookings.flatMap(booking => booking.travelDates) },
    ...Object.fromEntries(bookings.map(booking => [`GET /bookings/${booking.id}`, booking])),
  };
}

/** The quote for cancelling `createBooking()`. */
export function createChangeQuote(fields) {
  return {
    id: 'quote-1',
    kind: 'cancel',
    isPartial: false,
    paidPaise: 400_000,
    penaltyPaise: 299_900,
    refundPaise: 100_100,
    commissionChangePaise: -12_000,
    shortfallPaise: 0,
    expiresAt: '2099-01-01T00:00:00Z',
    ...fields,
  };
}

/** The invoice of `createBooking()`. */
export function createInvoice(fields) {
  return {
    id: 'invoice-1',
    bookingId: 'booking-1',
    kind: 'invoice',
    priceMode: 'marked_up',
    number: 'INV/26-27/00001',
    issueDate: '2027-01-11',
    seller: {
      name: 'Mehta Travels',
      address: 'Fort, Mumbai',
      gstin: '27AAPFU0939F1ZV',
      stateCode: '27',
    },
    customer: { name: 'Rohan Iyer' },
    lines: [{ description: 'Flight: Delhi to Mumbai', amountPaise: 420_000 }],
    tax: null,
    original: null,
    totalPaise: 420_000,
    totalInWords: 'Four thousand two hundred rupees only',
    creditablePaise: 420_000,
    ...fields,
  };
}

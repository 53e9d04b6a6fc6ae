// Flight offers as the API sends them, for Jest and the benchmarks.

const AIRLINE_NAMES = { '6E': 'IndiGo', AI: 'Air India', QP: 'Akasa Air' };
const CITIES = { DEL: 'Delhi', BOM: 'Mumbai', HYD: 'Hyderabad', DXB: 'Dubai' };
const INDIA_OFFSET_MS = 330 * 60_000;

let offerCount = 0;

function createEndpoint(airportCode, timeMs) {
  return {
    airportCode,
    airportName: `${CITIES[airportCode]} Airport`,
    city: CITIES[airportCode],
    countryCode: 'IN',
    terminal: '1',
    time: `${new Date(timeMs + INDIA_OFFSET_MS).toISOString().slice(0, 19)}+05:30`,
    timeZone: 'Asia/Kolkata',
  };
}

/** Each segment of `route` lasts `segmentMinutes`, with an hour's layover between segments. */
export function createJourney({
  flight = '6E 2114',
  route = ['DEL', 'BOM'],
  departure = '2099-03-10T06:15',
  segmentMinutes = 130,
  ...fields
} = {}) {
  const [airlineCode, flightNo] = flight.split(' ');
  const segments = route.slice(1).map((destination, index) => {
    const departsAt = Date.parse(`${departure}+05:30`) + index * (segmentMinutes + 60) * 60_000;
    return {
      airlineCode,
      airlineName: AIRLINE_NAMES[airlineCode],
      flightNo: String(Number(flightNo) + index),
      departure: createEndpoint(route[index], departsAt),
      arrival: createEndpoint(destination, departsAt + segmentMinutes * 60_000),
      durationMinutes: segmentMinutes,
    };
  });
  return {
    legIndex: 0,
    segments,
    durationMinutes: segments.length * (segmentMinutes + 60) - 60,
    cabinClass: 'economy',
    fareType: 'saver',
    fareLabel: null,
    isRefundable: true,
    isMealIncluded: false,
    cabinBaggage: { weightKg: 7, pieceCount: 1 },
    checkInBaggage: { weightKg: 15, pieceCount: null },
    extraBaggage: { weightKg: 3, pricePaise: 135_000 },
    seatsLeft: 20,
    ...fields,
  };
}

/** Fields that are not the offer's own go to its one journey. */
export function createFlightOffer({
  id = `offer-${++offerCount}`,
  sourceId = 'swift',
  netPaise = 400_000,
  commissionPaise = 12_000,
  markupPaise = 0,
  pairingKeys = [],
  journeys,
  ...journeyFields
} = {}) {
  return {
    id,
    sourceId,
    holdType: 'inventory',
    expiresAt: '2099-01-01T00:00:00Z',
    netPaise,
    commissionPaise,
    markupPaise,
    sellPaise: netPaise + markupPaise,
    pairingKeys,
    cancellationPolicy: [{ startsAt: '2020-01-01T00:00:00Z', penaltyPaise: 299_900 }],
    details: { journeys: journeys ?? [createJourney(journeyFields)] },
  };
}

/** The params and fake API replies of a results screen that shows `offers`. */
export function createResultsScenario(
  offers,
  legs = [{ origin: 'DEL', destination: 'BOM', date: '2099-03-10' }],
) {
  const criteria = {
    legs,
    adultCount: 1,
    childCount: 0,
    infantCount: 0,
    cabinClass: 'economy',
    fareTypes: [],
  };
  const sourceIds = [...new Set(offers.map(offer => offer.sourceId))];
  const offerReplies = sourceIds.map(sourceId => [
    `GET /searches/${sourceId}/offers`,
    { offers: offers.filter(offer => offer.sourceId === sourceId), isComplete: true },
  ]);
  return {
    route: ['FlightResults', { criteria }],
    replies: {
      'POST /searches': { sourceIds, markupRule: null },
      'POST /flights/lowest-fares': { items: [] },
      ...Object.fromEntries(offerReplies),
    },
  };
}

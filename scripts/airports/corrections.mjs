// Corrections to the source packages, by IATA code.

export const SCHEDULED_CODES = ['BKB', 'DXN', 'HSR', 'KTI', 'PXN', 'RQY', 'SLV', 'SSE', 'SXV'];

/** Closed airports, and city codes that the source lists as airports. */
export const EXCLUDED_CODES = ['RAJ', 'REP', 'UKY'];

export const NAMES = {
  DXN: 'Noida International Airport',
  GOX: 'Manohar International Airport (Mopa)',
  HSR: 'Rajkot International Airport (Hirasar)',
};

/** The city that the airport serves, where the source has none or names the nearest village. */
// prettier-ignore
export const CITIES = {
  AGX: 'Agatti', AIP: 'Jalandhar', BAH: 'Bahrain', BJV: 'Bodrum', BKB: 'Bikaner', BSL: 'Basel',
  BSZ: 'Bishkek', CGN: 'Cologne', CKG: 'Chongqing', CNN: 'Kannur', DHM: 'Dharamshala',
  DPS: 'Bali', DXN: 'Noida', FOC: 'Fuzhou', FRA: 'Frankfurt', HER: 'Heraklion', HHN: 'Hahn',
  HJR: 'Khajuraho', HSR: 'Rajkot', ISK: 'Nashik', JTR: 'Santorini', KTI: 'Phnom Penh',
  KUU: 'Kullu', LGK: 'Langkawi', LOP: 'Lombok', MRU: 'Mauritius', NMI: 'Navi Mumbai',
  PEN: 'Penang', PQC: 'Phu Quoc', PXN: 'Purnia', RQY: 'Shivamogga', SEZ: 'Mahe', SLV: 'Shimla',
  SSE: 'Solapur', SVQ: 'Seville', USM: 'Koh Samui', VIZ: 'Visakhapatnam',
  EWR: 'New York', JFK: 'New York', LGA: 'New York',
};

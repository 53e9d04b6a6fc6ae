import { getAirport, searchAirports } from '../airportSearch';

const searchCodes = query => searchAirports(query).map(airport => airport.code);

describe.each([
  ['a code', { del: 'DEL', IXB: 'IXB', ' jfk ': 'JFK', MAD: 'MAD' }],
  ['a city', { Jaipur: 'JAI', 'abu dhabi': 'AUH', newyork: 'JFK', Rajkot: 'HSR' }],
  ['an airport name', { heathrow: 'LHR', 'indira gandhi': 'DEL', 'changi airp': 'SIN' }],
  ['a former name', { Bombay: 'BOM', Madras: 'MAA', Calcutta: 'CCU', Saigon: 'SGN' }],
  ['a colloquial name', { Vizag: 'VTZ', Banaras: 'VNS', Trichy: 'TRZ' }],
  ['a holiday region', { Bali: 'DPS', Kashmir: 'SXR', Andaman: 'IXZ', Maldives: 'MLE' }],
  ['a country', { Thailand: 'BKK', 'sri lanka': 'CMB' }],
  ['a short prefix', { d: 'DEL', mum: 'BOM', ban: 'BLR', dub: 'DXB', che: 'MAA' }],
  ['a name shared with a foreign city', { Hyderabad: 'HYD', Kochi: 'COK', London: 'LHR' }],
  ['a query with or without accents', { Zürich: 'ZRH', 'sao paulo': 'GRU', tromso: 'TOS' }],
  ['one typo', { dehli: 'DEL', mumbay: 'BOM', chenai: 'MAA', 'ahmed abad': 'AMD' }],
])('ranks the intended airport first for %s', (_, expectedCodes) => {
  test.each(Object.entries(expectedCodes))('%s is %s', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });
});

test('lists both airports of Goa before Genoa, whose code is GOA', () => {
  expect(searchCodes('goa').slice(0, 3)).toEqual(['GOI', 'GOX', 'GOA']);
});

test('finds a two-word city with a typo in a short word', () => {
  expect(searchCodes('Prt Blair')[0]).toBe('IXZ');
});

test('ranks an exact city above a typo of a more prominent one', () => {
  expect(searchCodes('Sochi')[0]).toBe('AER');
});

test('expands a metropolitan code', () => {
  expect(searchCodes('NYC').slice(0, 3)).toEqual(['JFK', 'EWR', 'LGA']);
});

test('lists popular airports for a blank query', () => {
  expect(searchCodes(' ').slice(0, 3)).toEqual(['DEL', 'BOM', 'BLR']);
});

test.each(['qqqzzz', '(*'])('finds nothing for %s', query => {
  expect(searchAirports(query)).toEqual([]);
});

test('getAirport returns the airport of a code', () => {
  expect(getAirport('DEL')).toEqual({
    code: 'DEL',
    name: 'Indira Gandhi International Airport',
    city: 'Delhi',
    countryCode: 'IN',
    countryName: 'India',
  });
});

test('getAirport omits a closed airport', () => {
  expect(getAirport('RAJ')).toBeUndefined();
});

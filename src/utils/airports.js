/**
 * @typedef {object} Airport
 * @property {string} code IATA code.
 * @property {string} name
 * @property {string} city
 * @property {string} countryCode ISO 3166-1 alpha-2 code.
 * @property {string} countryName
 */

/** @typedef {{airport: Airport, prominence: number, aliases: string[], servedPlaces: string[]}} AirportRecord */

let recordsByCode;

const splitList = text => (text === '' ? [] : text.split(','));

function parseRecords() {
  const countries = require('../assets/countries.json');
  const countryNames = new Map(countries.map(country => [country.code, country.name]));
  return new Map(
    require('../assets/airports.json').map(row => {
      const [code, name, city, countryCode, prominence, aliases, servedPlaces] = row.split('|');
      const airport = { code, name, city, countryCode, countryName: countryNames.get(countryCode) };
      return [
        code,
        {
          airport,
          prominence: Number(prominence),
          aliases: splitList(aliases),
          servedPlaces: splitList(servedPlaces),
        },
      ];
    }),
  );
}

/**
 * Loads the bundled data on the first call, which keeps it out of start-up.
 * @returns {Map<string, AirportRecord>} Records by code, the most prominent first.
 */
export function getAirportRecords() {
  recordsByCode ??= parseRecords();
  return recordsByCode;
}

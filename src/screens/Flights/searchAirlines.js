const HOME_COUNTRY_NAME = 'India';

function normalizeName(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the airline whose code is `text`, then those whose name has it, Indian ones first. */
export default function searchAirlines(airlines, text) {
  const term = normalizeName(text);
  const isCodeMatch = airline => airline.code.toLowerCase() === term;
  const getRank = airline =>
    2 * Number(isCodeMatch(airline)) + Number(airline.countryName === HOME_COUNTRY_NAME);

  return airlines
    .filter(airline => isCodeMatch(airline) || normalizeName(airline.name).includes(term))
    .sort((first, second) => getRank(second) - getRank(first));
}

import MiniSearch from 'minisearch';

import { getAirportRecords } from './airports';

const MAX_RESULT_COUNT = 12;
const MAX_QUERY_LENGTH = 80;
const MIN_FULL_INDEX_QUERY_LENGTH = 3;
const MIN_TYPO_TERM_LENGTH = 4;
const MIN_TWO_TYPO_TERM_LENGTH = 8;
/** Indian airports and common destinations have at least this prominence. */
const MAJOR_PROMINENCE = 20;

/** An airport's score is one of these plus its prominence, which is 0 to 50. */
const MATCH_SCORES = {
  code: 105,
  city: 90,
  servedPlace: 75,
  cityPrefix: 70,
  country: 65,
  term: 45,
};
const TYPO_PENALTY = 40;

const STOP_WORDS = ['airport', 'international', 'intl'];
const UNDECOMPOSED_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', ð: 'd' };

function tokenize(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’ʻ.]/g, '')
    .replace(/[øłđıßæð]/g, letter => UNDECOMPOSED_LETTERS[letter])
    .split(/[^a-z0-9]+/)
    .filter(term => term !== '' && !STOP_WORDS.includes(term));
}

function parseQuery(query) {
  const terms = tokenize(query.slice(0, MAX_QUERY_LENGTH));
  const lastTerm = terms[terms.length - 1];
  const endsInStopWord = terms.length > 1 && STOP_WORDS.some(word => word.startsWith(lastTerm));
  return endsInStopWord ? terms.slice(0, -1) : terms;
}

function createDocument({ airport, prominence, aliases, servedPlaces }) {
  const cityTerms = [airport.city, ...aliases].map(tokenize);
  const placeTerms = servedPlaces.map(tokenize);
  const countryTerms = tokenize(airport.countryName);
  const code = airport.code.toLowerCase();
  // Names are also indexed without spaces, so that "abudhabi" matches.
  const cities = cityTerms.map(terms => terms.join(''));
  const places = placeTerms.map(terms => terms.join(''));
  const terms = [code, cities, places, cityTerms, placeTerms, countryTerms, tokenize(airport.name)];
  return {
    airport,
    prominence,
    code,
    cities,
    places,
    country: countryTerms.join(''),
    terms: [...new Set(terms.flat(2))].join(' '),
  };
}

function createIndex(records) {
  const documents = new Map(records.map(createDocument).map(document => [document.code, document]));
  const miniSearch = new MiniSearch({
    idField: 'code',
    fields: ['terms'],
    tokenize: text => text.split(' '),
    searchOptions: { combineWith: 'AND' },
  });
  miniSearch.addAll([...documents.values()]);
  return { miniSearch, documents };
}

let majorIndex;
let fullIndex;

function getMajorIndex() {
  majorIndex ??= createIndex(
    [...getAirportRecords().values()].filter(record => record.prominence >= MAJOR_PROMINENCE),
  );
  return majorIndex;
}

function getFullIndex() {
  fullIndex ??= createIndex([...getAirportRecords().values()]);
  return fullIndex;
}

function getMatchScore(document, phrase) {
  if (document.code === phrase) {
    return MATCH_SCORES.code;
  }
  if (document.cities.includes(phrase)) {
    return MATCH_SCORES.city;
  }
  if (document.places.includes(phrase)) {
    return MATCH_SCORES.servedPlace;
  }
  if (document.cities.some(city => city.startsWith(phrase))) {
    return MATCH_SCORES.cityPrefix;
  }
  return document.country === phrase ? MATCH_SCORES.country : MATCH_SCORES.term;
}

function findPrefixMatches({ miniSearch, documents }, terms) {
  const phrase = terms.join('');
  return miniSearch.search(terms.join(' '), { prefix: true }).map(result => {
    const document = documents.get(result.id);
    return { document, score: getMatchScore(document, phrase) + document.prominence };
  });
}

function listTranspositions(term) {
  return [...term.slice(1)].map(
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

function getMaxEditDistance(term) {
  if (term.length >= MIN_TWO_TYPO_TERM_LENGTH) {
    return 2;
  }
  return term.length >= MIN_TYPO_TERM_LENGTH ? 1 : 0;
}

/** MiniSearch counts a transposition as two edits, so each one is queried as its own term. */
function createTypoQuery(term) {
  const fuzzy = getMaxEditDistance(term);
  const queries = [{ queries: [term], fuzzy, prefix: true }, ...listTranspositions(term)];
  return { combineWith: 'OR', queries };
}

function findTypoMatches({ miniSearch, documents }, terms) {
  const queries = [createTypoQuery(terms.join(''))];
  if (terms.length > 1) {
    queries.push({ combineWith: 'AND', queries: terms.map(createTypoQuery) });
  }
  return miniSearch.search({ combineWith: 'OR', queries }).map(result => {
    const document = documents.get(result.id);
    const phrases = [...result.terms, result.terms.join('')].filter(term => term !== document.code);
    const scores = phrases.map(phrase => getMatchScore(document, phrase));
    const score = Math.max(MATCH_SCORES.term, ...scores) + document.prominence - TYPO_PENALTY;
    return { document, score };
  });
}

function findMatches(terms) {
  const queryLength = terms.join('').length;
  const index = queryLength < MIN_FULL_INDEX_QUERY_LENGTH ? getMajorIndex() : getFullIndex();
  const matches = findPrefixMatches(index, terms);
  if (matches.length === 0) {
    return findTypoMatches(index, terms);
  }
  // A typo of a major airport can be a correct prefix of an obscure one.
  const hasMajorMatch = matches.some(match => match.document.prominence >= MAJOR_PROMINENCE);
  if (hasMajorMatch || queryLength < MIN_TYPO_TERM_LENGTH) {
    return matches;
  }
  return [...matches, ...findTypoMatches(getMajorIndex(), terms)];
}

/**
 * Finds airports by code, city, name, alias or country, tolerating typos.
 * @returns {import('./airports').Airport[]} The best match first; popular airports if `query` is blank.
 */
export function searchAirports(query = '') {
  if (query.trim() === '') {
    const records = [...getAirportRecords().values()];
    return records.slice(0, MAX_RESULT_COUNT).map(record => record.airport);
  }
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return [];
  }
  return findMatches(terms)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(match => match.document.airport);
}

/** @returns {import('./airports').Airport | undefined} */
export function getAirport(code) {
  return getAirportRecords().get(code)?.airport;
}

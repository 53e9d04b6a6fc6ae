import { createPersistentStore } from './createStore';

const MAX_SEARCH_COUNT = 5;

const getTripKey = criteria => criteria.legs.map(leg => leg.origin + leg.destination).join();

/** The latest criteria for each recently searched route, newest first. */
export const useFlightSearchStore = createPersistentStore('flightSearches', set => ({
  recentSearches: [],
  addSearch: criteria =>
    set(({ recentSearches }) => ({
      recentSearches: [
        criteria,
        ...recentSearches.filter(other => getTripKey(other) !== getTripKey(criteria)),
      ].slice(0, MAX_SEARCH_COUNT),
    })),
}));

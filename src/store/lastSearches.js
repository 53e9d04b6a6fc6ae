import { createPersistentStore } from './createStore';

/** Each product's last criteria, with which its search form opens. */
export const useLastSearchStore = createPersistentStore('lastSearches', set => ({
  criteriaByProduct: {},
  saveCriteria: (product, criteria) =>
    set(state => ({ criteriaByProduct: { ...state.criteriaByProduct, [product]: criteria } })),
}));

import { createPersistentStore } from './createStore';

const usePreferencesStore = createPersistentStore('preferences', set => ({
  isTradePriceHidden: false,
  toggleTradePrices: () => set(state => ({ isTradePriceHidden: !state.isTradePriceHidden })),
}));

export function useIsTradePriceHidden() {
  return usePreferencesStore(state => state.isTradePriceHidden);
}

export function useToggleTradePrices() {
  return usePreferencesStore(state => state.toggleTradePrices);
}

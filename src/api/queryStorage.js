import { hydrate } from '@tanstack/react-query';

import { listStoredItems, removeStoredItem, setStoredItem } from '../store/storage';

// Raise the version when a stored response changes shape; entries of other versions are dropped.
const CACHE_VERSION = 1;
const KEY_PREFIX = 'query:';

/**
 * Restores stored queries into `queryClient`, and stores each under its own key from now on.
 * @returns {() => void} Stops storing.
 */
export function connectQueryStorage(queryClient) {
  const queries = [];
  for (const [key, text] of listStoredItems(KEY_PREFIX)) {
    const { version, query } = JSON.parse(text);
    if (version === CACHE_VERSION) {
      queries.push(query);
    } else {
      removeStoredItem(key);
    }
  }
  hydrate(queryClient, { queries }, { defaultOptions: { queries: { gcTime: Infinity } } });

  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (!query.meta?.isStored) {
      return;
    }
    const { queryHash, queryKey, meta, state } = query;
    if (type === 'removed') {
      removeStoredItem(KEY_PREFIX + queryHash);
    } else if (action?.type === 'success') {
      const entry = { version: CACHE_VERSION, query: { queryHash, queryKey, meta, state } };
      setStoredItem(KEY_PREFIX + queryHash, JSON.stringify(entry));
    }
  });
}

import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import useRefreshingMutation from './useRefreshingMutation';

const MARKUP_RULES_KEY = ['account', 'markupRules'];

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['MarkupRuleList']>} */
export function useMarkupRules() {
  return useQuery({
    queryKey: MARKUP_RULES_KEY,
    queryFn: () => sendRequest({ url: '/markup-rules' }),
  });
}

export function useSaveMarkupRule(product) {
  return useRefreshingMutation(MARKUP_RULES_KEY, data => ({
    method: 'PUT',
    url: `/markup-rules/${product}`,
    data,
  }));
}

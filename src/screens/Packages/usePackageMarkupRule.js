import { useMarkupRules } from '../../api/markupRules';

/** The agency's `package` rule, or null. Show no price until `query` has data: it would be the net. */
export default function usePackageMarkupRule() {
  const query = useMarkupRules();
  return { query, rule: query.data?.items.find(rule => rule.product === 'package') ?? null };
}

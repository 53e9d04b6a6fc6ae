import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLastSearchStore } from '../store/lastSearches';
import { getToday } from '../utils/dates';

/**
 * The state of a search form, which opens with the product's last search.
 * @param {object} options.defaults Criteria other than dates.
 * @param {object} options.defaultDates Replace the last search's once its first date has passed.
 * @param {(criteria) => Record<string, string | false>} options.getErrors Shown after a submit.
 * @param {(criteria) => string} options.getResultsRoute
 */
export default function useSearchCriteria(
  product,
  { defaults, defaultDates, getErrors = () => ({}), getResultsRoute },
) {
  const navigation = useNavigation();
  const saveCriteria = useLastSearchStore(state => state.saveCriteria);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [criteria, setCriteria] = useState(() => {
    const lastCriteria = {
      ...defaults,
      ...useLastSearchStore.getState().criteriaByProduct[product],
    };
    const [firstDateField] = Object.keys(defaultDates);
    return lastCriteria[firstDateField] >= getToday()
      ? lastCriteria
      : { ...lastCriteria, ...defaultDates };
  });
  const errors = getErrors(criteria);

  function submit() {
    setIsSubmitted(true);
    if (!Object.values(errors).some(Boolean)) {
      saveCriteria(product, criteria);
      navigation.navigate(getResultsRoute(criteria), { criteria });
    }
  }

  const update = changes => setCriteria(current => ({ ...current, ...changes }));

  return { criteria, update, errors: isSubmitted ? errors : {}, submit };
}

import { useState } from 'react';

import { useQuotes } from '../../api/quotes';
import QuotePlaceholder from '../../components/QuotePlaceholder';
import Screen from '../../components/Screen';
import useSearchAgain from '../../hooks/useSearchAgain';
import { joinParts } from '../../utils/text';
import QuoteCard from '../Review/QuoteCard';
import ReviewForm from '../Review/ReviewForm';
import { createSharedParty } from '../Review/reviewValues';
import DeliveryCard from './DeliveryCard';
import { formatStay, STEP_TITLES } from './labels';

/** Params: `{criteria, items}`, with one item per delivery speed. Only the chosen one is booked. */
export default function VisaApplicationScreen({ route }) {
  const { criteria, items } = route.params;
  const { query, replaceQuote } = useQuotes(items);
  const openFreshResults = useSearchAgain();
  const [quoteIndex, setQuoteIndex] = useState(0);
  const searchAgain = () => openFreshResults({ product: 'visa', criteria });

  if (!query.data) {
    return (
      <Screen title="Visa application">
        <QuotePlaceholder query={query} onSearchAgain={searchAgain} />
      </Screen>
    );
  }

  const quote = query.data[quoteIndex];
  return (
    <ReviewForm
      title={quote.details.countryName}
      subtitle={joinParts(quote.details.name, formatStay(quote.details))}
      stepTitles={STEP_TITLES}
      quotes={[quote]}
      party={createSharedParty([quote])}

      onReplaceQuote={(_itemIndex, newQuote) => replaceQuote(quoteIndex, newQuote)}
      onRefreshQuotes={query.refetch}
      onSearchAgain={searchAgain}
    >
      <DeliveryCard quotes={query.data} selectedIndex={quoteIndex} onSelect={setQuoteIndex} />
      <QuoteCard quote={quote} />
    </ReviewForm>
  );
}

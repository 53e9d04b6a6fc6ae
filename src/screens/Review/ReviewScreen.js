import { useQuotes } from '../../api/quotes';
import QuotePlaceholder from '../../components/QuotePlaceholder';
import Screen from '../../components/Screen';
import useSearchAgain from '../../hooks/useSearchAgain';
import { getProduct } from '../../products';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import QuoteCard from './QuoteCard';
import ReviewForm from './ReviewForm';
import { createSharedParty } from './reviewValues';

/** Params: `{product, criteria, items}`, from `useOfferSelection`. */
export default function ReviewScreen({ navigation, route }) {
  const { product, criteria, items } = route.params;
  const { query, replaceQuote } = useQuotes(items);
  const openFreshResults = useSearchAgain();
  const quotes = query.data;

  function searchAgain(refusal) {
    const isHandled = getProduct(product).handleUnavailable?.(refusal, navigation);
    if (!isHandled) {
      openFreshResults({ product, criteria });
    }
  }

  if (!quotes) {
    return (
      <Screen title="Review and book">
        <QuotePlaceholder query={query} onSearchAgain={searchAgain} />
      </Screen>
    );
  }

  return (
    <ReviewForm
      subtitle={joinParts(quotes[0].title, formatDate(quotes[0].travelDate))}
      quotes={quotes}
      party={createSharedParty(quotes)}

      onReplaceQuote={replaceQuote}
      onRefreshQuotes={query.refetch}
      onSearchAgain={searchAgain}
    >
      {quotes.map((quote, index) => (
        <QuoteCard key={index} quote={quote} />
      ))}
    </ReviewForm>
  );
}

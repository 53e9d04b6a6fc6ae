import { useQuotes } from '../../api/quotes';
import EmptyState from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import useSearchAgain from '../../hooks/useSearchAgain';
import { getProduct } from '../../products';
import { formatDate } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errorMessages';
import { joinParts } from '../../utils/text';
import QuoteCard from './QuoteCard';
import ReviewForm from './ReviewForm';
import { createSharedParty, getDefaultMarkupPaise } from './reviewValues';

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
        {query.error?.status === 409 ? (
          <EmptyState
            icon="timer-sand-complete"
            title="No longer available"
            message={getErrorMessage(query.error)}
            action={{ title: 'See fresh results', onPress: () => searchAgain(query.error) }}
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={<CardsSkeleton />} />
        )}
      </Screen>
    );
  }

  return (
    <ReviewForm
      subtitle={joinParts(quotes[0].title, formatDate(quotes[0].travelDate))}
      quotes={quotes}
      party={createSharedParty(quotes)}
      defaultMarkup={{ paise: getDefaultMarkupPaise(quotes), rule: quotes[0].markupRule }}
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

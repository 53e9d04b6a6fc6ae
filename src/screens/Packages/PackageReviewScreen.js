import { useQueryClient } from '@tanstack/react-query';

import { resetSearches } from '../../api/search';
import ActionBar from '../../components/ActionBar';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import { QueryPlaceholder } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import { usePackageDraftStore } from '../../store/packageDraft';
import { formatFlightNumber } from '../Flights/labels';
import ReviewForm from '../Review/ReviewForm';
import { findItem } from './draft';
import getPickerRoute from './getPickerRoute';
import { describeItem } from './itemProducts';
import { createPackageParty } from './party';
import PriceChanges from './review/PriceChanges';
import QuoteRow from './review/QuoteRow';
import useRepricedItems from './review/useRepricedItems';
import { calculatePackageMarkupPaise, formatPackageTitle } from './summary';
import usePackageMarkupRule from './usePackageMarkupRule';

function buildPackageFields({ draft, results }) {
  return {
    title: formatPackageTitle(draft),
    startDate: draft.startDate,
    destinations: draft.destinations.map(({ key, city, nights }) => ({
      city,
      nights,
      itemIndexes: results.flatMap(({ item }, index) =>
        item.destinationKey === key ? [index] : [],
      ),
    })),
  };
}

/** A transfer's flight number, where the package has that flight. */
function getKnownExtras(draft, { product, destinationKey, criteria }) {
  const isArrival = criteria.direction === 'from_airport';
  const nextIndex = draft.destinations.findIndex(({ key }) => key === destinationKey) + 1;
  const flightKey = isArrival ? destinationKey : (draft.destinations[nextIndex]?.key ?? null);
  const segments = findItem(draft, 'flight', flightKey)?.details.journeys[0].segments;
  return product === 'transfer' && segments
    ? { flightNo: formatFlightNumber(segments.at(isArrival ? -1 : 0)) }
    : {};
}

export default function PackageReviewScreen({ navigation }) {
  const queryClient = useQueryClient();
  const { query, replaceQuote } = useRepricedItems();
  const markup = usePackageMarkupRule();
  const markHeld = usePackageDraftStore(state => state.markHeld);

  if (!query.data || !markup.query.data) {
    return (
      <Screen title="Review and book" subtitle={query.isFetching && 'Checking every price again…'}>
        <QueryPlaceholder query={query.data ? markup.query : query} skeleton={<CardsSkeleton />} />
      </Screen>
    );
  }

  const { draft, results } = query.data;
  const quotes = results.map(({ quote }) => quote);

  function replaceItem(item) {
    const { name, params } = getPickerRoute(draft, item, markup.rule);
    resetSearches(queryClient);
    navigation.replace(name, params);
  }

  if (quotes.includes(null)) {
    return (
      <Screen
        title="Review and book"
        subtitle={formatPackageTitle(draft)}
        footer={
          <ActionBar title="Back to the package" isAvailableOffline onPress={navigation.goBack} />
        }
      >
        {results
          .filter(({ quote }) => !quote)
          .map(({ item }) => {
            const { title } = describeItem(item);
            const action = {
              title: 'Replace',
              label: `Replace ${title}`,
              onPress: () => replaceItem(item),
            };
            return (
              <Notice key={item.key} tone="error" title={title} action={action}>
                is no longer available as you chose it.
              </Notice>
            );
          })}
        <PriceChanges results={results} />
      </Screen>
    );
  }

  return (
    <ReviewForm
      subtitle={formatPackageTitle(draft)}
      quotes={quotes}
      party={createPackageParty(draft.rooms, quotes)}
      markupRule={markup.rule}
      getDefaultMarkupPaise={pricedQuotes =>
        calculatePackageMarkupPaise(markup.rule, draft.rooms, pricedQuotes)
      }
      knownExtras={results.map(({ item }) => getKnownExtras(draft, item))}
      holdUrl="/packages"
      extendRequest={(request, markupPaise) => ({
        ...request,
        ...buildPackageFields(query.data),
        markupPaise,
      })}
      onHold={group => markHeld(group.id)}
      onReplaceQuote={replaceQuote}
      onRefreshQuotes={query.refetch}
      onSearchAgain={({ code, details }) =>
        code === 'offer_expired'
          ? navigation.replace('PackageReview')
          : replaceItem(results[details.itemIndex].item)
      }
    >
      <PriceChanges results={results} />
      <SectionHeader title="In this package" />
      <ListCard>
        {results.map(({ item, quote }) => (
          <QuoteRow key={item.key} quote={quote} />
        ))}
      </ListCard>
    </ReviewForm>
  );
}

import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import useRefreshControl from '../hooks/useRefreshControl';
import { compareSellPrices } from '../utils/offers';
import Column from './Column';
import EmptyState from './EmptyState';
import { useScreenContentStyle } from './Screen';
import SearchStatus, { SearchPlaceholder } from './SearchStatus';

/**
 * The results of a `useOffers` search, with every state. `offers` defaults to all, the cheapest
 * first. `emptyState` is the props of an <EmptyState>; `controls` show once there are offers.
 */
export default function OfferList({
  search,
  offers = [...search.offers].sort(compareSellPrices),
  renderOffer,
  summary,
  action,
  controls,
  emptyState,
  onClearFilters,
}) {
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(search.refresh);

  return (
    <FlatList
      data={offers}
      keyExtractor={offer => offer.id}
      renderItem={({ item }) => renderOffer(item)}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Column gap="md">
          {search.offers.length > 0 && controls}
          <SearchStatus search={search} summary={summary} action={action} />
        </Column>
      }
      ListEmptyComponent={
        <SearchPlaceholder
          search={search}
          emptyState={
            <EmptyState
              {...emptyState}
              action={{ title: 'Change search', onPress: navigation.goBack }}
            />
          }
          onClearFilters={onClearFilters}
        />
      }
    />
  );
}

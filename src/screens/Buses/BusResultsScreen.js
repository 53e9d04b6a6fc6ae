import { useState } from 'react';
import { FlatList } from 'react-native';

import { useOffers } from '../../api/search';
import Card from '../../components/Card';
import Column from '../../components/Column';
import CustomerViewButton from '../../components/CustomerViewButton';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import FilterChips from '../../components/FilterChips';
import OfferPrice from '../../components/OfferPrice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Screen, { useScreenContentStyle } from '../../components/Screen';
import SearchStatus, { SearchPlaceholder } from '../../components/SearchStatus';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useRefreshControl from '../../hooks/useRefreshControl';
import { formatDate } from '../../utils/dates';
import applyFilters from '../../utils/filters';
import { formatCount, joinParts } from '../../utils/text';
import BusSummary from './BusSummary';
import { FILTER_SHORTCUTS, listFilterCategories, SORT_OPTIONS } from './results';

function BusCard({ offer, onPress }) {
  const { hasTracking, seatsLeft, amenities } = offer.details;

  return (
    <Touchable onPress={onPress}>
      <Card>
        <BusSummary
          details={offer.details}
          trailing={
            hasTracking && <Pill tone="info" icon="map-marker-radius" title="Live tracking" />
          }
        />
        <Divider />
        <Row>
          <Column isFlexible>
            {seatsLeft !== null && (
              <Text variant="strong">{formatCount(seatsLeft, 'seat')} left</Text>
            )}
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {joinParts(...amenities)}
            </Text>
          </Column>
          <OfferPrice offer={offer} />
        </Row>
      </Card>
    </Touchable>
  );
}

function BusList({ navigation, criteria, selectFor }) {
  const contentStyle = useScreenContentStyle();
  const search = useOffers('bus', criteria);
  const refreshControl = useRefreshControl(search.refresh);
  const [filters, setFilters] = useState({});
  const [sortKey, setSortKey] = useState('time');
  const categories = listFilterCategories(search.offers);
  const offers = applyFilters(search.offers, categories, filters).sort(
    SORT_OPTIONS.find(option => option.value === sortKey).compare,
  );

  const emptyState = (
    <EmptyState
      icon="bus-alert"
      title="No buses on this day"
      message="Try another date or a nearby city."
      action={{ title: 'Change search', onPress: navigation.goBack }}
    />
  );

  return (
    <FlatList
      data={offers}
      keyExtractor={offer => offer.id}
      renderItem={({ item: offer }) => (
        <BusCard
          offer={offer}
          onPress={() => navigation.navigate('BusSeats', { criteria, offer, selectFor })}
        />
      )}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Column gap="md">
          {search.offers.length > 0 && (
            <FilterChips
              categories={categories}
              filters={filters}
              onChangeFilters={setFilters}
              sortOptions={SORT_OPTIONS}
              sortKey={sortKey}
              onChangeSort={setSortKey}
              shortcuts={FILTER_SHORTCUTS}
            />
          )}
          <SearchStatus
            search={search}
            summary={joinParts(
              formatCount(offers.length, 'bus', 'buses'),
              'price of the cheapest seat',
            )}
          />
        </Column>
      }
      ListEmptyComponent={
        <SearchPlaceholder
          search={search}
          emptyState={emptyState}
          onClearFilters={() => setFilters({})}
        />
      }
    />
  );
}

/** Params: `{criteria, selectFor?}`. */
export default function BusResultsScreen({ navigation, route }) {
  const { criteria, selectFor } = route.params;

  return (
    <Screen
      title={`${criteria.origin.name} to ${criteria.destination.name}`}
      subtitle={formatDate(criteria.date)}
      actions={<CustomerViewButton />}
      isScrollable={false}
    >
      <BusList navigation={navigation} criteria={criteria} selectFor={selectFor} />
    </Screen>
  );
}

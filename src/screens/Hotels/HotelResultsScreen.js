import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { useOffers } from '../../api/search';
import Column from '../../components/Column';
import CustomerViewButton from '../../components/CustomerViewButton';
import EmptyState from '../../components/EmptyState';
import FilterChips, { useSortKey } from '../../components/FilterChips';
import Notice from '../../components/Notice';
import Screen, { useScreenContentStyle } from '../../components/Screen';
import SearchStatus, { SearchPlaceholder } from '../../components/SearchStatus';
import useRefreshControl from '../../hooks/useRefreshControl';
import { formatCount, joinParts } from '../../utils/text';
import { createHotelProposal } from '../Proposals/proposals';
import ProposalSheet from '../Proposals/ProposalSheet';
import HotelCard from './HotelCard';
import HotelsSkeleton from './HotelsSkeleton';
import { formatNights, formatStay } from './labels';
import MapPanel from './MapPanel';
import { FILTER_CATEGORIES, FILTER_SHORTCUTS, listHotelOffers, SORT_OPTIONS } from './results';

// The server prices at most this many hotels in one search.
const MAX_HOTEL_COUNT = 200;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80 };

function HotelResults({ navigation, criteria, selectFor }) {
  const contentStyle = useScreenContentStyle();
  const listRef = useRef(null);
  const [filters, setFilters] = useState({});
  const [sortKey, setSortKey] = useSortKey(SORT_OPTIONS);
  const [selectedHotelId, setSelectedHotelId] = useState(null);
  const [proposal, setProposal] = useState(null);
  const search = useOffers(
    'hotel',
    {
      ...criteria,
      starCounts: filters.starCounts ?? [],
      types: filters.types ?? [],
    },
    selectFor,
  );
  const refreshControl = useRefreshControl(search.refresh);
  const offers = useMemo(
    () => listHotelOffers(search.offers, filters, sortKey),
    [search.offers, filters, sortKey],
  );
  const hasFilters = Object.values(filters).some(values => values.length > 0);

  const openRooms = useCallback(
    ({ details: { hotel } }) => {
      const destination = { kind: 'hotel', id: hotel.id, name: hotel.name };
      navigation.navigate('RoomSelect', { criteria: { ...criteria, destination }, selectFor });
    },
    [navigation, criteria, selectFor],
  );

  // Scrolling moves the selection only once the selected hotel has left the screen.
  const selectVisibleHotel = useCallback(({ viewableItems }) => {
    const hotelIds = viewableItems.map(({ item }) => item.details.hotelId);
    setSelectedHotelId(hotelId =>
      hotelIds.includes(hotelId) ? hotelId : (hotelIds[0] ?? hotelId),
    );
  }, []);

  function revealHotel(hotelId) {
    setSelectedHotelId(hotelId);
    listRef.current.scrollToIndex({
      index: offers.findIndex(offer => offer.details.hotelId === hotelId),
      animated: false,
    });
  }

  // A distant card has no measured position until the list has scrolled near it.
  function retryScrollToIndex({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => listRef.current && revealHotel(offers[index].details.hotelId), 100);
  }

  const emptyState = (
    <EmptyState
      icon="bed-outline"
      title="No stays found"
      message="Try other dates, fewer filters or a wider area."
      action={
        hasFilters
          ? { title: 'Clear filters', onPress: () => setFilters({}) }
          : { title: 'Change search', onPress: navigation.goBack }
      }
    />
  );

  return (
    <>
      <MapPanel
        allOffers={search.offers}
        isLoading={search.isLoading}
        offers={offers}
        selectedHotelId={selectedHotelId}
        onSelect={revealHotel}
        onSearchArea={bounds =>
          navigation.setParams({
            criteria: { ...criteria, destination: { kind: 'map', name: 'Map area', bounds } },
          })
        }
      />
      <FlatList
        ref={listRef}
        data={offers}
        keyExtractor={offer => offer.details.hotelId}
        renderItem={({ item }) => (
          <HotelCard
            offer={item}
            isSelected={item.details.hotelId === selectedHotelId}
            onPress={openRooms}
          />
        )}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={selectVisibleHotel}
        onScrollToIndexFailed={retryScrollToIndex}
        ListHeaderComponent={
          <Column gap="md">
            <FilterChips
              categories={FILTER_CATEGORIES}
              filters={filters}
              onChangeFilters={setFilters}
              sortOptions={SORT_OPTIONS}
              sortKey={sortKey}
              onChangeSort={setSortKey}
              shortcuts={FILTER_SHORTCUTS}
            />
            <SearchStatus
              search={search}
              summary={joinParts(
                formatCount(offers.length, 'stay'),
                `total for ${formatNights(criteria)}, taxes included`,
              )}
              action={
                !selectFor &&
                offers.length > 0 && {
                  title: 'Share quote',
                  onPress: () => setProposal(createHotelProposal(criteria, offers)),
                }
              }
            />
          </Column>
        }
        ListFooterComponent={
          offers.length >= MAX_HOTEL_COUNT && (
            <Notice tone="accent">
              To see other stays, filter by stars or type, or move the map and search that area.
            </Notice>
          )
        }
        ListEmptyComponent={
          <SearchPlaceholder
            search={search}
            skeleton={<HotelsSkeleton />}
            emptyState={emptyState}
            onClearFilters={() => setFilters({})}
          />
        }
      />
      {proposal && <ProposalSheet proposal={proposal} onClose={() => setProposal(null)} />}
    </>
  );
}

/** Params: `{criteria, selectFor?}`. */
export default function HotelResultsScreen({ navigation, route }) {
  const { criteria, selectFor } = route.params;

  return (
    <Screen
      title={criteria.destination.name}
      subtitle={formatStay(criteria)}
      actions={<CustomerViewButton />}
      isScrollable={false}
    >
      <HotelResults navigation={navigation} criteria={criteria} selectFor={selectFor} />
    </Screen>
  );
}

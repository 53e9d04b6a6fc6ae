import { useState } from 'react';

import { useOffers } from '../../api/search';
import Card from '../../components/Card';
import CustomerViewButton from '../../components/CustomerViewButton';
import Divider from '../../components/Divider';
import FilterChips, { useSortKey } from '../../components/FilterChips';
import OfferList from '../../components/OfferList';
import OfferPrice from '../../components/OfferPrice';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatDate } from '../../utils/dates';
import applyFilters from '../../utils/filters';
import { formatCount, joinParts } from '../../utils/text';
import BusDateStrip from './BusDateStrip';
import BusSummary from './BusSummary';
import { FILTER_SHORTCUTS, listFilterCategories, SORT_OPTIONS } from './results';

const formatBusCount = offers => formatCount(offers.length, 'bus', 'buses');

function BusCard({ offer, onPress }) {
  const { hasTracking, seatsLeft, amenities } = offer.details;

  return (
    <Touchable onPress={onPress}>
      <Card>
        <BusSummary details={offer.details} />
        {amenities.length > 0 && (
          <Text variant="caption" color="textMuted">
            {joinParts(...amenities)}
          </Text>
        )}
        <Divider />
        <OfferPrice
          offer={offer}
          title={
            seatsLeft !== null && (
              <Text variant="strong">{formatCount(seatsLeft, 'seat')} left</Text>
            )
          }
          detail={
            hasTracking && <Pill tone="info" icon="map-marker-radius" title="Live tracking" />
          }
        />
      </Card>
    </Touchable>
  );
}

/** Params: `{criteria, selectFor?}`. */
export default function BusResultsScreen({ navigation, route }) {
  const { criteria, selectFor } = route.params;
  const search = useOffers('bus', criteria);
  const [filters, setFilters] = useState({});
  const [sortKey, setSortKey] = useSortKey(SORT_OPTIONS);
  const categories = listFilterCategories(search.offers);
  const { compare } = SORT_OPTIONS.find(option => option.value === sortKey);
  const offers = applyFilters(search.offers, categories, filters).sort(compare);

  const controls = (
    <FilterChips
      categories={categories}
      filters={filters}
      onChangeFilters={setFilters}
      getApplyTitle={draft =>
        `Show ${formatBusCount(applyFilters(search.offers, categories, draft))}`
      }
      sortOptions={SORT_OPTIONS}
      sortKey={sortKey}
      onChangeSort={setSortKey}
      shortcuts={FILTER_SHORTCUTS}
    />
  );

  return (
    <Screen
      title={`${criteria.origin.name} to ${criteria.destination.name}`}
      subtitle={formatDate(criteria.date)}
      actions={<CustomerViewButton />}
      isScrollable={false}
      headerContent={
        <BusDateStrip
          date={criteria.date}
          onSelect={date => navigation.setParams({ criteria: { ...criteria, date } })}
        />
      }
    >
      <OfferList
        search={search}
        offers={offers}
        controls={controls}
        summary={joinParts(formatBusCount(offers), 'price of the cheapest seat')}
        renderOffer={offer => (
          <BusCard
            offer={offer}
            onPress={() => navigation.navigate('BusSeats', { criteria, offer, selectFor })}
          />
        )}
        emptyState={{
          icon: 'bus-alert',
          title: 'No buses on this day',
          message: 'Try another date or a nearby city.',
        }}
        onClearFilters={() => setFilters({})}
      />
    </Screen>
  );
}

import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import Column from '../../../components/Column';
import FilterChips, { useSortKey } from '../../../components/FilterChips';
import Notice from '../../../components/Notice';
import { useScreenContentStyle } from '../../../components/Screen';
import SearchStatus, { SearchPlaceholder } from '../../../components/SearchStatus';
import SegmentedControl from '../../../components/SegmentedControl';
import spacing from '../../../constants/spacing';
import useReducedMotion from '../../../hooks/useReducedMotion';
import useRefreshControl from '../../../hooks/useRefreshControl';
import { formatCount } from '../../../utils/text';
import { isPaired } from './combinations';
import FareRulesSheet from './FareRulesSheet';
import { FILTER_SHORTCUTS, filterFlights, listFilterCategories } from './filters';
import FlightCard from './FlightCard';
import { getLeadOffer, groupFlights, SORT_OPTIONS, sortFlights } from './flights';

const CARD_LAYOUT_DELAY_MS = 50;
const NO_FILTERS = {};
const RETURN_MODES = [
  { value: true, label: 'Round trip' },
  { value: false, label: 'Each way' },
];

/**
 * The open leg's flights. Each leg keeps its own filters. `onShare`
 * takes one offer for each listed flight.
 */
export default function FlightList({ search, trip, emptyState, onShare }) {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(search.refresh);
  const [sortKey, setSortKey] = useSortKey(SORT_OPTIONS);
  const [filtersByLeg, setFiltersByLeg] = useState({});
  const [rulesOffer, setRulesOffer] = useState(null);

  const { legIndex, eligibleOffers } = trip;
  const filters = filtersByLeg[legIndex] ?? NO_FILTERS;
  const setFilters = newFilters => setFiltersByLeg({ ...filtersByLeg, [legIndex]: newFilters });
  const allFlights = useMemo(() => groupFlights(eligibleOffers), [eligibleOffers]);
  const categories = useMemo(() => listFilterCategories(allFlights), [allFlights]);
  const flights = useMemo(
    () => sortFlights(filterFlights(allFlights, filters), sortKey),
    [allFlights, filters, sortKey],
  );
  const selectedOffer = trip.selection[legIndex];
  const openIndex = flights.findIndex(flight => flight.offers.includes(selectedOffer));
  const legSearch = { ...search, offers: eligibleOffers };

  // An open card can be taller than the screen, and closing one above it moves it out of view.
  const revealOpenCard = useEffectEvent(() => {
    if (openIndex >= 0) {
      listRef.current.scrollToIndex({
        index: openIndex,
        viewOffset: spacing.md,
        animated: !isMotionReduced,
      });
    }
  });
  const openKey = flights[openIndex]?.key;
  useEffect(() => {
    const timeoutId = setTimeout(() => revealOpenCard(), CARD_LAYOUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [openKey]);

  function shareFlights() {
    const getShownOffer = flight =>
      flight.offers.includes(selectedOffer) ? selectedOffer : getLeadOffer(flight, sortKey);
    onShare(flights.map(getShownOffer));
  }

  function renderFlight({ item: flight }) {
    return (
      <FlightCard
        flight={flight}
        sortKey={sortKey}
        isCheapest={sortKey === 'price' && flight === flights[0]}
        selectedOffer={flight.offers.includes(selectedOffer) ? selectedOffer : null}
        onSelect={trip.selectOffer}
        onShowRules={setRulesOffer}
      />
    );
  }

  const header = (
    <Column gap="sm">
      {trip.hasBothModes && (
        <SegmentedControl
          label="Return fares"
          options={RETURN_MODES}
          value={trip.isCombined}
          onChange={trip.setIsCombined}
        />
      )}
      {allFlights.length > 0 && (
        <FilterChips
          categories={categories}
          filters={filters}
          onChangeFilters={setFilters}
          getApplyTitle={draft =>
            `Show ${formatCount(filterFlights(allFlights, draft).length, 'flight')}`
          }
          sortOptions={SORT_OPTIONS}
          sortKey={sortKey}
          onChangeSort={setSortKey}
          shortcuts={FILTER_SHORTCUTS}
        />
      )}
      <SearchStatus
        search={legSearch}
        summary={formatCount(flights.length, 'flight')}
        action={onShare && flights.length > 0 && { title: 'Share quote', onPress: shareFlights }}
      />
      {trip.previousOffer && isPaired(trip.previousOffer) && (
        <Notice tone="info" icon="link-variant">
          Your first fare is sold as a return pair, so only its matching fares are shown.
        </Notice>
      )}
    </Column>
  );

  return (
    <>
      <FlatList
        key={legIndex}
        ref={listRef}
        data={flights}
        extraData={selectedOffer}
        keyExtractor={flight => flight.key}
        renderItem={renderFlight}
        initialNumToRender={6}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current.scrollToOffset({ offset: index * averageItemLength })
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <SearchPlaceholder
            search={legSearch}
            emptyState={emptyState}
            onClearFilters={() => setFilters({})}
          />
        }
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
      />
      {rulesOffer && <FareRulesSheet offer={rulesOffer} onClose={() => setRulesOffer(null)} />}
    </>
  );
}

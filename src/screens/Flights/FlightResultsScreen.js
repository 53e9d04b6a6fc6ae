import { useMemo, useState } from 'react';

import { useOffers } from '../../api/search';
import CustomerViewButton from '../../components/CustomerViewButton';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import useOfferSelection from '../../hooks/useOfferSelection';
import { joinParts } from '../../utils/text';
import { createFlightProposal } from '../Proposals/proposals';
import ProposalSheet from '../Proposals/ProposalSheet';
import { setLegDate } from './criteria';
import {
  CABIN_LABELS,
  formatSearchDates,
  formatSearchRoute,
  formatTravellerCounts,
} from './labels';
import { groupIntoItems, isPaired } from './results/combinations';
import DateStrip from './results/DateStrip';
import FlightList from './results/FlightList';
import LegTabs from './results/LegTabs';
import TripTotalBar from './results/TripTotalBar';
import useTripSelection from './results/useTripSelection';

const MAX_TITLE_LENGTH = 26;

/** The route, by its airport codes where the header would cut the destination's name off. */
function formatTitle(criteria) {
  const route = formatSearchRoute(criteria);
  return route.length > MAX_TITLE_LENGTH ? formatSearchRoute(criteria, code => code) : route;
}

function getLowestPaise(offers) {
  const prices = offers.filter(offer => !isPaired(offer)).map(offer => offer.sellPaise);
  return prices.length > 0 ? prices.reduce((lowest, price) => Math.min(lowest, price)) : undefined;
}

function NoFlights({ criteria, trip, navigation }) {
  if (trip.isBlockedByPrevious) {
    return (
      <EmptyState
        icon="airplane-clock"
        title="Nothing goes with your earlier flight"
        message="Choose an earlier flight or another fare, or move this flight to a later day."
        action={{
          title: 'Change earlier flight',
          onPress: () => trip.setLegIndex(trip.legIndex - 1),
        }}
      />
    );
  }
  const showAllFareTypes = () => navigation.setParams({ criteria: { ...criteria, fareTypes: [] } });

  return (
    <EmptyState
      icon="airplane-off"
      title="No flights on this day"
      message="Try a nearby day above, another cabin or a nearby airport."
      action={
        criteria.fareTypes.length > 0
          ? { title: 'Show all fare types', onPress: showAllFareTypes }
          : { title: 'Change search', onPress: navigation.goBack }
      }
    />
  );
}

function Results({ criteria, navigation }) {
  const { legs } = criteria;
  const { selectFor, selectOffers } = useOfferSelection();
  const search = useOffers('flight', criteria, selectFor);
  const trip = useTripSelection(legs, search);
  const [proposal, setProposal] = useState(null);
  const hasSteps = trip.selection.length > 1;
  const lowestPaise = useMemo(() => getLowestPaise(trip.eligibleOffers), [trip.eligibleOffers]);

  const continueWith = offers =>
    selectOffers({ product: 'flight', criteria, items: groupIntoItems(offers), offers });

  function changeDate(date) {
    navigation.setParams({
      criteria: { ...criteria, legs: setLegDate(legs, trip.legIndex, date) },
    });
  }

  return (
    <Screen
      title={formatTitle(criteria)}
      subtitle={joinParts(
        formatSearchDates(criteria),
        formatTravellerCounts(criteria),
        CABIN_LABELS[criteria.cabinClass],
      )}
      actions={<CustomerViewButton />}
      isScrollable={false}
      headerContent={
        <>
          {hasSteps && (
            <LegTabs
              legs={legs}
              selection={trip.selection}
              legIndex={trip.legIndex}
              onSelect={trip.setLegIndex}
            />
          )}
          <DateStrip
            criteria={criteria}
            legIndex={trip.legIndex}
            currentPaise={lowestPaise}
            hasNearbyFares={!selectFor}
            onSelect={changeDate}
          />
        </>
      }
      footer={
        trip.selection.some(Boolean) && (
          <TripTotalBar
            legs={legs}
            trip={trip}
            markupRule={search.markupRule}
            onContinue={continueWith}
          />
        )
      }
    >
      <FlightList
        search={search}
        trip={trip}
        emptyState={<NoFlights criteria={criteria} trip={trip} navigation={navigation} />}
        onShare={!selectFor && (offers => setProposal(createFlightProposal(criteria, offers)))}
      />
      {proposal && <ProposalSheet proposal={proposal} onClose={() => setProposal(null)} />}
    </Screen>
  );
}

/** Params: `{criteria, selectFor?}`, where `criteria` has every field of FlightCriteria. */
export default function FlightResultsScreen({ navigation, route }) {
  const { criteria } = route.params;
  // Another date keeps the filters and the open leg. Another route starts afresh.
  const routeKey = criteria.legs.map(leg => leg.origin + leg.destination).join();
  return <Results key={routeKey} criteria={criteria} navigation={navigation} />;
}

import { useState } from 'react';

import { useOffers } from '../../api/search';
import CustomerViewButton from '../../components/CustomerViewButton';
import FactList from '../../components/FactList';
import OfferCard from '../../components/OfferCard';
import OfferList from '../../components/OfferList';
import Screen from '../../components/Screen';
import useOfferSelection from '../../hooks/useOfferSelection';
import { formatDateRange } from '../../utils/dates';
import { compareSellPrices } from '../../utils/offers';
import { formatCount, joinParts } from '../../utils/text';
import ComparisonSheet from './ComparisonSheet';
import { describePlan, getRegionLabel, listCoverFacts } from './facts';

/** Params: `{criteria, selectFor?}`. */
export default function InsuranceResultsScreen({ route }) {
  const { criteria } = route.params;
  const search = useOffers('insurance', criteria);
  const { selectOffers } = useOfferSelection();
  const [isComparing, setIsComparing] = useState(false);
  const offers = [...search.offers].sort(compareSellPrices);
  const partyText = formatCount(criteria.ages.length, 'traveller');

  const renderOffer = offer => (
    <OfferCard
      offer={offer}
      {...describePlan(offer.details)}
      onPress={() =>
        selectOffers({
          product: 'insurance',
          criteria,
          items: [{ offerIds: [offer.id] }],
          offers: [offer],
        })
      }
    >
      <FactList facts={listCoverFacts(offer.details)} />
    </OfferCard>
  );

  return (
    <Screen
      title={getRegionLabel(criteria.region)}
      subtitle={joinParts(formatDateRange(criteria.startDate, criteria.endDate), partyText)}
      actions={<CustomerViewButton />}
      isScrollable={false}
    >
      <OfferList
        search={search}
        offers={offers}
        renderOffer={renderOffer}
        summary={joinParts(formatCount(offers.length, 'plan'), `price for ${partyText}`)}
        action={{ title: 'Compare', onPress: () => setIsComparing(true) }}
        emptyState={{
          icon: 'shield-off-outline',
          title: 'No plans for this trip',
          message: 'Try a shorter trip or another region.',
        }}
      />
      {isComparing && <ComparisonSheet offers={offers} onClose={() => setIsComparing(false)} />}
    </Screen>
  );
}

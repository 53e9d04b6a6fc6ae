import { useState } from 'react';

import { useOffers } from '../../api/search';
import ActionBar from '../../components/ActionBar';
import CustomerViewButton from '../../components/CustomerViewButton';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SearchStatus, { SearchPlaceholder } from '../../components/SearchStatus';
import useOfferSelection from '../../hooks/useOfferSelection';
import { compareSellPrices } from '../../utils/offers';
import { joinParts } from '../../utils/text';
import HotelOverview from './HotelOverview';
import { describeCancellation } from '../../utils/cancellation';
import { formatNights, formatStay, MEAL_PLAN_LABELS } from './labels';
import { keepCheapestOffers } from './results';
import RoomCard from './RoomCard';

/** Rates with the same key are the same to a guest, so only the cheapest supplier's is shown. */
function getRateKey(offer) {
  return [offer.details.roomName, offer.details.mealPlan, describeCancellation(offer).color].join();
}

/** Params: `{criteria, selectFor?}`, where the destination is one hotel. */
export default function RoomSelectScreen({ navigation, route }) {
  const { criteria } = route.params;
  const { selectFor, selectOffers } = useOfferSelection();
  const search = useOffers('hotel', criteria, selectFor);
  const [selectedKey, setSelectedKey] = useState(null);

  const offers = keepCheapestOffers(search.offers, getRateKey).sort(compareSellPrices);
  const roomNames = [...new Set(offers.map(offer => offer.details.roomName))];
  const selectedOffer = offers.find(offer => getRateKey(offer) === selectedKey) ?? offers[0];

  const footer = selectedOffer && (
    <ActionBar
      title="Continue"
      totalPaise={selectedOffer.sellPaise}
      totalCaption={joinParts(
        selectedOffer.details.roomName,
        MEAL_PLAN_LABELS[selectedOffer.details.mealPlan],
      )}
      onPress={() =>
        selectOffers({
          product: 'hotel',
          criteria,
          items: [{ offerIds: [selectedOffer.id] }],
          offers: [selectedOffer],
        })
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon="bed-outline"
      title="No rooms on these dates"
      message="Try other dates or another hotel."
      action={{ title: 'Go back', onPress: navigation.goBack }}
    />
  );

  return (
    <Screen
      title="Choose a room"
      subtitle={formatStay(criteria)}
      actions={<CustomerViewButton />}
      footer={footer}
      onRefresh={search.refresh}
    >
      {selectedOffer && <HotelOverview hotel={selectedOffer.details.hotel} />}
      <SearchStatus
        search={search}
        summary={`Total for ${formatNights(criteria)}, taxes included`}
      />
      {roomNames.map(roomName => (
        <RoomCard
          key={roomName}
          offers={offers.filter(offer => offer.details.roomName === roomName)}
          selectedOffer={selectedOffer}
          onSelect={offer => setSelectedKey(getRateKey(offer))}
        />
      ))}
      {!selectedOffer && <SearchPlaceholder search={search} emptyState={emptyState} />}
    </Screen>
  );
}

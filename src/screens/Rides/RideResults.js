import { useOffers } from '../../api/search';
import CustomerViewButton from '../../components/CustomerViewButton';
import FactList from '../../components/FactList';
import OfferCard from '../../components/OfferCard';
import OfferList from '../../components/OfferList';
import Screen from '../../components/Screen';
import useOfferSelection from '../../hooks/useOfferSelection';
import { formatDate } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { getCity } from '../Flights/labels';
import { describeVehicle, listRateFacts } from './facts';

function RideResults({ product, criteria, title, emptyMessage }) {
  const { selectFor, selectOffers } = useOfferSelection();
  const search = useOffers(product, criteria, selectFor);

  const renderOffer = offer => (
    <OfferCard
      offer={offer}
      {...describeVehicle(offer.details.vehicle)}
      onPress={() =>
        selectOffers({ product, criteria, items: [{ offerIds: [offer.id] }], offers: [offer] })
      }
    >
      <FactList facts={listRateFacts(offer.details)} />
    </OfferCard>
  );

  return (
    <Screen
      title={title}
      subtitle={`${formatDate(criteria.date)}, ${criteria.time}`}
      actions={<CustomerViewButton />}
      isScrollable={false}
    >
      <OfferList
        search={search}
        renderOffer={renderOffer}
        summary={joinParts(
          formatCount(search.offers.length, 'vehicle'),
          'price for the whole vehicle',
        )}
        emptyState={{ icon: 'car-off', title: 'No vehicles for this trip', message: emptyMessage }}
      />
    </Screen>
  );
}

/** Params: `{criteria, selectFor?}`. */
export function CabResultsScreen({ route }) {
  const { criteria } = route.params;
  const { tripType, pickup, drop, hourCount } = criteria;
  const title =
    tripType === 'hourly'
      ? `${hourCount} hours in ${pickup.name}`
      : `${pickup.name} to ${drop.name}${tripType === 'return' ? ' and back' : ''}`;

  return (
    <RideResults
      product="cab"
      criteria={criteria}
      title={title}
      emptyMessage="The pickup may be too soon, or the trip too long by road."
    />
  );
}

/** Params: `{criteria, selectFor?}`. */
export function TransferResultsScreen({ route }) {
  const { criteria } = route.params;
  const names = [`${getCity(criteria.airportCode)} airport`, criteria.place.name];
  const title = (criteria.direction === 'from_airport' ? names : names.reverse()).join(' to ');

  return (
    <RideResults
      product="transfer"
      criteria={criteria}
      title={title}
      emptyMessage="Try a nearer airport, a later time or less luggage."
    />
  );
}

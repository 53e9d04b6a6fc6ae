import { useOffers } from '../../api/search';
import CustomerViewButton from '../../components/CustomerViewButton';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SearchStatus, { SearchPlaceholder } from '../../components/SearchStatus';
import Stepper from '../../components/Stepper';
import { getCountryName } from '../../utils/countries';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatTravellerCount, STEP_TITLES } from './labels';
import VisaTypeCard from './VisaTypeCard';

/** Params: `{criteria}`. A visa type has one offer per delivery speed. */
export default function VisaResultsScreen({ navigation, route }) {
  const { criteria } = route.params;
  const search = useOffers('visa', criteria);
  const visaTypeIds = [...new Set(search.offers.map(offer => offer.details.visaTypeId))];

  const emptyState = (
    <EmptyState
      icon="calendar-clock-outline"
      title="No visa can be ready in time"
      message="Processing takes longer than is left before this travel date."
      action={{ title: 'Change the date', onPress: () => navigation.popTo('VisaSearch') }}
    />
  );

  return (
    <Screen
      title={search.offers[0]?.details.countryName ?? getCountryName(criteria.country)}
      subtitle={joinParts(formatDate(criteria.travelDate), formatTravellerCount(criteria))}
      actions={<CustomerViewButton />}
      headerContent={<Stepper steps={STEP_TITLES} activeIndex={0} />}
      onRefresh={search.refresh}
    >
      <SearchStatus search={search} summary={`Total for ${formatTravellerCount(criteria)}`} />
      {visaTypeIds.map(visaTypeId => {
        const offers = search.offers.filter(offer => offer.details.visaTypeId === visaTypeId);
        const items = offers.map(offer => ({ offerIds: [offer.id] }));
        return (
          <VisaTypeCard
            key={visaTypeId}
            offers={offers}
            onPress={() => navigation.navigate('VisaApplication', { criteria, items })}
          />
        );
      })}
      {visaTypeIds.length === 0 && <SearchPlaceholder search={search} emptyState={emptyState} />}
    </Screen>
  );
}

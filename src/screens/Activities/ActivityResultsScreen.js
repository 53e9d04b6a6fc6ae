import { useState } from 'react';

import { useOffers } from '../../api/search';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import CustomerViewButton from '../../components/CustomerViewButton';
import OfferCard from '../../components/OfferCard';
import OfferList from '../../components/OfferList';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { CATEGORIES, describeActivity } from './facts';

/** Params: `{criteria, selectFor?}`. */
export default function ActivityResultsScreen({ navigation, route }) {
  const { criteria, selectFor } = route.params;
  const search = useOffers('activity', criteria, selectFor);
  const [category, setCategory] = useState(null);
  const categories = [...new Set(search.offers.map(offer => offer.details.category))];
  const offers = search.offers.filter(offer => !category || offer.details.category === category);
  const partyText = formatCount(criteria.adultCount + criteria.childCount, 'guest');

  const controls = (
    <ChipRow>
      {[null, ...categories].map(value => (
        <Chip
          key={value}
          role="radio"
          title={CATEGORIES[value]?.label ?? 'All'}
          isSelected={value === category}
          onPress={() => setCategory(value)}
        />
      ))}
    </ChipRow>
  );
  const renderOffer = offer => (
    <OfferCard
      offer={offer}
      {...describeActivity(offer.details)}
      onPress={() =>
        navigation.navigate('ActivityOptions', {
          criteria,
          offer,
          markupRule: search.markupRule,
          selectFor,
        })
      }
    >
      <Text color="textMuted">{offer.details.description}</Text>
    </OfferCard>
  );

  return (
    <Screen
      title={`Things to do in ${criteria.city.name}`}
      subtitle={joinParts(formatDate(criteria.date), partyText)}
      actions={<CustomerViewButton />}
      isScrollable={false}
    >
      <OfferList
        search={search}
        offers={offers}
        controls={controls}
        renderOffer={renderOffer}
        summary={joinParts(
          formatCount(offers.length, 'activity', 'activities'),
          `lowest price for ${partyText}`,
        )}
        emptyState={{
          icon: 'hiking',
          title: 'Nothing on this day',
          message: 'Try another date or a nearby city.',
        }}
        onClearFilters={() => setCategory(null)}
      />
    </Screen>
  );
}

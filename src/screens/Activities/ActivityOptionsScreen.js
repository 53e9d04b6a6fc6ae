import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import ChoiceRow from '../../components/ChoiceRow';
import Counter from '../../components/Counter';
import DetailRow from '../../components/DetailRow';
import ListCard from '../../components/ListCard';
import OfferHeading from '../../components/OfferHeading';
import Price from '../../components/Price';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import useOfferSelection from '../../hooks/useOfferSelection';
import { formatDate, formatLocalTime } from '../../utils/dates';
import { calculateMarkupPaise } from '../../utils/markup';
import { formatPaise } from '../../utils/money';
import { calculateMarkupSharePaise } from '../../utils/offers';
import sumField from '../../utils/sumField';
import { joinParts } from '../../utils/text';
import { describeActivity, formatTickets, MAX_TICKET_COUNT } from './facts';

/** Params: `{criteria, offer, markupRule, selectFor?}`. */
export default function ActivityOptionsScreen({ route }) {
  const { criteria, offer, markupRule } = route.params;
  const { details } = offer;
  const { selectFor, selectOffers } = useOfferSelection();
  const [option, setOption] = useState(details.options[0]);
  const [chosenStartTime, setChosenStartTime] = useState(null);
  const [counts, setCounts] = useState({ adult: criteria.adultCount, child: criteria.childCount });

  const startsAt = option.startTimes.includes(chosenStartTime)
    ? chosenStartTime
    : option.startTimes[0];
  const listTickets = ({ ticketTypes }) =>
    ticketTypes
      .map(type => ({ ...type, count: counts[type.id] ?? 0 }))
      .filter(ticket => ticket.count > 0);
  const tickets = listTickets(option);
  const addMarkup = (paise, count) =>
    paise +
    (selectFor?.packagePricing
      ? calculateMarkupSharePaise(selectFor.packagePricing, paise)
      : calculateMarkupPaise(markupRule, paise, count));

  /** The price of the chosen tickets under `pricedOption`, or undefined if there are none. */
  function getTotalPaise(pricedOption) {
    const pricedTickets = listTickets(pricedOption);
    const netPaise = pricedTickets.reduce((sum, ticket) => sum + ticket.netPaise * ticket.count, 0);
    return pricedTickets.length > 0
      ? addMarkup(netPaise, sumField(pricedTickets, 'count'))
      : undefined;
  }

  function selectTickets() {
    const ticketCounts = Object.fromEntries(tickets.map(({ id, count }) => [id, count]));
    const item = { offerIds: [offer.id], options: { optionId: option.id, startsAt, ticketCounts } };

    selectOffers({ product: 'activity', criteria, items: [item], offers: [offer] });
  }

  const footer = (
    <ActionBar
      title="Continue"
      totalPaise={getTotalPaise(option)}
      totalCaption={joinParts(formatLocalTime(startsAt), formatTickets(tickets))}
      disabledReason={tickets.length === 0 && 'Add at least one ticket.'}
      onPress={selectTickets}
    />
  );

  return (
    <Screen
      title="Choose tickets"
      subtitle={joinParts(details.cityName, formatDate(criteria.date))}
      footer={footer}
    >
      <Card>
        <OfferHeading {...describeActivity(details)} />
        <Text color="textMuted">{details.description}</Text>
        <DetailRow label="Meet at" value={details.meetingPoint} />
      </Card>
      <ListCard role="radiogroup" aria-label="Option">
        {details.options.map(other => (
          <ChoiceRow
            key={other.id}
            title={other.name}
            subtitle={other.description}
            trailing={listTickets(other).length > 0 && <Price paise={getTotalPaise(other)} />}
            isSelected={other.id === option.id}
            onPress={() => setOption(other)}
          />
        ))}
      </ListCard>
      <SectionHeader title="Start time" />
      <ChipGroup
        label="Start time"
        options={option.startTimes.map(value => ({ value, label: formatLocalTime(value) }))}
        value={startsAt}
        onChange={setChosenStartTime}
      />
      <SectionHeader title="Tickets" />
      <ListCard>
        {option.ticketTypes.map(type => (
          <Counter
            key={type.id}
            title={type.name}
            subtitle={joinParts(type.description, formatPaise(addMarkup(type.netPaise, 1)))}
            value={counts[type.id] ?? 0}
            max={MAX_TICKET_COUNT}
            onChange={count => setCounts({ ...counts, [type.id]: count })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import ChoiceRow from '../../components/ChoiceRow';
import Column from '../../components/Column';
import ListCard from '../../components/ListCard';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import useOfferSelection from '../../hooks/useOfferSelection';
import { formatDate, formatLocalTime, getLocalDate } from '../../utils/dates';

function StopList({ title, stops, searchDate, selectedId, onSelect }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard role="radiogroup" aria-label={title}>
        {stops.map(stop => (
          <ChoiceRow
            key={stop.id}
            leading={
              <Column>
                <Text variant="heading">{formatLocalTime(stop.time)}</Text>
                <Text
                  variant="captionStrong"
                  color={getLocalDate(stop.time) === searchDate ? 'textMuted' : 'error'}
                >
                  {formatDate(stop.time, 'D MMM')}
                </Text>
              </Column>
            }
            title={stop.name}
            subtitle={stop.landmark}
            isSelected={stop.id === selectedId}
            onPress={() => onSelect(stop.id)}
          />
        ))}
      </ListCard>
    </>
  );
}

const getOnlyStopId = stops => (stops.length === 1 ? stops[0].id : null);

/** Params: those of BusSeats, with its chosen `seats` and the quote's stops. */
export default function BusStopsScreen({ route }) {
  const { criteria, offer, seats, totalPaise, seatsText, boardingPoints, dropPoints } =
    route.params;
  const { selectOffers } = useOfferSelection();
  const [boardingPointId, setBoardingPointId] = useState(getOnlyStopId(boardingPoints));
  const [dropPointId, setDropPointId] = useState(getOnlyStopId(dropPoints));
  const item = { offerIds: [offer.id], options: { seats, boardingPointId, dropPointId } };

  const footer = (
    <ActionBar
      title="Continue"
      totalPaise={totalPaise}
      totalCaption={seatsText}
      disabledReason={
        (!boardingPointId && 'Choose a boarding point.') || (!dropPointId && 'Choose a drop point.')
      }
      onPress={() => selectOffers({ product: 'bus', criteria, items: [item], offers: [offer] })}
    />
  );

  return (
    <Screen title="Boarding and drop" subtitle={offer.details.operatorName} footer={footer}>
      <StopList
        title="Boarding point"
        stops={boardingPoints}
        searchDate={criteria.date}
        selectedId={boardingPointId}
        onSelect={setBoardingPointId}
      />
      <StopList
        title="Drop point"
        stops={dropPoints}
        searchDate={criteria.date}
        selectedId={dropPointId}
        onSelect={setDropPointId}
      />
    </Screen>
  );
}

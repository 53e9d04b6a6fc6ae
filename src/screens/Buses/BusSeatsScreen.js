import { useEffect, useState } from 'react';

import { useQuotes } from '../../api/quotes';
import ActionBar from '../../components/ActionBar';
import CustomerViewButton from '../../components/CustomerViewButton';
import Notice from '../../components/Notice';
import QuotePlaceholder from '../../components/QuotePlaceholder';
import Screen from '../../components/Screen';
import useSearchAgain from '../../hooks/useSearchAgain';
import { useIsTradePriceHidden } from '../../store/preferences';
import { formatLocalTime } from '../../utils/dates';
import { calculateMarkupPaise } from '../../utils/markup';
import { formatPaise } from '../../utils/money';
import sumField from '../../utils/sumField';
import { joinParts } from '../../utils/text';
import CoachLayout from './CoachLayout';

function SeatSelection({ quote, screenProps, onContinue }) {
  const isTradePriceHidden = useIsTradePriceHidden();
  const [chosenNumbers, setChosenNumbers] = useState([]);
  const { layout, maxSeatCount, hasTracking } = quote.details;

  // A refreshed layout may show a chosen seat as sold.
  const seats = chosenNumbers.flatMap(number =>
    layout.filter(seat => seat.number === number && seat.isAvailable),
  );
  const numbers = seats.map(seat => seat.number);
  const unavailableNumbers = chosenNumbers.filter(number => !numbers.includes(number));
  const netPaise = sumField(seats, 'netPaise');
  const addMarkup = (paise, seatCount) =>
    paise + calculateMarkupPaise(quote.markupRule, paise, seatCount);
  const totalPaise = seats.length > 0 ? addMarkup(netPaise, seats.length) : undefined;
  const seatsText = `${seats.length > 1 ? 'Seats' : 'Seat'} ${numbers.join(', ')}`;

  function toggleSeat({ number }) {
    setChosenNumbers(
      numbers.includes(number)
        ? numbers.filter(other => other !== number)
        : [...numbers, number].slice(0, maxSeatCount),
    );
  }

  const footer = (
    <ActionBar
      title="Boarding point"
      totalPaise={totalPaise}
      totalCaption={joinParts(seatsText, !isTradePriceHidden && `net ${formatPaise(netPaise)}`)}
      note={
        seats.length === maxSeatCount &&
        `This operator sells at most ${maxSeatCount} seats on one ticket.`
      }
      disabledReason={seats.length === 0 && 'Choose a seat to continue.'}
      onPress={() => onContinue({ seats: numbers, totalPaise, seatsText })}
    />
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {unavailableNumbers.length > 0 && (
        <Notice tone="error">
          No longer free: {unavailableNumbers.join(', ')}. Choose another seat. Your travellers are
          kept.
        </Notice>
      )}
      <CoachLayout
        layout={layout}
        selectedNumbers={numbers}
        getSellPaise={seat => addMarkup(seat.netPaise, 1)}
        onToggle={toggleSeat}
      />
      {hasTracking && (
        <Notice tone="accent" icon="map-marker-radius-outline">
          This operator shares live tracking
        </Notice>
      )}
    </Screen>
  );
}

/** Params: `{criteria, offer, selectFor?}`. */
export default function BusSeatsScreen({ navigation, route }) {
  const { criteria, offer, selectFor } = route.params;
  const searchAgain = useSearchAgain();
  const { query } = useQuotes([{ offerIds: [offer.id] }]);
  const { refetch } = query;

  // Seats sell while the agent is on a later screen.
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );

  const { originName, destinationName, departsAt } = offer.details;
  const quote = query.data?.[0];
  const screenProps = {
    title: 'Choose seats',
    subtitle: joinParts(`${originName} to ${destinationName}`, formatLocalTime(departsAt)),
    actions: <CustomerViewButton />,
    onRefresh: query.refetch,
  };

  if (!quote) {
    return (
      <Screen {...screenProps}>
        <QuotePlaceholder
          query={query}
          onSearchAgain={() => searchAgain({ product: 'bus', criteria })}
        />
      </Screen>
    );
  }
  const { boardingPoints, dropPoints } = quote.details;
  const openStops = choice =>
    navigation.navigate('BusStops', {
      criteria,
      offer,
      selectFor,
      boardingPoints,
      dropPoints,
      ...choice,
    });

  return <SeatSelection quote={quote} screenProps={screenProps} onContinue={openStops} />;
}

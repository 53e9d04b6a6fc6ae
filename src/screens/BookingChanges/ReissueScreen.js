import { useState } from 'react';

import { useBooking } from '../../api/bookings';
import ActionBar from '../../components/ActionBar';
import Card from '../../components/Card';
import ChoiceRow from '../../components/ChoiceRow';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import MonthGrid, { getMonthStart } from '../../components/MonthGrid';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import PRODUCTS from '../../constants/products';
import { getProduct } from '../../products';
import { listPartIndexes } from '../../utils/bookings';
import { addToDate, formatDate, getToday } from '../../utils/dates';
import ChangeQuoteSheet from './ChangeQuoteSheet';

/** Params: `{bookingId}` of a loaded booking. The product's results screen adds `selection`. */
export default function ReissueScreen({ navigation, route }) {
  const { bookingId, selection } = route.params;
  const booking = useBooking(bookingId).data;
  const { Itinerary, getPartLabel, reissue, resultsRoute } = getProduct(booking.product);
  const partIndexes = listPartIndexes(booking);
  const getInitialDate = index => [reissue.getPartDate(booking, index), getToday()].sort().at(-1);

  const [partIndex, setPartIndex] = useState(partIndexes[0]);
  const [date, setDate] = useState(getInitialDate(partIndex));
  const [monthStart, setMonthStart] = useState(getMonthStart(date));
  const hasSeat = booking.addOns.some(
    addOn => addOn.kind === 'seat' && addOn.partIndex === partIndex,
  );

  function selectPart(index) {
    setPartIndex(index);
    setDate(getInitialDate(index));
    setMonthStart(getMonthStart(getInitialDate(index)));
  }

  function openResults() {
    navigation.navigate(resultsRoute, {
      criteria: reissue.buildCriteria(booking, partIndex, date),
      selectFor: { routeName: route.name, key: partIndex, bookingId },
    });
  }

  return (
    <Screen
      title="Reissue"
      subtitle={booking.title}
      footer={
        <ActionBar
          title={`Show ${PRODUCTS[booking.product].label.toLowerCase()} on ${formatDate(date)}`}
          note="You see the fare difference and penalty before anything changes."
          onPress={openResults}
        />
      }
    >
      <ListCard role="radiogroup" aria-label="What to change">
        {partIndexes.map(index => (
          <ChoiceRow
            key={index}
            icon={PRODUCTS[booking.product].icon}
            title={getPartLabel(booking.details, index)}
            subtitle={`Booked for ${formatDate(reissue.getPartDate(booking, index))}`}
            isSelected={index === partIndex}
            onPress={() => selectPart(index)}
          />
        ))}
      </ListCard>
      <FormCard title="New date" icon="calendar-sync-outline">
        <MonthGrid
          monthStart={monthStart}
          onChangeMonth={setMonthStart}
          selectedDates={[date]}
          minDate={getToday()}
          maxDate={addToDate(getToday(), 1, 'years')}
          onSelect={setDate}
        />
      </FormCard>
      {selection && (
        <ChangeQuoteSheet
          booking={booking}
          request={{
            kind: 'reissue',
            partIndexes: [selection.key],
            offerId: selection.offers[0].id,
          }}
          title="Reissue this booking?"
          subtitle="The current ticket stands until the new one is issued."
          confirmTitle="Reissue"
          onSubmitted={() => navigation.goBack()}
          onClose={() => navigation.setParams({ selection: undefined })}
        >
          <Card>
            <Itinerary details={selection.offers[0].details} />
          </Card>
          {hasSeat && (
            <Notice>Chosen seats do not move to the new departure, and are not refunded.</Notice>
          )}
        </ChangeQuoteSheet>
      )}
    </Screen>
  );
}

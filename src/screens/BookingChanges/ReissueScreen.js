import { useState } from 'react';

import { useBooking } from '../../api/bookings';
import ActionBar from '../../components/ActionBar';
import ChoiceRow from '../../components/ChoiceRow';
import FormCard from '../../components/FormCard';
import ListCard from '../../components/ListCard';
import MonthGrid, { getMonthStart } from '../../components/MonthGrid';
import Screen from '../../components/Screen';
import PRODUCTS from '../../constants/products';
import { getProduct } from '../../products';
import { listPartIndexes } from '../../utils/bookings';
import { addToDate, formatDate, getToday } from '../../utils/dates';
import ReissueReview from './ReissueReview';

/** Params: `{bookingId}` of a loaded booking. The product's results screen adds `selection`. */
export default function ReissueScreen({ navigation, route }) {
  const { bookingId, selection } = route.params;
  const booking = useBooking(bookingId).data;
  const { getPartLabel, reissue, resultsRoute } = getProduct(booking.product);
  const partIndexes = listPartIndexes(booking);
  const getInitialDate = index => [reissue.getPartDate(booking, index), getToday()].sort().at(-1);

  const [partIndex, setPartIndex] = useState(partIndexes[0]);
  const [date, setDate] = useState(getInitialDate(partIndex));
  const [monthStart, setMonthStart] = useState(getMonthStart(date));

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

  if (selection) {
    return (
      <ReissueReview
        booking={booking}
        partIndex={selection.key}
        offer={selection.offers[0]}
        onChangeOffer={() => navigation.setParams({ selection: undefined })}
      />
    );
  }
  return (
    <Screen
      title="Reissue"
      subtitle={booking.title}
      footer={
        <ActionBar
          title={`Show ${PRODUCTS[booking.product].label.toLowerCase()} on ${formatDate(date)}`}
          note="You see the cost before anything changes."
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
    </Screen>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import BookingRow from '../../components/BookingRow';
import Card from '../../components/Card';
import MonthGrid, { getMonthStart } from '../../components/MonthGrid';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import SectionHeader from '../../components/SectionHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import spacing from '../../constants/spacing';
import { formatDate, getToday } from '../../utils/dates';
import { formatCount, formatParty, joinParts } from '../../utils/text';
import useBookingList, { useMarkedDates } from './useBookingList';

function formatBookingCount({ data, hasNextPage }) {
  const count = data?.pages.flatMap(page => page.items).length;
  return count > 0 && (hasNextPage ? `${count}+ bookings` : formatCount(count, 'booking'));
}

/** A month with a dot on each travel date, above the bookings of the selected day. */
export default function BookingCalendar({ filters, header }) {
  const [travelDate, setTravelDate] = useState(getToday);
  const [monthStart, setMonthStart] = useState(getMonthStart(travelDate));
  const month = useMarkedDates(monthStart, filters);
  const dayQuery = useBookingList({ ...filters, travelDate });
  const hasRetryBanner = dayQuery.isError && dayQuery.data !== undefined;
  const refresh = () => Promise.all([month.query.refetch(), dayQuery.refetch()]);

  function renderRow(booking) {
    // The caption has the time of the first travel date only.
    const caption =
      booking.travelDate === travelDate
        ? booking.caption
        : `Since ${formatDate(booking.travelDate, 'D MMM')}`;
    return (
      <BookingRow
        booking={booking}
        subtitle={joinParts(caption, formatParty(booking.travellers), booking.pnr)}
        hasPrice
      />
    );
  }

  return (
    <PagedList
      query={dayQuery}
      renderRow={renderRow}
      onRefresh={refresh}
      skeleton={<RowsSkeleton rowCount={2} />}
      header={
        <>
          {header}
          {month.query.isError && !hasRetryBanner && (
            <Notice icon="cloud-alert-outline" action={{ title: 'Retry', onPress: refresh }}>
              This month didn’t load, so some dots may be missing.
            </Notice>
          )}
          <Card style={styles.month}>
            <MonthGrid
              monthStart={monthStart}
              onChangeMonth={setMonthStart}
              selectedDates={[travelDate]}
              marks={Object.fromEntries(month.dates.map(date => [date, 'has bookings']))}
              onSelect={setTravelDate}
            />
          </Card>
          <SectionHeader title={joinParts(formatDate(travelDate), formatBookingCount(dayQuery))} />
        </>
      }
      emptyState={
        <Card>
          <Text color="textMuted" align="center">
            Nobody travels on this day. Days with a dot have bookings.
          </Text>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { padding: spacing.sm },
});

import { useState } from 'react';

import { useBookingPages } from '../../api/bookings';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import useIsOnline from '../../hooks/useIsOnline';
import { ENTRY_ROUTES } from '../../products';
import BookingCalendar from './BookingCalendar';
import BookingFilters from './BookingFilters';
import BookingList from './BookingList';
import SearchBookingsButton from './SearchBookingsButton';

export default function BookingsScreen({ navigation }) {
  const isOnline = useIsOnline();
  const [isCalendar, setIsCalendar] = useState(true);
  const [filters, setFilters] = useState({});
  const anyBookingQuery = useBookingPages({ limit: 1 });
  const hasNoBookings = anyBookingQuery.data?.pages[0].items.length === 0;

  if (hasNoBookings) {
    return (
      <Screen title="Bookings" isTab onRefresh={anyBookingQuery.refetch}>
        <EmptyState
          title="No bookings yet — search a flight"
          message="Each trip shows here on its travel date."
          action={{
            title: 'Search flights',
            isDisabled: !isOnline,
            onPress: () => navigation.navigate(ENTRY_ROUTES.flight),
          }}
        />
      </Screen>
    );
  }

  const actions = (
    <>
      <SearchBookingsButton />
      <IconButton
        icon={isCalendar ? 'format-list-bulleted' : 'calendar-month-outline'}
        label={isCalendar ? 'Show list' : 'Show calendar'}
        variant="onPrimary"
        onPress={() => setIsCalendar(!isCalendar)}
      />
    </>
  );
  const header = <BookingFilters filters={filters} onChange={setFilters} />;
  return (
    <Screen title="Bookings" isTab actions={actions} isScrollable={false}>
      {isCalendar ? (
        <BookingCalendar filters={filters} header={header} />
      ) : (
        <BookingList
          filters={filters}
          header={header}
          emptyState={
            <EmptyState
              icon="filter-remove-outline"
              title="No bookings match"
              action={{
                title: 'Clear filters',
                variant: 'secondary',
                onPress: () => setFilters({}),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}

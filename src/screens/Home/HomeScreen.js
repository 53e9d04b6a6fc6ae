import { useQueryClient } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';

import { useBookingAlerts } from '../../api/bookings';
import { useHome } from '../../api/home';
import ActionGrid from '../../components/ActionGrid';
import BookingRow from '../../components/BookingRow';
import KycNotice from '../../components/KycNotice';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import PRODUCTS from '../../constants/products';
import { ENTRY_ROUTES } from '../../products';
import HoldNotice from './HoldNotice';
import HomeHeader from './HomeHeader';

const TILES = { ...PRODUCTS, forexSim: { label: 'Forex/SIM', icon: 'cash-multiple' } };
const MAX_FIVE_COLUMN_FONT_SCALE = 1.1;

/** The kinds of booking alert that replace a trip's status. */
const ALERT_STATUSES = {
  schedule_changed: { title: 'New timings', tone: 'warning' },
  check_in_open: { title: 'Check-in open', tone: 'info' },
};

function getAlertStatus(alerts, booking) {
  const alert = alerts.find(
    ({ bookingId, kind }) => bookingId === booking.id && kind in ALERT_STATUSES,
  );
  return ALERT_STATUSES[alert?.kind];
}

export default function HomeScreen({ navigation }) {
  const queryClient = useQueryClient();
  const { fontScale } = useWindowDimensions();
  const alerts = useBookingAlerts().data?.items ?? [];
  const homeQuery = useHome();
  const refreshQueries = () =>
    Promise.all(
      [['account'], ['wallet', 'balance'], ['bookings']].map(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );

  const tiles = Object.entries(TILES).map(([key, { label, icon }]) => ({
    title: label,
    icon,
    onPress: () => navigation.navigate(ENTRY_ROUTES[key]),
  }));

  return (
    <Screen isTab header={<HomeHeader />} onRefresh={refreshQueries}>
      <KycNotice />
      <ActionGrid
        actions={tiles}
        columnCount={fontScale > MAX_FIVE_COLUMN_FONT_SCALE ? 4 : 5}
        tileSize={48}
      />
      {homeQuery.data?.heldBookings.map(booking => (
        <HoldNotice key={booking.id} booking={booking} />
      ))}
      <SectionHeader
        title="Upcoming trips"
        action={{ title: 'See all', onPress: () => navigation.navigate('Bookings') }}
      />
      <QueryContent query={homeQuery} skeleton={<RowsSkeleton rowCount={3} />}>
        {({ upcomingBookings }) => (
          <ListCard>
            {upcomingBookings.map(booking => (
              <BookingRow
                key={booking.id}
                booking={booking}
                status={getAlertStatus(alerts, booking)}
              />
            ))}
            {upcomingBookings.length === 0 && (
              <ListRow
                icon="airplane-search"
                title="No upcoming trips"
                subtitle="Search a flight to book your next one"
                onPress={() => navigation.navigate(ENTRY_ROUTES.flight)}
              />
            )}
          </ListCard>
        )}
      </QueryContent>
    </Screen>
  );
}

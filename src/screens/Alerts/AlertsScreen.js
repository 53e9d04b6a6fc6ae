import { useBookingAlerts } from '../../api/bookings';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { formatIndiaTime } from '../../utils/dates';

const KINDS = {
  hold_expiring: { heading: 'Unpaid holds', icon: 'timer-sand', tone: 'warning', lead: 'Pay by' },
  schedule_changed: {
    heading: 'Schedule changes',
    icon: 'clock-alert-outline',
    tone: 'warning',
    lead: 'Changed',
  },
  free_cancellation_ending: {
    heading: 'Free cancellation ending',
    icon: 'calendar-clock-outline',
    tone: 'accent',
    lead: 'Free until',
  },
  check_in_open: {
    heading: 'Web check-in open',
    icon: 'airplane-check',
    tone: 'info',
    lead: 'Closes',
  },
  refund_pending: {
    heading: 'Refunds on their way',
    icon: 'cash-refund',
    tone: 'success',
    lead: 'Cancelled',
  },
};

const getAlertId = ({ kind, bookingId, instant }) => [kind, bookingId, instant].join();

export default function AlertsScreen({ navigation }) {
  const alertsQuery = useBookingAlerts();
  const items = alertsQuery.data?.items.map(alert => ({ ...alert, id: getAlertId(alert) }));

  function openAlert({ kind, bookingId, groupId }) {
    if (kind === 'hold_expiring') {
      navigation.navigate('Payment', { groupId });
    } else {
      navigation.navigate('BookingDetail', { bookingId });
    }
  }

  function renderRow(alert) {
    const { icon, tone, lead } = KINDS[alert.kind];
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={alert.title}
        subtitle={`${lead} ${formatIndiaTime(alert.instant)} IST\n${alert.reference}`}
        onPress={() => openAlert(alert)}
      />
    );
  }

  return (
    <Screen title="Needs attention" isScrollable={false}>
      <PagedList
        query={{ ...alertsQuery, data: items && { pages: [{ items }] } }}
        renderRow={renderRow}
        getSectionTitle={alert => KINDS[alert.kind].heading}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            title="Nothing needs attention"
            message="Unpaid holds, deadlines, check-ins, schedule changes and pending refunds show here."
          />
        }
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';

import { useBookingAlerts } from '../../api/bookings';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import SearchBookingsButton from '../Bookings/SearchBookingsButton';

export default function HeaderActions() {
  const navigation = useNavigation();
  const alertCount = useBookingAlerts().data?.items.length ?? 0;

  return (
    <Row>
      <SearchBookingsButton />
      <IconButton
        icon="bell-outline"
        label={alertCount > 0 ? `Needs attention, ${alertCount}` : 'Needs attention'}
        variant="onPrimary"
        hasBadge={alertCount > 0}
        onPress={() => navigation.navigate('Alerts')}
      />
    </Row>
  );
}

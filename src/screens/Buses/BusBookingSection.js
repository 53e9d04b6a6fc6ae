import { useNavigation } from '@react-navigation/native';

import { useBusOperator } from '../../api/buses';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import useCallPhone from '../../hooks/useCallPhone';

export default function BusBookingSection({ booking }) {
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const { operatorId, operatorName, vehicleNo } = booking.details;
  const phone = useBusOperator(operatorId).data?.phone;

  return (
    booking.status === 'confirmed' && (
      <ListCard>
        <ListRow
          icon="map-marker-radius-outline"
          title="Track the bus"
          subtitle={vehicleNo ? `Vehicle ${vehicleNo}` : 'The vehicle is not assigned yet'}
          onPress={() => navigation.navigate('BusTracking', { bookingId: booking.id })}
        />
        {phone && (
          <ListRow
            icon="phone-outline"
            title={`Call ${operatorName}`}
            subtitle={phone}
            onPress={() => callPhone(phone)}
          />
        )}
      </ListCard>
    )
  );
}

import { useNavigation } from '@react-navigation/native';

import IconButton from '../../components/IconButton';

export default function SearchBookingsButton() {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="magnify"
      label="Search bookings"
      variant="onPrimary"
      onPress={() => navigation.navigate('BookingSearch')}
    />
  );
}

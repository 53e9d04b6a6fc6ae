import { Alert, Linking } from 'react-native';

import { useDevice } from '../device/DeviceContext';

/** Returns a function that opens the dialler on a phone number. */
export default function useCallPhone() {
  const { clipboard } = useDevice();

  return async phone => {
    try {
      await Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`);
    } catch {
      clipboard.setText(phone);
      // A toast would be hidden under the sheet that lists the number.
      Alert.alert('Number copied', 'This device can’t make calls.');
    }
  };
}

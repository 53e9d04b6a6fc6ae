import { Linking } from 'react-native';

import { useDevice } from '../device/DeviceContext';
import { showToast } from '../utils/toast';

/** Returns a function that opens the dialler on a phone number. */
export default function useCallPhone() {
  const { clipboard } = useDevice();

  return async phone => {
    try {
      await Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`);
    } catch {
      clipboard.setText(phone);
      showToast('This device can’t make calls, so the number was copied.');
    }
  };
}

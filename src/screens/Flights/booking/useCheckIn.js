import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { requestCheckIn } from '../../../api/flights';
import { useDevice } from '../../../device/DeviceContext';
import { showToast } from '../../../utils/toast';

export const CHECK_IN_MESSAGES = {
  check_in_not_open: 'Web check-in opens 48 hours before departure.',
  check_in_closed: 'Web check-in has closed. Check in at the airport.',
  check_in_unavailable:
    'This airline has no web check-in. Call the airline, or check in at the airport.',
};

/** A mutation that takes a part index, copies its PNR and opens the airline's check-in page. */
export default function useCheckIn(bookingId) {
  const device = useDevice();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(partIndex) {
      const { url, pnr } = await requestCheckIn({ bookingId, partIndex });
      queryClient.invalidateQueries({ queryKey: ['bookings', 'alerts'] });
      if (pnr) {
        device.clipboard.setText(pnr);
        showToast(`PNR ${pnr} copied`);
      }
      await Linking.openURL(url);
    },
  });
}

import { renderHook } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';

import createMemoryDevice from '../../../dev/testing/createMemoryDevice';
import { DeviceContext } from '../../device/DeviceContext';
import useCallPhone from '../useCallPhone';

test('without a dialler, the number is copied and an alert says so', async () => {
  const device = createMemoryDevice();
  const showAlert = jest.spyOn(Alert, 'alert');
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  const { result } = renderHook(useCallPhone, {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });

  await result.current('0124 617 3838');

  expect(device.state.clipboardText).toBe('0124 617 3838');
  expect(showAlert).toHaveBeenCalledWith('Number copied', 'This device can’t make calls.');
});

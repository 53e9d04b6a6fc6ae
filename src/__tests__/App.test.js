import { render, screen } from '@testing-library/react-native';

import App from '../../App';
import createMemoryDevice from '../../dev/testing/createMemoryDevice';
import { pressButton } from '../../dev/testing/interactions';

test('a start that fails to read the storage can be repeated', async () => {
  const device = createMemoryDevice();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  render(<App device={device} apiUrl="https://api.example.com" />);

  await pressButton('Start again');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(logError).toHaveBeenCalledTimes(1);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply, NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import renderApp from '../../../../dev/testing/renderApp';

test('shows the balance', async () => {
  await renderApp({ replies: { 'GET /wallet': { balancePaise: 14_825_050, creditLimitPaise: 0 } } });

  expect(await screen.findByText('₹1,48,250.50')).toBeOnTheScreen();
});

test('customer view hides the balance', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on customer view' }));

  expect(screen.queryByText('₹10,000')).toBeNull();
});

test('a balance that failed to load offers a retry instead of an amount', async () => {
  await renderApp({ replies: { 'GET /wallet': NETWORK_FAILURE } });

  expect(await screen.findByRole('button', { name: 'Not loaded. Retry' })).toBeOnTheScreen();
});

test('a 401 erases the stored session and returns to Sign in', async () => {
  const { device } = await renderApp({ replies: { 'GET /me': createErrorReply(401, 'unauthorized') } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await device.storage.getAllKeys()).toEqual([]);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import renderApp from '../../../../dev/testing/renderApp';

test('shows the balance', async () => {
  await renderApp({
    replies: { 'GET /wallet': { balancePaise: 14_825_050, creditLimitPaise: 0 } },
  });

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

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import { createHeldGroup } from '../../../../dev/testing/quotes';
import renderApp from '../../../../dev/testing/renderApp';

const GROUP_ROUTE = 'GET /booking-groups/group-1';
const PAY_ROUTE = 'POST /booking-groups/group-1/pay';

function renderPayment(replies) {
  return renderApp({
    route: ['Payment', { groupId: 'group-1' }],
    replies: { [GROUP_ROUTE]: createHeldGroup(), [PAY_ROUTE]: NETWORK_FAILURE, ...replies },
  });
}

async function payByScreenReader() {
  fireEvent(
    await screen.findByRole('button', { name: 'Swipe to pay ₹4,000' }),
    'accessibilityAction',
  );
}

test('a screen reader pays the expected amount without swiping', async () => {
  const { api } = await renderPayment();

  await payByScreenReader();

  await waitFor(() =>
    expect(api.listRequests(PAY_ROUTE)[0].body).toEqual({ expectedPayablePaise: 400_000 }),
  );
});

test('a pay call with no answer is followed by a read, and is not repeated', async () => {
  const { api } = await renderPayment();

  await payByScreenReader();

  await screen.findByText(/never charged twice/);
  await waitFor(() => expect(api.listRequests(GROUP_ROUTE).length).toBeGreaterThan(1));
  expect(api.listRequests(PAY_ROUTE)).toHaveLength(1);
});

test('the shortfall is what the balance and credit limit do not cover', async () => {
  await renderPayment({ 'GET /wallet': { balancePaise: 50_000, creditLimitPaise: 35_000 } });

  expect(await screen.findByRole('button', { name: 'Top up ₹3,150 and book' })).toBeOnTheScreen();
});

test('does not say held where the supplier reserves nothing', async () => {
  await renderPayment({ [GROUP_ROUTE]: createHeldGroup({ holdType: 'none' }) });

  expect(await screen.findByText('Nothing is reserved until you pay.')).toBeOnTheScreen();
  expect(screen.queryByText(/held/)).toBeNull();
});

test('paying is disabled offline', async () => {
  const { device } = await renderPayment();
  await screen.findByRole('button', { name: 'Swipe to pay ₹4,000' });

  await act(async () => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Pay ₹4,000' })).toBeDisabled();
});

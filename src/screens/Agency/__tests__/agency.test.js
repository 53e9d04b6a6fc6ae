import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import renderApp, { ACCOUNT } from '../../../../dev/testing/renderApp';

const AGENCY_TAB = ['Tabs', { screen: 'Agency' }];
const STAFF_USER = { ...ACCOUNT.user, id: 'user-2', name: 'Ravi Nair', role: 'staff' };

test('staff see no owner settings', async () => {
  await renderApp({
    route: AGENCY_TAB,
    replies: { 'GET /me': { ...ACCOUNT, user: { ...ACCOUNT.user, role: 'staff' } } },
  });

  await screen.findByRole('button', { name: 'Change password' });
  expect(screen.queryByRole('button', { name: /Users|markups|Logo|Earnings/ })).toBeNull();
});

test('customer view hides earnings and markups', async () => {
  await renderApp({ route: AGENCY_TAB });
  await screen.findByRole('button', { name: 'Earnings' });

  await pressButton('Turn on customer view');

  expect(screen.queryByRole('button', { name: /markups|Earnings/ })).toBeNull();
});

test('signing out works while the server is unreachable', async () => {
  await renderApp({ route: AGENCY_TAB, replies: { 'POST /auth/sign-out': NETWORK_FAILURE } });

  await pressButton('Sign out');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  [{ type: 'percent', value: '5.00', appliesTo: 'per_booking' }, '₹4,200'],
  [{ type: 'fixed', value: '25000.00', appliesTo: 'per_pax' }, '₹4,500'],
])('the example of markup %j sells at %s', async (rule, expectedPrice) => {
  await renderApp({ route: ['Markup', { product: 'flight', rule }] });

  expect(await screen.findByText(expectedPrice)).toBeOnTheScreen();
});

test('a percent typed with its sign is saved', async () => {
  const { api } = await renderApp({
    route: ['Markup', { product: 'bus' }],
    replies: { 'PUT /markup-rules/bus': {} },
  });
  await typeText('Percent of net', '7.5%');

  await pressButton('Save markup');

  await waitFor(() => expect(api.listRequests('PUT /markup-rules/bus')[0].body.value).toBe('7.50'));
});

test.each([
  ['Markup', { product: 'bus' }, 'Percent of net'],
  ['ChangePassword', undefined, 'New password'],
  ['TeamUser', { user: STAFF_USER }, 'Name'],
])('leaving %s with typed text asks first', async (routeName, params, label) => {
  await renderApp({ route: [routeName, params] });
  await typeText(label, '12');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('removing an edited user closes the screen without a question', async () => {
  await renderApp({
    route: ['TeamUser', { user: STAFF_USER }],
    replies: { 'DELETE /agency/users/user-2': {} },
  });
  await typeText('Name', 'Ravi');
  await pressButton('Remove user');

  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
});

test('a percentage does not become an amount when the markup type changes', async () => {
  await renderApp({ route: ['Markup', { product: 'bus' }] });
  await typeText('Percent of net', '5');

  await pressButton('Fixed amount', 'radio');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('an agency that has earned nothing gets no empty chart', async () => {
  const months = [{ key: '2027-01', bookingCount: 0, markupPaise: 0, commissionPaise: 0 }];
  await renderApp({
    route: ['Earnings'],
    replies: { 'GET /earnings': { month: '2027-01', months } },
  });

  await screen.findByText('No earnings in this month');

  expect(screen.queryByLabelText('Month')).toBeNull();
});

test('the field that a change of markup type empties shows no error', async () => {
  await renderApp({ route: ['Markup', { product: 'bus' }] });
  await typeText('Percent of net', '5');
  await act(async () => fireEvent(screen.getByLabelText('Percent of net'), 'blur'));

  await pressButton('Fixed amount', 'radio');

  expect(screen.queryByText(/Enter an amount/)).toBeNull();
});

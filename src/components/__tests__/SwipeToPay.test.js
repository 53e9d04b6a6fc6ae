import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../dev/testing/createFakeApi';
import { createHeldGroup } from '../../../dev/testing/quotes';
import renderApp from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/RootNavigator';

const PAY_ROUTE = 'POST /booking-groups/group-1/pay';

/** Opens Payment with a slider whose thumb can travel 300 points. */
async function renderSlider() {
  const app = await renderApp({
    route: ['Payment', { groupId: 'group-1' }],
    replies: { 'GET /booking-groups/group-1': createHeldGroup(), [PAY_ROUTE]: NETWORK_FAILURE },
  });
  const slider = await screen.findByRole('button', { name: /^Swipe to pay/ });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 356 } } });
  return { ...app, slider };
}

function dragRight(slider, distance) {
  return act(async () => {
    fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 40 } });
    fireEvent(slider, 'responderRelease', { nativeEvent: { pageX: 40 + distance } });
  });
}

test('a drag to the end pays', async () => {
  const { api, slider } = await renderSlider();

  await dragRight(slider, 280);

  await waitFor(() => expect(api.listRequests(PAY_ROUTE)).toHaveLength(1));
});

test('a drag of half the track does not pay', async () => {
  const { api, slider } = await renderSlider();

  await dragRight(slider, 150);

  expect(api.listRequests(PAY_ROUTE)).toEqual([]);
});

test('VoiceOver’s double tap pays', async () => {
  const { api, slider } = await renderSlider();

  fireEvent(slider, 'accessibilityTap');

  await waitFor(() => expect(api.listRequests(PAY_ROUTE)).toHaveLength(1));
});

test('the back swipe is off while the slider is shown', async () => {
  await renderSlider();

  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
});

test('the back swipe returns when the slider is replaced', async () => {
  const { device } = await renderSlider();

  await act(async () => device.setOnline(false));

  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(true);
});

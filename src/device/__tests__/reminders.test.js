import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { replaceAll, subscribeToPress } from '../reminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const HOUR_MILLISECONDS = 3_600_000;
const [[handleBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

function createReminder(id, hoursFromNow) {
  const at = Date.now() + hoursFromNow * HOUR_MILLISECONDS;
  return { id, title: 'Check-in is open', body: 'Delhi to Mumbai', at, bookingId: 'booking-1' };
}

const getScheduledIds = () =>
  notifee.createTriggerNotification.mock.calls.map(([notification]) => notification.id);

beforeEach(() => notifee.createTriggerNotification.mockClear());

test('replaceAll skips past reminders', async () => {
  await replaceAll([createReminder('past', -1), createReminder('upcoming', 1)]);

  expect(getScheduledIds()).toEqual(['upcoming']);
});

test('replaceAll schedules nothing without permission', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await replaceAll([createReminder('upcoming', 1)]);

  expect(getScheduledIds()).toEqual([]);
});

test('a press that precedes the subscription is delivered once', async () => {
  const listener = jest.fn();
  const notification = { data: { bookingId: 'booking-1' } };
  await handleBackgroundEvent({ type: EventType.PRESS, detail: { notification } });

  subscribeToPress(listener)();
  subscribeToPress(listener)();

  expect(listener.mock.calls).toEqual([['booking-1']]);
});

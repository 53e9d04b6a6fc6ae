import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import colors from '../constants/colors';
import createSerialQueue from './createSerialQueue';

const CHANNEL = { id: 'reminders', name: 'Trip reminders', importance: AndroidImportance.HIGH };
// notifee allows 50 pending triggers on Android, and iOS keeps 64.
const MAX_REMINDER_COUNT = 50;
// notifee throws if a timestamp has passed by the time that it is scheduled.
const MIN_LEAD_MS = 10_000;

const enqueueReplacement = createSerialQueue();
const pressListeners = new Set();
let undeliveredBookingId = null;

const isAuthorized = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

function deliverPress(bookingId) {
  undeliveredBookingId = pressListeners.size === 0 ? bookingId : null;
  pressListeners.forEach(listener => listener(bookingId));
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification.data.bookingId);
  }
}

// Registered at import, because a press can arrive before any component has mounted.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);
// iOS reports the launching press as a foreground event.
if (Platform.OS === 'android') {
  notifee.getInitialNotification().then(initialPress => {
    if (initialPress) {
      deliverPress(initialPress.notification.data.bookingId);
    }
  });
}

function scheduleReminder({ id, title, body, at, bookingId }) {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { bookingId },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: colors.accentText,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export async function requestPermission() {
  return isAuthorized(await notifee.requestPermission());
}

export function replaceAll(reminders) {
  return enqueueReplacement(async () => {
    await notifee.cancelTriggerNotifications();
    if (!isAuthorized(await notifee.getNotificationSettings())) {
      return;
    }
    await notifee.createChannel(CHANNEL);
    const upcomingReminders = reminders
      .filter(reminder => reminder.at > Date.now() + MIN_LEAD_MS)
      .sort((first, second) => first.at - second.at)
      .slice(0, MAX_REMINDER_COUNT);
    await Promise.all(upcomingReminders.map(scheduleReminder));
  });
}

export function subscribeToPress(listener) {
  pressListeners.add(listener);
  if (undeliveredBookingId) {
    deliverPress(undeliveredBookingId);
  }
  return () => {
    pressListeners.delete(listener);
  };
}

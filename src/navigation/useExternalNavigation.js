import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useDevice } from '../device/DeviceContext';

const LINK_PATTERN = /^safardesk:\/\/([a-z-]+)\/([0-9a-f-]{36})\b/;

const LINK_TARGETS = {
  'top-ups': { routeName: 'TopUpResult', paramName: 'topUpId' },
  bookings: { routeName: 'BookingDetail', paramName: 'bookingId' },
};

// Linking keeps reporting the URL that launched the app, also to the next user who signs in.
let handledInitialUrl = null;

/** Pushes, because `navigate` would give another record's id to an open screen and its sheets. */
function openRecord(navigation, { routeName, paramName }, id) {
  const currentRoute = navigation.getState().routes.at(-1);
  if (currentRoute.name !== routeName || currentRoute.params[paramName] !== id) {
    navigation.push(routeName, { [paramName]: id });
  }
}

function openLink(navigation, url) {
  const [, resource, id] = url?.match(LINK_PATTERN) ?? [];
  if (LINK_TARGETS[resource]) {
    openRecord(navigation, LINK_TARGETS[resource], id);
  }
}

/** Opens the screen that a `safardesk://` link or a reminder names, also when it launched the app. */
export default function useExternalNavigation() {
  const navigation = useNavigation();
  const { reminders } = useDevice();

  useEffect(() => {
    Linking.getInitialURL().then(url => {
      if (url !== handledInitialUrl) {
        handledInitialUrl = url;
        openLink(navigation, url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(navigation, url));
    return () => subscription.remove();
  }, [navigation]);

  useEffect(
    () =>
      reminders.subscribeToPress(bookingId =>
        openRecord(navigation, LINK_TARGETS.bookings, bookingId),
      ),
    [reminders, navigation],
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

const LINK_PATTERN = /^safardesk:\/\/([a-z-]+)\/([0-9a-f-]{36})\b/;

const LINK_TARGETS = {
  'top-ups': { routeName: 'TopUpResult', paramName: 'topUpId' },
  bookings: { routeName: 'BookingDetail', paramName: 'bookingId' },
};

/** Opens the screen that a `safardesk://` link names, also when the link launched the app. */
export default function useDeepLinks() {
  const navigation = useNavigation();

  useEffect(() => {
    function openLink(url) {
      const [, resource, id] = url?.match(LINK_PATTERN) ?? [];
      const target = LINK_TARGETS[resource];
      if (target) {
        navigation.navigate(
          target.routeName,
          { [target.paramName]: id },
          { pop: true, merge: true },
        );
      }
    }

    Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', event => openLink(event.url));
    return () => subscription.remove();
  }, [navigation]);
}

import { Linking } from 'react-native';

import { showErrorToast } from '../../utils/toast';

export default function openCheckout(topUp) {
  return Linking.openURL(topUp.checkoutUrl).catch(() =>
    showErrorToast(
      { code: 'no_browser' },
      { no_browser: 'The payment page didn’t open. Check that you have a browser.' },
    ),
  );
}

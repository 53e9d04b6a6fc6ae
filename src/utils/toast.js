import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errorMessages';

// A toast is drawn under an open sheet, so a sheet shows its own errors in a <Notice>.

export function showToast(text) {
  Toast.show({ type: 'success', text1: text });
}

export function showErrorToast(error, overrides) {
  Toast.show({ type: 'error', text1: getErrorMessage(error, overrides), visibilityTime: 6000 });
}

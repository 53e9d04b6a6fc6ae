import { Platform } from 'react-native';

const DISMISSAL_DURATION_MS = 600;

/**
 * iOS reports the result of the photo library and of the share sheet while they are still sliding
 * out. Unmounting the sheet under them at that moment leaves its empty modal over the app.
 */
export default async function waitForDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, DISMISSAL_DURATION_MS));
  }
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

const PRESENTATION_DELAY_MS = 50;

let mountedModalCount = 0;

/** iOS ignores a modal that is presented in the frame in which its predecessor is dismissed. */
function useCanPresent() {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios' || mountedModalCount === 0);

  useEffect(() => {
    mountedModalCount += 1;
    return () => {
      mountedModalCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (canPresent) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setCanPresent(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canPresent]);

  return canPresent;
}

/** The native window of a <Sheet>. It hides while another screen, such as a link's, covers its own. */
export default function SheetModal({ label, onRequestClose, children }) {
  const canPresent = useCanPresent();
  const isScreenFocused = useIsFocused();

  // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={canPresent && isScreenFocused}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

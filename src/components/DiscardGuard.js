import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmSheet from './ConfirmSheet';

/** While `hasChanges`, asks before the back button, key or swipe closes the screen. */
export default function DiscardGuard({ hasChanges, title = 'Discard what you entered?' }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [pendingAction, setPendingAction] = useState(null);

  // A covered screen cannot show the question, so it must not block the action.
  usePreventRemove(hasChanges && isFocused, ({ data }) => setPendingAction(data.action));

  return (
    pendingAction && (
      <ConfirmSheet
        title={title}
        message="If you go back now, it is lost."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        isDanger
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}

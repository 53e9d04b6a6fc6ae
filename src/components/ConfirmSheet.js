import { getErrorMessage } from '../utils/errorMessages';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before an action. Pass the action's mutation state as `isLoading` and `error`. */
export default function ConfirmSheet({
  message,
  confirmTitle,
  cancelTitle = 'Not now',
  isDanger,
  isLoading,
  error,
  errorMessages,
  onConfirm,
  onClose,
  onCancel = onClose,
  children,
  ...sheetProps
}) {
  const footer = (
    <>
      <Button title={cancelTitle} variant="secondary" isFlexible onPress={onCancel} />
      <Button
        title={confirmTitle}
        variant={isDanger ? 'danger' : 'primary'}
        isFlexible
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </>
  );

  return (
    <Sheet footer={footer} onClose={onClose} {...sheetProps}>
      {Boolean(message) && <Text color="textMuted">{message}</Text>}
      {children}
      {error && <Notice tone="error">{getErrorMessage(error, errorMessages)}</Notice>}
    </Sheet>
  );
}

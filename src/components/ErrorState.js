import { getErrorMessage } from '../utils/errorMessages';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title="That didn’t load"
      message={getErrorMessage(error)}
      action={{ title: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

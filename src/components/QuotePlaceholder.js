import { getErrorMessage } from '../utils/errorMessages';
import EmptyState from './EmptyState';
import { QueryPlaceholder } from './QueryContent';
import { CardsSkeleton } from './Skeleton';

/** What a `useQuotes` query without data shows. A sold-out or expired offer leads to fresh results. */
export default function QuotePlaceholder({ query, onSearchAgain }) {
  return query.error?.status === 409 ? (
    <EmptyState
      icon="timer-sand-complete"
      title="No longer available"
      message={getErrorMessage(query.error)}
      action={{ title: 'See fresh results', onPress: () => onSearchAgain(query.error) }}
    />
  ) : (
    <QueryPlaceholder query={query} skeleton={<CardsSkeleton />} />
  );
}

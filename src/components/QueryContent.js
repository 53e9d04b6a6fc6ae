import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import Notice from './Notice';
import { RowsSkeleton } from './Skeleton';

/** What a query without data shows: its error, that it waits for a network, or `skeleton`. */
export function QueryPlaceholder({ query, skeleton = <RowsSkeleton /> }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Not available offline"
        message="This loads as soon as you’re back online."
      />
    );
  }
  return query.isError && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

/** Shown over stored data whose refresh has failed. */
export function RetryBanner({ query }) {
  const isShown = query.isError && !query.isPaused && query.data !== undefined;
  return (
    isShown && (
      <Notice icon="cloud-alert-outline" action={{ title: 'Retry', onPress: query.refetch }}>
        Couldn’t refresh. This may be out of date.
      </Notice>
    )
  );
}

/** Renders `children(data)`, or the query's loading, error or offline state. */
export default function QueryContent({ query, skeleton, children }) {
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <RetryBanner query={query} />
      {children(query.data)}
    </>
  );
}

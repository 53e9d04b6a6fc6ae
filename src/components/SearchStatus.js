import { formatCount, joinParts } from '../utils/text';
import Column from './Column';
import EmptyState from './EmptyState';
import LinkButton from './LinkButton';
import Notice from './Notice';
import ProgressBar from './ProgressBar';
import { QueryPlaceholder } from './QueryContent';
import Row from './Row';
import { CardsSkeleton } from './Skeleton';
import Text from './Text';

/** Goes above the results of a `useOffers` search: their count, its progress and failed sources. */
export default function SearchStatus({ search, summary, action }) {
  const { offers, isLoading, isPaused, sourceCount, loadingSourceCount, failedSourceCount } =
    search;
  const hasOffers = offers.length > 0;
  const isProgressShown = isLoading && !isPaused;
  if (!hasOffers && !isProgressShown) {
    return null;
  }
  const loadingText =
    loadingSourceCount > 0 && `${formatCount(loadingSourceCount, 'more source')} loading`;

  return (
    <Column gap="sm">
      <Row>
        <Text variant="caption" color="textMuted" isFlexible aria-live="polite">
          {hasOffers ? joinParts(summary, loadingText) : 'Checking prices…'}
        </Text>
        {hasOffers && action && <LinkButton variant="captionStrong" {...action} />}
      </Row>
      {isProgressShown && (
        <ProgressBar
          label="Search progress"
          progress={(sourceCount - loadingSourceCount + 1) / (sourceCount + 2)}
        />
      )}
      {hasOffers && failedSourceCount > 0 && (
        <Notice icon="cloud-alert-outline" action={{ title: 'Retry', onPress: search.retry }}>
          {formatCount(failedSourceCount, 'source')} did not answer, so some prices may be missing.
        </Notice>
      )}
    </Column>
  );
}

/** The empty component of a results list: loading, offline, failed, filtered out or `emptyState`. */
export function SearchPlaceholder({
  search,
  skeleton = <CardsSkeleton />,
  emptyState,
  onClearFilters,
}) {
  const { offers, isLoading, isPaused, error, retry } = search;

  if (offers.length > 0) {
    return (
      <EmptyState
        icon="filter-remove-outline"
        title="Nothing matches these filters"
        action={onClearFilters && { title: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (!isLoading && !isPaused && !error) {
    return emptyState;
  }
  const query = { isPaused, isError: Boolean(error), isFetching: isLoading, error, refetch: retry };
  return <QueryPlaceholder query={query} skeleton={skeleton} />;
}

import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import useRefreshControl from '../hooks/useRefreshControl';
import Column from './Column';
import Divider from './Divider';
import { QueryPlaceholder, RetryBanner } from './QueryContent';
import { useScreenContentStyle } from './Screen';
import Text from './Text';

/**
 * A virtualised list of an infinite query's `{items}` pages, drawn as rows of a card, with every
 * state. `getSectionTitle` starts a new card whenever its result changes. Its screen sets
 * `isScrollable={false}`.
 */
export default function PagedList({
  query,
  renderRow,
  getSectionTitle = () => null,
  header,
  emptyState,
  skeleton,
  onRefresh,
}) {
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const items = query.data?.pages.flatMap(page => page.items) ?? [];

  function renderItem({ item, index }) {
    const sectionTitle = getSectionTitle(item);
    const isInSection = other => other !== undefined && getSectionTitle(other) === sectionTitle;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <>
        {isFirst && Boolean(sectionTitle) && (
          <Text role="heading" variant="overline" color="textMuted" style={styles.sectionTitle}>
            {sectionTitle}
          </Text>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      contentContainerStyle={[contentStyle, styles.content]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
      }
      ListHeaderComponent={
        <Column gap="md" style={Boolean(header || query.isError) && styles.header}>
          <RetryBanner query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        query.data ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={colors.accentText} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.md },
  sectionTitle: { marginBottom: spacing.sm },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

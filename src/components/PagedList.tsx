import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { QueryState } from '../services/api/queryState';
import { createStyles, spacing } from '../theme';
import { CardList } from './CardList';
import { SizeCapContext } from './fontScaling';
import { QueryStateView } from './QueryStateView';
import { SkeletonCards } from './Skeleton';
import { StaleDataNotice } from './StaleDataNotice';
import { useRefreshControl } from './useRefreshControl';

interface PagedQueryState<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** Every state of an infinite query, for a Screen whose `isScrollable` is false. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
}: PagedListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];

  if (items.length === 0) {
    return (
      <View style={styles.container}>
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          <QueryStateView query={query}>{() => empty}</QueryStateView>
        </ScrollView>
      </View>
    );
  }

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };

  return (
    <>
      <SizeCapContext value>
        <StaleDataNotice query={query} />
      </SizeCapContext>
      <CardList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        onRefresh={query.refetch}
        onEndReached={loadNextPage}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonCards cardCount={1} /> : <View />}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  // Reaches the page's edges, so that the scroll view does not cut the card's shadow.
  container: { flex: 1, marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));

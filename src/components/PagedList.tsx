import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, ScrollView, StyleSheet } from 'react-native';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { failureOf } from '@/lang/failure';
import type { Paged } from '@/store/paging';
import { space } from '@/theme';
import { ActionError } from './ActionError';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { PullToRefresh } from './PullToRefresh';

interface PagedListProps<Item> {
  list: Paged<Item>;
  renderItem(item: Item): ReactElement;
  header?: ReactElement | null;
  empty: ReactElement | null;
}

/** A browser would keep the spinner in view as rows arrive above it, and so run to the list's end. */
const unfollowed = Platform.select<object>({ web: { overflowAnchor: 'none' } });

/** Loads the next page on scrolling, and refreshes on a pull. Its screen must not scroll. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>): ReactNode {
  const online = useOnline();
  const refresh = useAction(async () => list.refetch());
  const { items, error, hasMore } = list;
  if (!items && !error) return <LoadingState />;
  if (!items)
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState error={error} onRetry={list.refetch} />
      </ScrollView>
    );

  const ending = error ? (
    <ActionError action={{ error: failureOf(error), retry: list.refetch }} />
  ) : hasMore ? (
    <LoadingState />
  ) : null;
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={online ? ending : null}
      ListFooterComponentStyle={unfollowed}
      onEndReached={error ? null : list.loadMore}
      refreshControl={<PullToRefresh refreshing={refresh.busy} onRefresh={refresh.run} />}
      tabIndex={Platform.select({ web: 0 })}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingTop: space.xs, paddingBottom: space.xl },
});

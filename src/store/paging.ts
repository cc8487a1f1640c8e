import type { Page } from '@giaplai/core/api/page';
import type { InfiniteData } from '@reduxjs/toolkit/query';

/** The first page has an empty cursor, because RTK Query takes null for "no more pages". */
export const byCursor = {
  initialPageParam: '',
  getNextPageParam: (last: Page<unknown>): string | null => last.next,
};

interface PagedQuery<Item> {
  currentData?: InfiniteData<Page<Item>, string>;
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export interface Paged<Item> {
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  hasMore: boolean;
  loadMore(): void;
  refetch(): unknown;
}

export function paged<Item>(query: PagedQuery<Item>): Paged<Item> {
  const { currentData, error, isFetching, hasNextPage } = query;
  return {
    items: currentData?.pages.flatMap(({ items }) => items),
    error: isFetching ? undefined : error,
    isFetching,
    hasMore: hasNextPage,
    async loadMore() {
      if (!hasNextPage) return;
      // Asked during a refresh, the first call only waits for that refresh.
      if (isFetching && !query.isFetchingNextPage) await query.fetchNextPage();
      await query.fetchNextPage();
    },
    refetch: () => query.refetch(),
  };
}

import type { InfiniteData } from '@tanstack/react-query';

import { isOperationQuery, type OperationId, queryClient } from '@/api/query-client';

/** The part of a TanStack Query result that the loading components read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The result of `useInfiniteQuery`, or of `useQuery` for a list of one page. */
export interface PagedQuery extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/** The `useInfiniteQuery` options that follow the API's `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: {},
  // The `select` type of the generated options would prevent inference of the data type.
  select: undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function getPagedItems<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Applies `updateItems` to every cached page of an operation, whatever its parameters. */
export function updatePagedItems<Item>(
  operationId: OperationId,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<{ items: Item[] }>>(
    { predicate: (query) => isOperationQuery(query, [operationId]) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

export function fetchNextPageIfIdle(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    void query.fetchNextPage?.();
  }
}

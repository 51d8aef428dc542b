import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListLivePositionsResponse, LivePositionEvent } from '@/api/generated';
import { listLivePositionsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';
import { isOperationQuery, queryClient } from '@/api/query-client';

const PAGE_SIZE = 200;

type LivePositionPages = InfiniteData<ListLivePositionsResponse>;

/** Colleagues' coordinates are never saved on the phone, and leave memory with the screen. */
export function useLivePositions(): UseInfiniteQueryResult<LivePositionPages> {
  return useInfiniteQuery({
    ...listLivePositionsInfiniteOptions({ query: { limit: PAGE_SIZE } }),
    ...CURSOR_PAGING,
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });
}

/** Never adds a position: an event that arrives late must not bring back a deleted one. */
export function moveCachedLivePosition({ memberId, lat, lon, at }: LivePositionEvent): void {
  queryClient.setQueriesData<LivePositionPages>(
    { predicate: (query) => isOperationQuery(query, ['listLivePositions']) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((position) =>
            position.memberId === memberId ? { ...position, lat, lon, at } : position,
          ),
        })),
      },
  );
}

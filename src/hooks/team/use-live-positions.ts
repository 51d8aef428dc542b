import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type {
  ListLivePositionsResponse,
  LivePositionEvent,
  LivePositionRead,
} from '@/api/generated';
import { listLivePositionsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, updatePagedItems } from '@/api/paging';

const PAGE_SIZE = 200;

/** Colleagues' coordinates are never saved on the phone, and leave memory with the screen. */
export function useLivePositions(): UseInfiniteQueryResult<
  InfiniteData<ListLivePositionsResponse>
> {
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
  updatePagedItems<LivePositionRead>('listLivePositions', (positions) =>
    positions.map((position) =>
      position.memberId === memberId ? { ...position, lat, lon, at } : position,
    ),
  );
}

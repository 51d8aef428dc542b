import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { UnresolvedPage } from '@/api/generated';
import { listUnresolvedItemsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

export function useUnresolvedItems(
  through: string,
): UseInfiniteQueryResult<InfiniteData<UnresolvedPage>> {
  return useInfiniteQuery({
    ...listUnresolvedItemsInfiniteOptions({ query: { through } }),
    ...CURSOR_PAGING,
    initialPageParam: { query: { through } },
  });
}

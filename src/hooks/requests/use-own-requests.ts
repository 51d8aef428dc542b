import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGING } from '@/api/paging';
import { REQUEST_OPERATIONS, type RequestPage } from '@/api/request-operations';
import type { OwnRequestKind } from '@/lib/requests/own-request';

export function useOwnRequests<Kind extends OwnRequestKind>(
  kind: Kind,
): UseInfiniteQueryResult<InfiniteData<RequestPage<Kind>>> {
  const { listRequests, getListKey } = REQUEST_OPERATIONS[kind];
  return useInfiniteQuery({
    queryKey: getListKey(),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listRequests({ query: { cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: CURSOR_PAGING.getNextPageParam,
  });
}

import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListAuthSessionsResponse } from '@/api/generated';
import { listAuthSessionsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

export function useAuthSessions(): UseInfiniteQueryResult<InfiniteData<ListAuthSessionsResponse>> {
  return useInfiniteQuery({ ...listAuthSessionsInfiniteOptions(), ...CURSOR_PAGING });
}

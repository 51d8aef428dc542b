import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListPeriodLockChangesResponse } from '@/api/generated';
import { listPeriodLockChangesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

export function usePeriodLockChanges(): UseInfiniteQueryResult<
  InfiniteData<ListPeriodLockChangesResponse>
> {
  return useInfiniteQuery({ ...listPeriodLockChangesInfiniteOptions(), ...CURSOR_PAGING });
}

import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListCorrectionsResponse } from '@/api/generated';
import { listCorrectionsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

export function useCorrections(
  memberId: string,
): UseInfiniteQueryResult<InfiniteData<ListCorrectionsResponse>> {
  return useInfiniteQuery({
    ...listCorrectionsInfiniteOptions({ query: { memberId } }),
    ...CURSOR_PAGING,
  });
}

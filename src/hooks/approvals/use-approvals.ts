import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ApprovalType, PageApprovalRead } from '@/api/generated';
import { listApprovalsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

export interface ApprovalFilter {
  type?: ApprovalType;
  site?: { id: string; name: string };
}

export function useApprovals({
  type,
  site,
}: ApprovalFilter): UseInfiniteQueryResult<InfiniteData<PageApprovalRead>, unknown> {
  return useInfiniteQuery({
    ...listApprovalsInfiniteOptions({ query: { type, siteId: site?.id } }),
    ...CURSOR_PAGING,
  });
}

import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { CorrectionRead, ListCorrectionsResponse } from '@/api/generated';
import { listCorrectionsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, getPagedItems } from '@/api/paging';
import { useMembership } from '@/hooks/account/use-membership';

export function useCorrections(
  memberId: string,
): UseInfiniteQueryResult<InfiniteData<ListCorrectionsResponse>> {
  return useInfiniteQuery({
    ...listCorrectionsInfiniteOptions({ query: { memberId } }),
    ...CURSOR_PAGING,
  });
}

/** Returns the member's latest corrections that are pending or approved. */
export function useActiveCorrections(): CorrectionRead[] {
  const { data } = useCorrections(useMembership().member.id);
  return getPagedItems(data).filter(({ status }) => status === 'pending' || status === 'approved');
}

import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListMembersResponse, MemberStatus } from '@/api/generated';
import { listMembersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

interface MemberFilter {
  searchText: string;
  /** Without a status, active and invited members are listed. */
  status?: MemberStatus;
  isEnabled?: boolean;
}

export function useMemberSearch({
  searchText,
  status,
  isEnabled = true,
}: MemberFilter): UseInfiniteQueryResult<InfiniteData<ListMembersResponse>, unknown> {
  const query = useDebouncedValue(searchText.trim());
  return useInfiniteQuery({
    ...listMembersInfiniteOptions({ query: { query, status } }),
    ...CURSOR_PAGING,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    meta: { isTransient: query !== '' },
  });
}

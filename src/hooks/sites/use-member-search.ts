import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListMembersResponse } from '@/api/generated';
import { listMembersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

export function useMemberSearch(
  searchText: string,
  isEnabled: boolean,
): UseInfiniteQueryResult<InfiniteData<ListMembersResponse>, unknown> {
  const query = useDebouncedValue(searchText.trim());
  return useInfiniteQuery({
    ...listMembersInfiniteOptions({ query: { query } }),
    ...CURSOR_PAGING,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}

import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { SitePage } from '@/api/generated';
import { listSitesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

interface SiteFilter {
  searchText?: string;
  isArchived?: boolean;
}

export function useSites({
  searchText = '',
  isArchived = false,
}: SiteFilter = {}): UseInfiniteQueryResult<InfiniteData<SitePage>, unknown> {
  const query = useDebouncedValue(searchText.trim());
  return useInfiniteQuery({
    ...listSitesInfiniteOptions({ query: { query, archived: isArchived } }),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    meta: { isTransient: query !== '' },
  });
}

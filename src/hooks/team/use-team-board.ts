import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ListTeamMembersResponse, Presence, TeamCounts } from '@/api/generated';
import {
  countTeamMembersOptions,
  listTeamMembersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

interface TeamFilter {
  query?: string;
  siteId?: string;
  presence?: Presence;
}

export function useTeamMembers(
  filter: TeamFilter,
): UseInfiniteQueryResult<InfiniteData<ListTeamMembersResponse>> {
  return useInfiniteQuery({
    ...listTeamMembersInfiniteOptions({ query: filter }),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    meta: { isTransient: filter.query !== undefined },
  });
}

export function useTeamCounts(siteId?: string): UseQueryResult<TeamCounts> {
  return useQuery({
    ...countTeamMembersOptions({ query: { siteId } }),
    placeholderData: keepPreviousData,
  });
}

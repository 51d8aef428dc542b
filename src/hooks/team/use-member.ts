import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MemberDetailRead } from '@/api/generated';
import { getMemberOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useMember(id: string): UseQueryResult<MemberDetailRead> {
  return useQuery(getMemberOptions({ path: { id } }));
}

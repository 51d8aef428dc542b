import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApprovalRead } from '@/api/generated';
import { getApprovalOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useApproval(itemId: string): UseQueryResult<ApprovalRead, unknown> {
  return useQuery(getApprovalOptions({ path: { id: itemId } }));
}

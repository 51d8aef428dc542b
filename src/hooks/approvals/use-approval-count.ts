import { useQuery } from '@tanstack/react-query';

import { getApprovalCountOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useMembership } from '@/hooks/account/use-membership';

/** Returns how many items the member can decide: 0 for a worker. */
export function useApprovalCount(): number {
  const { isManager } = useMembership();
  const { data } = useQuery({ ...getApprovalCountOptions(), enabled: isManager });
  return isManager && data ? data.count : 0;
}

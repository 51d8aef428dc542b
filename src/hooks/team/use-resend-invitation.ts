import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { resendInvitation } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';

export function useResendInvitation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => resendInvitation({ path: { id } }),
    onSuccess: () => invalidateOperations('listTeamMembers'),
  });
}

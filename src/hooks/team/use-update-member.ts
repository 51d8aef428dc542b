import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type MemberUpdate, updateMember } from '@/api/generated';
import { invalidateMembersAndSites } from '@/hooks/team/invalidate-members-and-sites';

export function useUpdateMember(id: string): UseMutationResult<unknown, Error, MemberUpdate> {
  return useMutation({
    mutationFn: (body) => updateMember({ path: { id }, body }),
    onSuccess: invalidateMembersAndSites,
  });
}

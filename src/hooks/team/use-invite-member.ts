import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { inviteMember, type MemberCreate } from '@/api/generated';
import { invalidateMembersAndSites } from '@/hooks/team/invalidate-members-and-sites';

export function useInviteMember(): UseMutationResult<unknown, Error, MemberCreate> {
  return useMutation({
    mutationFn: (body) => inviteMember({ body }),
    onSuccess: invalidateMembersAndSites,
  });
}

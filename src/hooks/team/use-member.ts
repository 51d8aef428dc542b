import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MEMBER_OPERATIONS } from '@/api/event-operations';
import {
  inviteMember,
  type MemberCreate,
  type MemberDetailRead,
  type MemberUpdate,
  removeMember,
  resendInvitation,
  updateMember,
} from '@/api/generated';
import { getMemberOptions } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/api/query-client';

/** The changed member can be the manager, whose account and sites then change too. */
export function invalidateMembers(): Promise<void> {
  return invalidateOperations(...MEMBER_OPERATIONS, 'getSite', 'getMe', 'getClock');
}

export function useMember(id: string): UseQueryResult<MemberDetailRead> {
  return useQuery(getMemberOptions({ path: { id } }));
}

export function useInviteMember(): UseMutationResult<unknown, Error, MemberCreate> {
  return useMutation({
    mutationFn: (body: MemberCreate) => inviteMember({ body }),
    onSuccess: invalidateMembers,
  });
}

export function useUpdateMember(id: string): UseMutationResult<unknown, Error, MemberUpdate> {
  return useMutation({
    mutationFn: (body: MemberUpdate) => updateMember({ path: { id }, body }),
    onSuccess: invalidateMembers,
  });
}

export function useRemoveMember(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => removeMember({ path: { id } }),
    // Not awaited: the screen closes before its refetch would show the member as removed.
    onSuccess: () => void invalidateMembers(),
  });
}

export function useResendInvitation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => resendInvitation({ path: { id } }) });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { removeMember } from '@/api/generated';
import { queryClient } from '@/api/query-client';

export function useRemoveMember(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => removeMember({ path: { id } }),
    // A removal also closes a shift and withdraws requests, so any query can be affected. The
    // refetch is not awaited: the screen closes before it would show the member as removed.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

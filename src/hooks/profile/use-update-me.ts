import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type MeRead, type MeUpdate, updateMe } from '@/api/generated';
import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/query-client';

export function useUpdateMe(): UseMutationResult<MeRead, Error, MeUpdate> {
  return useMutation({
    mutationFn: async (body) => (await updateMe({ body })).data,
    // Each response replaces the cached account, so updates must not overtake one another.
    scope: { id: 'updateMe' },
    onSuccess: (me) => {
      queryClient.setQueryData(getMeQueryKey(), me);
    },
  });
}

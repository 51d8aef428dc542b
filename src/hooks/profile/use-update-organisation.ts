import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type OrganisationUpdate, updateOrganisation } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';

export function useUpdateOrganisation(): UseMutationResult<unknown, Error, OrganisationUpdate> {
  return useMutation({
    mutationFn: (body) => updateOrganisation({ body }),
    onSuccess: () => invalidateOperations('getMe'),
  });
}

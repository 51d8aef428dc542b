import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { withdrawRequest } from '@/api/generated';
import { invalidateRequests } from '@/hooks/requests/invalidate-requests';

export function useWithdrawRequest(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (requestId) => withdrawRequest({ path: { id: requestId } }),
    // A refusal means that the request was decided meanwhile, so the saved copy is stale too.
    onSettled: invalidateRequests,
  });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { REQUEST_QUERY_OPERATIONS } from '@/api/event-operations';
import { type CorrectionCreate, type CorrectionRead, createCorrection } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';
import { useLocalId } from '@/hooks/requests/use-local-id';

export function useCreateCorrection(): UseMutationResult<CorrectionRead, Error, CorrectionCreate> {
  const getLocalId = useLocalId();
  return useMutation({
    mutationFn: async (body) => {
      const response = await createCorrection({ body: { ...body, localId: getLocalId(body) } });
      return response.data;
    },
    onSettled: () => {
      void invalidateOperations(
        ...REQUEST_QUERY_OPERATIONS,
        'getClock',
        'listApprovals',
        'getApprovalCount',
        'getApproval',
      );
    },
  });
}

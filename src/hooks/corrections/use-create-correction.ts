import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { REQUEST_QUERY_OPERATIONS } from '@/api/event-operations';
import { type CorrectionCreate, type CorrectionRead, createCorrection } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';
import { sendWithLocalId } from '@/hooks/requests/send-with-local-id';

export function useCreateCorrection(): UseMutationResult<CorrectionRead, Error, CorrectionCreate> {
  return useMutation({
    mutationFn: async (body) => {
      const response = await sendWithLocalId('correction', body, (localId) =>
        createCorrection({ body: { ...body, localId } }),
      );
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

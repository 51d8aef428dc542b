import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-client';
import { REQUEST_OPERATIONS, type RequestBodies } from '@/api/request-operations';
import { invalidateRequests } from '@/hooks/requests/invalidate-requests';
import { sendWithLocalId } from '@/hooks/requests/send-with-local-id';
import type { OwnRequestKind, RequestOfKind } from '@/lib/requests/own-request';

/** Sends a new request, or the edit of the request with `requestId`. */
export function useSaveRequest<Kind extends OwnRequestKind>(
  kind: Kind,
  requestId: string | undefined,
): UseMutationResult<RequestOfKind<Kind>, Error, RequestBodies[Kind]> {
  const { createRequest, updateRequest, getRequestKey } = REQUEST_OPERATIONS[kind];
  return useMutation({
    mutationFn: async (body) => {
      const response = await (requestId === undefined
        ? sendWithLocalId(kind, body, (localId) => createRequest({ body: { ...body, localId } }))
        : updateRequest({ path: { id: requestId }, body }));
      return response.data;
    },
    onSuccess: (request) => {
      queryClient.setQueryData(getRequestKey({ path: { id: request.id } }), request);
    },
    onSettled: invalidateRequests,
  });
}

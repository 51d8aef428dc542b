import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-client';
import { REQUEST_OPERATIONS, type RequestBodies } from '@/api/request-operations';
import { invalidateRequests } from '@/hooks/requests/invalidate-requests';
import { useLocalId } from '@/hooks/requests/use-local-id';
import type { OwnRequestKind, RequestOfKind } from '@/lib/requests/own-request';

/** Sends a new request, or the edit of the request with `requestId`. */
export function useSaveRequest<Kind extends OwnRequestKind>(
  kind: Kind,
  requestId: string | undefined,
): UseMutationResult<RequestOfKind<Kind>, Error, RequestBodies[Kind]> {
  const { createRequest, updateRequest, getRequestKey } = REQUEST_OPERATIONS[kind];
  const getLocalId = useLocalId();
  return useMutation({
    mutationFn: async (body) => {
      const response = await (requestId === undefined
        ? createRequest({ body: { ...body, localId: getLocalId(body) } })
        : updateRequest({ path: { id: requestId }, body }));
      return response.data;
    },
    onSuccess: (request) => {
      queryClient.setQueryData(getRequestKey({ path: { id: request.id } }), request);
    },
    onSettled: invalidateRequests,
  });
}

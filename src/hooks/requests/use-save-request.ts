import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { queryClient } from '@/api/query-client';
import { REQUEST_OPERATIONS, type RequestBodies } from '@/api/request-operations';
import { invalidateRequests } from '@/hooks/requests/invalidate-requests';
import type { OwnRequestKind, RequestOfKind } from '@/lib/requests/own-request';

/** Sends a new request, or the edit of the request with `requestId`. */
export function useSaveRequest<Kind extends OwnRequestKind>(
  kind: Kind,
  requestId: string | undefined,
): UseMutationResult<RequestOfKind<Kind>, Error, RequestBodies[Kind]> {
  const { createRequest, updateRequest, getRequestKey } = REQUEST_OPERATIONS[kind];
  const localIdsByBody = useRef(new Map<string, string>());

  // A send that timed out may have been stored. With the same `localId`, its repeat is not.
  function getLocalId(body: RequestBodies[Kind]): string {
    const bodyJson = JSON.stringify(body);
    const localId = localIdsByBody.current.get(bodyJson) ?? randomUUID();
    localIdsByBody.current.set(bodyJson, localId);
    return localId;
  }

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

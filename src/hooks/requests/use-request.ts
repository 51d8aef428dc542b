import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { REQUEST_OPERATIONS } from '@/api/request-operations';
import type { OwnRequestKind, RequestOfKind } from '@/lib/requests/own-request';

export function useRequest<Kind extends OwnRequestKind>(
  kind: Kind,
  requestId: string,
): UseQueryResult<RequestOfKind<Kind>> {
  const { getRequest, getRequestKey } = REQUEST_OPERATIONS[kind];
  const path = { id: requestId };
  return useQuery({
    queryKey: getRequestKey({ path }),
    queryFn: async ({ signal }) => (await getRequest({ path, signal })).data,
  });
}

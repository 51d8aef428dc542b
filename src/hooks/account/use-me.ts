import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { GetMeResponse } from '@/api/generated';
import { getMeOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useMe(): UseQueryResult<GetMeResponse> {
  return useQuery(getMeOptions());
}

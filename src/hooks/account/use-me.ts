import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MeRead } from '@/api/generated';
import { getMeOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useMe(): UseQueryResult<MeRead> {
  return useQuery(getMeOptions());
}

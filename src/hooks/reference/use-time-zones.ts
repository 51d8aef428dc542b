import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListTimeZonesResponse } from '@/api/generated';
import { listTimeZonesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useTimeZones(): UseQueryResult<ListTimeZonesResponse> {
  return useQuery(listTimeZonesOptions());
}

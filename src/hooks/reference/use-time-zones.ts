import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListTimeZonesResponse } from '@/api/generated';
import { listTimeZonesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useTimeZones(): UseQueryResult<ListTimeZonesResponse> {
  return useQuery(listTimeZonesOptions());
}

/** Returns the translated name of `timeZone`, or the city in its identifier while there is none. */
export function useTimeZoneName(timeZone: string): string {
  const listedZone = useTimeZones().data?.items.find(({ code }) => code === timeZone);
  return listedZone?.name ?? timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}

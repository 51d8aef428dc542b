import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListCountriesResponse } from '@/api/generated';
import { listCountriesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useCountries(): UseQueryResult<ListCountriesResponse> {
  return useQuery(listCountriesOptions());
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListCurrenciesResponse } from '@/api/generated';
import { listCurrenciesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useCurrencies(): UseQueryResult<ListCurrenciesResponse> {
  return useQuery(listCurrenciesOptions());
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { AddressSuggestion } from '@/api/generated';
import { searchAddressesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/api/paging';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const SUGGESTION_LIMIT = 5;

export function useAddressSuggestions(searchText: string): QueryState<AddressSuggestion[]> {
  const query = useDebouncedValue(searchText);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    ...searchAddressesOptions({ query: { query, limit: SUGGESTION_LIMIT } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
  // Earlier suggestions stay while the next ones load. An earlier "no match" would mislead.
  const isOutdated = isPlaceholderData || query !== searchText;
  return { data: isOutdated && !data?.items.length ? undefined : data?.items, error, refetch };
}

import { useQuery } from '@tanstack/react-query';

import type { ExpenseTotalsRead } from '@/api/generated';
import { getExpenseTotalsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/api/paging';

export function useExpenseTotals(isEnabled: boolean): QueryState<ExpenseTotalsRead> {
  return useQuery({ ...getExpenseTotalsOptions(), enabled: isEnabled });
}

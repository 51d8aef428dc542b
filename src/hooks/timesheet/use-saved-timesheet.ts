import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listShiftsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';
import { useClockQuery } from '@/hooks/clock/use-clock';

/** Fetches this week's timesheet whenever its total changes, so that the tab opens offline. */
export function useSavedTimesheet(): void {
  const queryClient = useQueryClient();
  const { weekStartDate, weekNetMin } = useClockQuery().data ?? {};

  useEffect(() => {
    if (weekStartDate !== undefined) {
      void queryClient.prefetchInfiniteQuery({
        ...listShiftsInfiniteOptions({ query: { week: weekStartDate } }),
        ...CURSOR_PAGING,
      });
    }
  }, [queryClient, weekStartDate, weekNetMin]);
}

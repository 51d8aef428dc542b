import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getShiftOptions,
  listShiftsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';
import { useClockQuery } from '@/hooks/clock/use-clock';

/** Keeps this week's timesheet and the running shift fetched, so that both open offline. */
export function useSavedTimesheet(): void {
  const queryClient = useQueryClient();
  const { shift, weekStartDate, weekNetMin } = useClockQuery().data ?? {};
  const runningShifts = shift ? [shift] : [];
  useQueries({ queries: runningShifts.map(({ id }) => getShiftOptions({ path: { id } })) });

  // `shift.id` is a dependency because an auto-closed shift can end without changing `weekNetMin`.
  useEffect(() => {
    if (weekStartDate !== undefined) {
      void queryClient.prefetchInfiniteQuery({
        ...listShiftsInfiniteOptions({ query: { week: weekStartDate } }),
        ...CURSOR_PAGING,
      });
    }
  }, [queryClient, weekStartDate, weekNetMin, shift?.id]);
}

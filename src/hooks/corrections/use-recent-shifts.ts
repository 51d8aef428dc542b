import { useQueries } from '@tanstack/react-query';

import type { ShiftRead } from '@/api/generated';
import { listShiftsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/api/paging';
import { addCalendarDays } from '@/lib/calendar';
import { MAX_SHIFT_DAYS } from '@/lib/corrections/prefill';

const MAX_PAGE_LIMIT = 200;

/** Fetches the one or two weeks in which a shift that runs on `date` can have started. */
export function useRecentShifts(date: string): QueryState<ShiftRead[]> {
  return useQueries({
    queries: [date, addCalendarDays(date, -MAX_SHIFT_DAYS)].map((week) => ({
      ...listShiftsOptions({ query: { week, limit: MAX_PAGE_LIMIT } }),
      // The form takes its values once, so it must not open on a cached copy.
      gcTime: 0,
      meta: { isTransient: true },
    })),
    combine: (results) => ({
      data: results.every(({ data }) => data)
        ? results.flatMap(({ data }) => data?.items ?? [])
        : undefined,
      error: results.find(({ error }) => error)?.error,
      refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
    }),
  });
}

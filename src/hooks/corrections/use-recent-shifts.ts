import type { ShiftRead } from '@/api/generated';
import { getPagedItems, type QueryState } from '@/api/paging';
import { useMembership } from '@/hooks/account/use-membership';
import { useClockQuery } from '@/hooks/clock/use-clock';
import { useTimesheet } from '@/hooks/timesheet/use-timesheet';
import { addCalendarDays, getWeekStartDate } from '@/lib/calendar';
import { MAX_SHIFT_DAYS } from '@/lib/corrections/prefill';
import { mergeOpenShift } from '@/lib/timesheet/week';

/**
 * Returns the shifts of the one or two weeks in which a shift that runs on `date` can have started.
 * It waits for one refresh and never fails: offline, it has the saved shifts.
 */
export function useRecentShifts(date: string): QueryState<ShiftRead[]> {
  const { weekStart } = useMembership().organisation;
  const openShift = useClockQuery().data?.shift ?? null;
  const queries = [
    useTimesheet(getWeekStartDate(date, weekStart)),
    useTimesheet(getWeekStartDate(addCalendarDays(date, -MAX_SHIFT_DAYS), weekStart)),
  ];
  const isRefreshing = queries.some((query) => query.isFetching && !query.isFetchedAfterMount);
  const shifts = [...new Set(queries.flatMap((query) => getPagedItems(query.data)))];
  return {
    data: isRefreshing ? undefined : mergeOpenShift(shifts, openShift),
    error: null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

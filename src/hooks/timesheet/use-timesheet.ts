import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Timesheet } from '@/api/generated';
import { listShiftsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/api/paging';

export type TimesheetQuery = UseInfiniteQueryResult<InfiniteData<Timesheet>>;

/** `memberId` is omitted for the signed-in member. */
export function useTimesheet(weekStartDate: string, memberId?: string): TimesheetQuery {
  return useInfiniteQuery({
    ...listShiftsInfiniteOptions({ query: { week: weekStartDate, memberId } }),
    ...CURSOR_PAGING,
  });
}

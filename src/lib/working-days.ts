import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

export interface WorkCalendar {
  /** ISO weekdays, 1 (Monday) to 7. */
  workingDays: number[];
  holidays: string[];
}

/**
 * Counts the working days from `startDate` to `endDate` (`YYYY-MM-DD`), both included.
 * The leave form shows this count; the server's own count is the one that is stored.
 */
export function countWorkingDays(
  startDate: string,
  endDate: string,
  { workingDays, holidays }: WorkCalendar,
): number {
  if (endDate < startDate) return 0;
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).filter(
    (day) =>
      workingDays.includes(getISODay(day)) &&
      !holidays.includes(formatISO(day, { representation: 'date' })),
  ).length;
}

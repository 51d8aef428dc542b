import { addCalendarDays, getMonthStartDate, getWeekStartDate } from '@/lib/calendar';

/**
 * Returns the first of these that is past and not locked yet: `preferredDate`, the end of last
 * month, the end of last week, yesterday. Returns null when every past day is locked.
 */
export function suggestLockDate(
  today: string,
  { weekStart, lockedThrough }: { weekStart: number; lockedThrough: string | null },
  preferredDate?: string,
): string | null {
  const periodEndDates = [getMonthStartDate(today), getWeekStartDate(today, weekStart), today].map(
    (periodStartDate) => addCalendarDays(periodStartDate, -1),
  );
  const dates = preferredDate ? [preferredDate, ...periodEndDates] : periodEndDates;
  return dates.find((date) => date < today && !isDateLocked(date, lockedThrough)) ?? null;
}

export function isDateLocked(date: string, lockedThrough: string | null): boolean {
  return lockedThrough !== null && date <= lockedThrough;
}

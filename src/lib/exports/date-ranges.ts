import { addCalendarDays, getMonthStartDate, getWeekStartDate } from '@/lib/calendar';

export const RANGE_PRESETS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Two `YYYY-MM-DD` dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

/** `weekStart` runs from 1 (Monday) to 7. */
export function getPresetRanges(today: string, weekStart: number): Record<RangePreset, DateRange> {
  const weekStartDate = getWeekStartDate(today, weekStart);
  const monthStartDate = getMonthStartDate(today);
  const nextMonthStartDate = getMonthStartDate(addCalendarDays(monthStartDate, 31));
  const lastMonthEndDate = addCalendarDays(monthStartDate, -1);
  return {
    thisWeek: { from: weekStartDate, to: addCalendarDays(weekStartDate, 6) },
    lastWeek: { from: addCalendarDays(weekStartDate, -7), to: addCalendarDays(weekStartDate, -1) },
    thisMonth: { from: monthStartDate, to: addCalendarDays(nextMonthStartDate, -1) },
    lastMonth: { from: getMonthStartDate(lastMonthEndDate), to: lastMonthEndDate },
  };
}

/** Sets one end of `range`. If the ends would cross, the other end follows. */
export function setRangeEnd(range: DateRange, end: keyof DateRange, date: string): DateRange {
  const newRange = { ...range, [end]: date };
  return newRange.from <= newRange.to ? newRange : { from: date, to: date };
}

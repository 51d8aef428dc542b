// Arithmetic on `YYYY-MM-DD` dates. The results do not depend on the phone's time zone.
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

export function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** `weekStart` runs from 1 (Monday) to 7. */
export function getWeekStartDate(date: string, weekStart: number): string {
  return addCalendarDays(date, -((getISODay(parseISO(date)) - weekStart + 7) % 7));
}

export function getMonthStartDate(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

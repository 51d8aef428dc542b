import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';

/** Times are edited on this date and not on today's, when a clock change could skip an hour. */
const TIME_REFERENCE_DATE = '2021-01-01';

export interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The system picker shows a `Date` in the phone's zone, so values convert in that zone both ways. */
export function toPickerDates({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): PickerDates {
  if (mode === 'time') return { value: parseISO(`${TIME_REFERENCE_DATE}T${value}`) };

  const date = parseISO(`${value}T12:00`);
  const start = minimumDate ? parseISO(minimumDate) : undefined;
  const end = maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined;
  // iOS displays a value outside the range as the nearest limit, without reporting a change.
  return {
    value: clamp(date, { start: start ?? minTime, end: end ?? maxTime }),
    minimumDate: start,
    maximumDate: end,
  };
}

export function fromPickerDate(mode: DateTimePickerProps['mode'], date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

import type { TFunction } from 'i18next';
import { z, type ZodType } from 'zod';

import type { CorrectionCreate } from '@/api/generated';
import { addCalendarDays } from '@/lib/calendar';
import { countMinutes } from '@/lib/clock/local-shifts';
import { getZonedDate, getZonedTime } from '@/lib/date-format';
import { toLatinDigits } from '@/lib/digits';

export const correctionDraftSchema = z.object({
  site: z.object({ id: z.string(), name: z.string() }).nullable(),
  date: z.iso.date(),
  startTime: z.string(),
  endTime: z.string(),
  endsNextDay: z.boolean(),
  unpaidBreakMin: z.string(),
  paidBreakMin: z.string(),
  reason: z.string(),
});

export type CorrectionFormValues = z.infer<typeof correctionDraftSchema>;

type SpanValues = Pick<CorrectionFormValues, 'date' | 'startTime' | 'endTime' | 'endsNextDay'>;

/** What is known of the shift when the form opens. */
export interface CorrectionPrefill extends Pick<CorrectionFormValues, 'site' | 'date'> {
  startAt?: string;
  endAt?: string | null;
  paidBreakMin?: number;
  unpaidBreakMin?: number;
  reason?: string;
}

export function createFormValues(
  { site, date, startAt, endAt, paidBreakMin, unpaidBreakMin, reason = '' }: CorrectionPrefill,
  timeZone: string,
): CorrectionFormValues {
  const startTime = startAt ? getZonedTime(startAt, timeZone) : '';
  // The form reads equal times as 24 hours, so a shift of under a minute opens with no end.
  const isZeroLength = startAt && endAt && countMinutes(startAt, endAt) === 0;
  const endTime = endAt && !isZeroLength ? getZonedTime(endAt, timeZone) : '';
  const endDate = endAt ? getZonedDate(endAt, timeZone) : date;
  return {
    site,
    date,
    startTime,
    endTime,
    endsNextDay: endDate > date && !mustEndNextDay({ startTime, endTime }),
    unpaidBreakMin: unpaidBreakMin ? String(unpaidBreakMin) : '',
    paidBreakMin: paidBreakMin ? String(paidBreakMin) : '',
    reason,
  };
}

export function mustEndNextDay({
  startTime,
  endTime,
}: Pick<SpanValues, 'startTime' | 'endTime'>): boolean {
  return endTime !== '' && endTime <= startTime;
}

/** Returns local times, which the server converts from the organisation's time zone. */
export function createLocalSpan(
  values: SpanValues,
): Pick<CorrectionCreate, 'localStartAt' | 'localEndAt'> {
  const { date, startTime, endTime } = values;
  const endDate = values.endsNextDay || mustEndNextDay(values) ? addCalendarDays(date, 1) : date;
  return { localStartAt: `${date}T${startTime}`, localEndAt: `${endDate}T${endTime}` };
}

/** Returns 0 for blank `text`, and null unless it is a whole number. */
export function parseMinutes(text: string): number | null {
  const digits = toLatinDigits(text).trim();
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

export function createCorrectionSchema(
  t: TFunction,
): ZodType<CorrectionCreate, CorrectionFormValues> {
  const timeSchema = z.string().min(1, t('corrections.form.timeRequired'));
  const minutesSchema = z
    .string()
    .transform(parseMinutes)
    .pipe(z.number(t('corrections.form.minutesInvalid')));
  return correctionDraftSchema
    .extend({
      site: correctionDraftSchema.shape.site.refine(Boolean, t('corrections.form.siteRequired')),
      startTime: timeSchema,
      endTime: timeSchema,
      unpaidBreakMin: minutesSchema,
      paidBreakMin: minutesSchema,
      reason: z.string().trim().min(1, t('corrections.form.reasonRequired')),
    })
    .transform(({ site, unpaidBreakMin, paidBreakMin, reason, ...spanValues }) => ({
      siteId: site?.id,
      ...createLocalSpan(spanValues),
      unpaidBreakMin,
      paidBreakMin,
      reason,
    }));
}

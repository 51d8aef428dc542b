import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { z, type ZodType } from 'zod';

import type { LeaveRequestCreate, LeaveRequestRead } from '@/api/generated';
import { attachmentSchema, getAttachmentKey, isUploaded } from '@/lib/requests/attachments';
import { countWorkingDays, type WorkCalendar } from '@/lib/working-days';

const MAX_CALENDAR_DAY_COUNT = 366;

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid', 'other'] as const;

export const leaveDraftSchema = z.object({
  type: z.enum(LEAVE_TYPES),
  startDate: z.string(),
  endDate: z.string(),
  note: z.string(),
  document: attachmentSchema,
});

export type LeaveFormValues = z.infer<typeof leaveDraftSchema>;

export function getLeaveFormValues(leave: LeaveRequestRead | undefined): LeaveFormValues {
  return {
    type: leave?.type ?? 'annual',
    startDate: leave?.startDate ?? '',
    endDate: leave?.endDate ?? '',
    note: leave?.note ?? '',
    document: leave?.document ?? null,
  };
}

function findRangeError(
  { startDate, endDate }: LeaveFormValues,
  calendar: WorkCalendar,
): 'dateOrder' | 'tooLong' | 'noWorkingDays' | null {
  if (!startDate || !endDate) {
    return null;
  }
  if (endDate < startDate) {
    return 'dateOrder';
  }
  if (differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) >= MAX_CALENDAR_DAY_COUNT) {
    return 'tooLong';
  }
  return countWorkingDays(startDate, endDate, calendar) === 0 ? 'noWorkingDays' : null;
}

export function createLeaveSchema(
  t: TFunction,
  calendar: WorkCalendar,
): ZodType<LeaveRequestCreate, LeaveFormValues> {
  const requiredDate = z.string().min(1, t('requests.form.dateRequired'));
  return leaveDraftSchema
    .extend({
      startDate: requiredDate,
      endDate: requiredDate,
      document: attachmentSchema.refine(
        (document) => document === null || isUploaded(document),
        t('requests.upload.unfinished'),
      ),
    })
    .superRefine((values, context) => {
      const rangeError = findRangeError(values, calendar);
      if (rangeError) {
        const message = t(`requests.leave.${rangeError}`);
        context.addIssue({ code: 'custom', path: ['endDate'], message });
      }
    })
    .transform(({ document, ...values }) => ({
      ...values,
      documentKey: getAttachmentKey(document),
    }));
}

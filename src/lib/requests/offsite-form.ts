import type { TFunction } from 'i18next';
import { z, type ZodType } from 'zod';

import type { OffsiteRequestCreate } from '@/api/generated';

const MIN_REASON_LENGTH = 10;
const LAST_HOUR = 23;

export const DEFAULT_WINDOW = { fromTime: '09:00', toTime: '17:00' };

export const offsiteDraftSchema = z.object({
  date: z.iso.date(),
  fromTime: z.string(),
  toTime: z.string(),
  place: z.string(),
  reason: z.string(),
});

export type OffsiteFormValues = z.infer<typeof offsiteDraftSchema>;

export function createOffsiteSchema(
  t: TFunction,
): ZodType<OffsiteRequestCreate, OffsiteFormValues> {
  return offsiteDraftSchema
    .extend({
      place: z.string().trim().min(1, t('requests.offsite.placeRequired')),
      reason: z.string().trim().min(MIN_REASON_LENGTH, t('requests.offsite.reasonTooShort')),
    })
    .refine(({ fromTime, toTime }) => toTime > fromTime, {
      path: ['toTime'],
      error: t('requests.offsite.timeOrder'),
    });
}

function formatHour(hour: number): string {
  return hour > LAST_HOUR ? '23:59' : `${String(hour).padStart(2, '0')}:00`;
}

/** Returns a window that holds a punch at `punchTime` (`HH:MM`) and the rest of a usual day. */
export function suggestWindow(punchTime: string): typeof DEFAULT_WINDOW {
  const hour = Number(punchTime.slice(0, 2));
  const earliestEnd = formatHour(hour + 2);
  return {
    fromTime: formatHour(hour),
    toTime: earliestEnd > DEFAULT_WINDOW.toTime ? earliestEnd : DEFAULT_WINDOW.toTime,
  };
}

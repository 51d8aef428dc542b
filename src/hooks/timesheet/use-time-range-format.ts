import { useTranslation } from 'react-i18next';

import type { ShiftTimesRead } from '@/api/generated';
import { useFormat } from '@/hooks/use-format';

/** Returns a formatter that gives "09:00 – 17:00", or "Since 09:00" for a running shift. */
export function useTimeRangeFormat(): (times: ShiftTimesRead) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return ({ startAt, endAt }) =>
    endAt === null
      ? t('timesheet.since', { start: formatTime(startAt) })
      : t('timesheet.timeRange', { start: formatTime(startAt), end: formatTime(endAt) });
}

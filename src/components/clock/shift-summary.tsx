import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useTimeRangeFormat } from '@/hooks/timesheet/use-time-range-format';
import { useFormat } from '@/hooks/use-format';
import type { LocalShift } from '@/lib/clock/local-shifts';
import { joinDetails } from '@/lib/details';
import { preventWrap } from '@/lib/line-breaks';

export function ShiftSummary({ shift }: { shift: LocalShift }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const formatTimeRange = useTimeRangeFormat();
  const details = [
    formatTimeRange(shift),
    shift.unpaidBreakMin > 0 &&
      t('clock.summary.unpaidBreak', { duration: formatDuration(shift.unpaidBreakMin) }),
    shift.paidBreakMin > 0 &&
      t('clock.summary.paidBreak', { duration: formatDuration(shift.paidBreakMin) }),
  ];
  return (
    <>
      <Text role="heading" variant="title">
        {t('clock.summary.title', { duration: preventWrap(formatDuration(shift.netMin ?? 0)) })}
      </Text>
      <Text variant="paragraph" color="secondary">
        {joinDetails(...details)}
      </Text>
    </>
  );
}

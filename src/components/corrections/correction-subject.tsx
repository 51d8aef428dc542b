import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { DateTile } from '@/components/timesheet/date-tile';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useTimeRangeFormat } from '@/hooks/timesheet/use-time-range-format';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';
import { preventWrap } from '@/lib/line-breaks';

/** The shift that a correction changes, as it is recorded now. */
export function CorrectionSubject({ shift }: { shift: ShiftRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormat();
  const formatTimeRange = useTimeRangeFormat();
  const subtitle =
    shift.netMin === null
      ? t('corrections.form.recordedStart', { time: formatTime(shift.startAt) })
      : t('corrections.form.recorded', {
          summary: joinDetails(
            preventWrap(formatTimeRange(shift)),
            preventWrap(formatDuration(shift.netMin)),
          ),
        });
  return (
    <Card className="py-1">
      <ListRow
        leading={<DateTile date={shift.date} />}
        title={shift.siteName}
        subtitle={subtitle}
      />
    </Card>
  );
}

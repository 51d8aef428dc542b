import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PUNCH_ICONS } from '@/components/clock/punch-icons';
import { TimelineStep } from '@/components/requests/timeline-step';
import { TIME_STATUS_STYLES } from '@/constants/time-status-styles';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';
import { getBreakType, type TimedPunch } from '@/lib/timesheet/shift-segments';
import type { TimeStatus } from '@/lib/timesheet/shift-status';

export interface PunchStepProps {
  punch: TimedPunch;
  shiftDate: string;
  isLast: boolean;
  status: TimeStatus;
  /** Replaces the name of the punch's kind. */
  title?: string;
  evidence?: string;
  children?: ReactNode;
}

/** One row of a shift's timeline. */
export function PunchStep({
  punch,
  shiftDate,
  isLast,
  status,
  title,
  evidence,
  children,
}: PunchStepProps): ReactElement {
  const { t } = useTranslation();
  const { getDate, formatDate, formatTime } = useFormat();
  const { tone, icon } = TIME_STATUS_STYLES[status];
  const date = getDate(punch.at);
  const kindName = punch.kind === 'break_start' ? getBreakType(punch) : punch.kind;
  const time = formatTime(punch.at);
  return (
    <TimelineStep
      icon={tone === 'success' ? PUNCH_ICONS[punch.kind] : icon}
      tone={tone}
      title={title ?? t(`timesheet.punch.${kindName}`)}
      time={date === shiftDate ? time : `${formatDate(date, 'weekday')} ${time}`}
      subtitle={joinDetails(t(`timesheet.status.${status}`), evidence)}
      isLast={isLast}
    >
      {children}
    </TimelineStep>
  );
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PUNCH_ICONS } from '@/components/clock/punch-icons';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONE_FILL_CLASSES } from '@/constants/colors';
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
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx(
            'size-9 items-center justify-center rounded-full',
            TONE_FILL_CLASSES[tone],
          )}
        >
          <Icon name={tone === 'success' ? PUNCH_ICONS[punch.kind] : icon} size={18} color={tone} />
        </View>
        {!isLast && <View className="w-0.5 grow bg-border" />}
      </View>
      <View className={clsx('flex-1', !isLast && 'pb-4')}>
        <View accessible className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="rowTitle">{title ?? t(`timesheet.punch.${kindName}`)}</Text>
          <Text variant="rowTitle" isTabular>
            {date !== shiftDate && `${formatDate(date, 'weekday')} `}
            {formatTime(punch.at)}
          </Text>
        </View>
        <Text variant="caption" color="secondary">
          {joinDetails(t(`timesheet.status.${status}`), evidence)}
        </Text>
        {children}
      </View>
    </View>
  );
}

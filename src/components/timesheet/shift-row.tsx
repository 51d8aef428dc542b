import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTile } from '@/components/timesheet/date-tile';
import { TimeStatusChip } from '@/components/timesheet/time-status-chip';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useTimeRangeFormat } from '@/hooks/timesheet/use-time-range-format';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { countNetMinutes, type LocalShift } from '@/lib/clock/local-shifts';
import { listShiftStatuses } from '@/lib/timesheet/shift-status';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  /** What a screen reader says in place of `text`. */
  label?: string;
}

function IconCaption({ icon, text, label }: IconCaptionProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label ?? text} className="flex-row items-center gap-1">
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="caption" color="secondary">
        {text}
      </Text>
    </View>
  );
}

interface ShiftRowProps {
  shift: LocalShift;
  hasPendingCorrection: boolean;
  nowMs: number;
}

export function ShiftRow({ shift, hasPendingCorrection, nowMs }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDate, formatDate, formatDuration } = useFormat();
  const formatTimeRange = useTimeRangeFormat();
  const isLargeText = useIsLargeText();
  const [status] = listShiftStatuses(shift, hasPendingCorrection);
  const breakMin = shift.paidBreakMin + shift.unpaidBreakMin;
  const isOvernight = shift.endAt !== null && getDate(shift.endAt) !== shift.date;

  function openShift(): void {
    const { stored, key, date } = shift;
    navigation.navigate('ShiftDetail', stored ? { shiftId: stored.id } : { shiftKey: key, date });
  }

  return (
    <Card onPress={openShift} className="flex-row items-center gap-3">
      {!isLargeText && <DateTile date={shift.date} />}
      <View className="flex-1 gap-0.5">
        {isLargeText && (
          <Text variant="overline" color="secondary">
            {formatDate(shift.date, 'weekdayShort')}
          </Text>
        )}
        <View className={clsx(!isLargeText && 'flex-row flex-wrap justify-between gap-x-2')}>
          <Text variant="rowTitle">{formatTimeRange(shift)}</Text>
          <Text variant="rowTitle">
            {formatDuration(shift.netMin ?? countNetMinutes(shift, nowMs))}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View
            className={clsx(
              'shrink grow flex-row flex-wrap',
              isLargeText ? 'basis-full gap-x-4' : 'basis-28 gap-x-2',
            )}
          >
            <Text variant="caption" color="secondary" className="shrink">
              {shift.siteName}
            </Text>
            {breakMin > 0 && (
              <IconCaption
                icon="break"
                text={formatDuration(breakMin)}
                label={t('timesheet.row.break', { duration: formatDuration(breakMin) })}
              />
            )}
            {isOvernight && <IconCaption icon="dark" text={t('timesheet.row.overnight')} />}
          </View>
          {status && <TimeStatusChip status={status} />}
        </View>
      </View>
    </Card>
  );
}

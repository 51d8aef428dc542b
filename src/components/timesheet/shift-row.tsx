import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTile } from '@/components/timesheet/date-tile';
import { TimeStatusChip } from '@/components/timesheet/time-status-chip';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTimeRangeFormat } from '@/hooks/timesheet/use-time-range-format';
import { useFormat } from '@/hooks/use-format';
import { countNetMinutes, type LocalShift } from '@/lib/clock/local-shifts';
import { joinDetails } from '@/lib/details';
import { listShiftStatuses } from '@/lib/timesheet/shift-status';

interface ShiftRowProps {
  shift: LocalShift;
  hasPendingCorrection: boolean;
  nowMs: number;
}

export function ShiftRow({ shift, hasPendingCorrection, nowMs }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDate, formatDuration } = useFormat();
  const formatTimeRange = useTimeRangeFormat();
  const [status] = listShiftStatuses(shift, hasPendingCorrection);
  const breakMin = shift.paidBreakMin + shift.unpaidBreakMin;
  const isOvernight = shift.endAt !== null && getDate(shift.endAt) !== shift.date;
  const { stored } = shift;
  const openShift =
    stored &&
    (() => {
      navigation.navigate('ShiftDetail', { shiftId: stored.id });
    });

  return (
    <Card onPress={openShift ?? undefined} className="flex-row items-center gap-3">
      <DateTile date={shift.date} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="rowTitle">{formatTimeRange(shift)}</Text>
          <Text variant="rowTitle">
            {formatDuration(shift.netMin ?? countNetMinutes(shift, nowMs))}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" color="secondary" className="shrink grow basis-28">
            {joinDetails(
              shift.siteName,
              isOvernight && t('timesheet.row.overnight'),
              breakMin > 0 && t('timesheet.row.break', { duration: formatDuration(breakMin) }),
            )}
          </Text>
          {status && <TimeStatusChip status={status} />}
        </View>
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ShiftBreakdown } from '@/components/timesheet/shift-breakdown';
import { TimeStatusChip } from '@/components/timesheet/time-status-chip';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTimeRangeFormat } from '@/hooks/timesheet/use-time-range-format';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { countNetMinutes, type LocalShift } from '@/lib/clock/local-shifts';
import { MINUTE_MS } from '@/lib/durations';
import { listShiftSegments, type TimedPunch } from '@/lib/timesheet/shift-segments';
import type { TimeStatus } from '@/lib/timesheet/shift-status';

interface ShiftTotalsCardProps {
  shift: LocalShift;
  punches: TimedPunch[];
  statuses: TimeStatus[];
  /** Shown when the shift is another member's. */
  memberName?: string;
}

export function ShiftTotalsCard({
  shift,
  punches,
  statuses,
  memberName,
}: ShiftTotalsCardProps): ReactElement {
  const { formatDuration } = useFormat();
  const formatTimeRange = useTimeRangeFormat();
  const nowMs = useNow(MINUTE_MS);
  const [mainStatus, ...otherStatuses] = statuses;
  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="overline" color="secondary" className="shrink grow">
            {shift.siteName}
          </Text>
          {mainStatus && <TimeStatusChip status={mainStatus} />}
        </View>
        <Text variant="display" isTabular testID="shift-net-time">
          {formatDuration(shift.netMin ?? countNetMinutes(shift, nowMs))}
        </Text>
        {memberName !== undefined && <Text variant="label">{memberName}</Text>}
        {!shift.stored?.voided && (
          <Text variant="caption" color="secondary">
            {formatTimeRange(shift)}
          </Text>
        )}
      </View>
      {otherStatuses.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {otherStatuses.map((status) => (
            <TimeStatusChip key={status} status={status} />
          ))}
        </View>
      )}
      <ShiftBreakdown segments={listShiftSegments(shift, punches, nowMs)} />
    </Card>
  );
}

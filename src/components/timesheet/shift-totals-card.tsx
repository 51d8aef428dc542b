import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeStatusChip } from '@/components/timesheet/time-status-chip';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTimeRangeFormat } from '@/hooks/timesheet/use-time-range-format';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { countNetMinutes, type LocalShift } from '@/lib/clock/local-shifts';
import { joinDetails } from '@/lib/details';
import { MINUTE_MS } from '@/lib/durations';
import {
  listShiftSegments,
  type ShiftSegment,
  type TimedPunch,
} from '@/lib/timesheet/shift-segments';
import type { TimeStatus } from '@/lib/timesheet/shift-status';
import { sumField } from '@/lib/timesheet/week';

const SEGMENT_CLASSES: Record<ShiftSegment['type'], string> = {
  work: 'bg-accent',
  paidBreak: 'bg-position/70',
  unpaidBreak: 'bg-secondary/60',
};

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}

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
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const formatTimeRange = useTimeRangeFormat();
  const nowMs = useNow(MINUTE_MS);
  const segments = listShiftSegments(shift, punches, nowMs).filter(
    (segment) => segment.durationMin > 0,
  );

  function sumMinutes(type: ShiftSegment['type']): number {
    const matchingSegments = segments.filter((segment) => segment.type === type);
    return sumField(matchingSegments, 'durationMin');
  }

  const [mainStatus, ...otherStatuses] = statuses;
  const unpaidMin = sumMinutes('unpaidBreak');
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
        <Text variant="caption" color="secondary">
          {joinDetails(memberName, !shift.stored?.voided && formatTimeRange(shift))}
        </Text>
      </View>
      {otherStatuses.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {otherStatuses.map((status) => (
            <TimeStatusChip key={status} status={status} />
          ))}
        </View>
      )}
      <View
        aria-hidden
        className={clsx('h-3.5 flex-row gap-0.5 rounded-md', segments.length === 0 && 'bg-control')}
      >
        {segments.map(({ type, durationMin }, index) => (
          <View
            key={index}
            className={clsx('min-w-1 rounded-md', SEGMENT_CLASSES[type])}
            style={{ flex: durationMin }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure
          label={t('timesheet.detail.onClock')}
          value={formatDuration(sumField(segments, 'durationMin'))}
        />
        <Figure
          label={t('timesheet.detail.paidBreak')}
          value={formatDuration(sumMinutes('paidBreak'))}
        />
        <Figure
          label={t('timesheet.detail.unpaidBreak')}
          value={
            unpaidMin > 0
              ? t('timesheet.detail.deducted', { duration: formatDuration(unpaidMin) })
              : formatDuration(0)
          }
        />
      </View>
    </Card>
  );
}

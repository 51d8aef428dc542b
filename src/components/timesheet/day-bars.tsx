import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayTotals } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { RunningTime } from '@/lib/timesheet/week';

/** A full bar is ten hours, unless a day of the week is longer. */
const MIN_SCALE_MIN = 600;

function Bar({ fraction, className }: { fraction: number; className: string }): ReactElement {
  return (
    <View
      className={clsx('absolute inset-x-0 bottom-0 min-h-1.5 rounded-[10px]', className)}
      style={{ height: `${100 * Math.min(1, fraction)}%` }}
    />
  );
}

interface DayBarsProps {
  days: DayTotals[];
  runningTime: RunningTime | undefined;
}

export function DayBars({ days, runningTime }: DayBarsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const scaleMin = Math.max(MIN_SCALE_MIN, ...days.map((day) => day.netMin));
  const dayTexts = days.map(
    ({ date, netMin }) => `${formatDate(date, 'weekdayName')}: ${formatDuration(netMin)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('timesheet.week.chart', { days: dayTexts.join('. ') })}
      className="mt-3 flex-row justify-between gap-2"
    >
      {days.map(({ date, netMin }) => (
        <View key={date} className="max-w-8 flex-1 gap-1.5">
          <View className="h-16 overflow-hidden rounded-[10px] bg-foreground/10">
            {runningTime?.date === date && (
              <Bar
                fraction={(netMin + runningTime.netMin) / scaleMin}
                className="bg-foreground/40"
              />
            )}
            {netMin > 0 && <Bar fraction={netMin / scaleMin} className="bg-foreground" />}
          </View>
          <Text variant="chip" className="text-center">
            {formatDate(date, 'weekdayInitial')}
          </Text>
        </View>
      ))}
    </View>
  );
}

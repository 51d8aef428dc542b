import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PositionBadge } from '@/components/clock/position-badge';
import { RunningTimer } from '@/components/clock/running-timer';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { ClockSite } from '@/lib/clock/clock-view';
import { countNetMinutes, type LocalShift } from '@/lib/clock/local-shifts';
import { MINUTE_MS } from '@/lib/durations';
import { preventWrap } from '@/lib/line-breaks';

const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** The state and timer of a running shift. On the clock the timer leaves out unpaid breaks. */
export function ShiftStatus({
  shift,
  site,
}: {
  shift: LocalShift;
  site: ClockSite | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormat();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || width < MIN_SIDE_BY_SIDE_WIDTH;
  const { runningBreak } = shift;
  const timerStartMs = runningBreak
    ? Date.parse(runningBreak.startAt)
    : Date.parse(shift.startAt) + shift.unpaidBreakMin * MINUTE_MS;

  return (
    <View>
      <View className={isStacked ? 'gap-1' : 'flex-row items-center justify-between gap-2'}>
        <View className="shrink">
          <View className="flex-row items-center gap-1.5">
            {!isLargeText && (
              <View
                className={clsx('size-2 rounded-full', runningBreak ? 'bg-info' : 'bg-success')}
              />
            )}
            <Text variant="overline" color={runningBreak ? 'info' : 'success'} className="shrink">
              {runningBreak
                ? t('clock.state.onBreak', { time: formatTime(runningBreak.startAt) })
                : t('clock.state.onClock', { time: formatTime(shift.startAt) })}
            </Text>
          </View>
          <RunningTimer startMs={timerStartMs} />
        </View>
        <PositionBadge site={site} isInline={isStacked} />
      </View>
      {runningBreak && (
        <Text variant="paragraph" color="secondary">
          {t(runningBreak.paid ? 'clock.break.paidSummary' : 'clock.break.unpaidSummary', {
            duration: preventWrap(formatDuration(countNetMinutes(shift, runningBreak.startAt))),
          })}
        </Text>
      )}
      {!runningBreak && shift.unpaidBreakMin > 0 && (
        <Text variant="caption" color="secondary">
          {t('clock.break.deducted', { duration: formatDuration(shift.unpaidBreakMin) })}
        </Text>
      )}
    </View>
  );
}

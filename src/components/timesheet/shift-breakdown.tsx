import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { ShiftSegment } from '@/lib/timesheet/shift-segments';
import { sumField } from '@/lib/timesheet/week';

const SEGMENT_CLASSES: Record<ShiftSegment['type'], string> = {
  work: 'bg-accent',
  paidBreak: 'bg-position/70',
  unpaidBreak: 'bg-secondary/60',
};

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const isLargeText = useIsLargeText();
  const hasShortLines = useHasShortLines();
  return (
    <View
      accessible
      className={clsx(
        isLargeText && !hasShortLines && 'flex-row flex-wrap items-center justify-between gap-x-3',
      )}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}

/** A bar of a shift's work and breaks, and the totals that are its text equivalent. */
export function ShiftBreakdown({ segments }: { segments: ShiftSegment[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const isLargeText = useIsLargeText();
  const visibleSegments = segments.filter((segment) => segment.durationMin > 0);

  function sumMinutes(type: ShiftSegment['type']): number {
    const matchingSegments = visibleSegments.filter((segment) => segment.type === type);
    return sumField(matchingSegments, 'durationMin');
  }

  const unpaidMin = sumMinutes('unpaidBreak');
  return (
    <>
      <View
        aria-hidden
        className={clsx(
          'h-3.5 flex-row gap-0.5 rounded-md',
          visibleSegments.length === 0 && 'bg-control',
        )}
      >
        {visibleSegments.map(({ type, durationMin }, index) => (
          <View
            key={index}
            className={clsx('min-w-1 rounded-md', SEGMENT_CLASSES[type])}
            style={{ flex: durationMin }}
          />
        ))}
      </View>
      <View
        className={clsx('gap-x-3 gap-y-2', !isLargeText && 'flex-row flex-wrap justify-between')}
      >
        <Figure
          label={t('timesheet.detail.onClock')}
          value={formatDuration(sumField(visibleSegments, 'durationMin'))}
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
    </>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CorrectionRead, ShiftTimesRead } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { addCalendarDays } from '@/lib/calendar';

const ROW_NAMES = ['start', 'end', 'paidBreak', 'unpaidBreak', 'net'] as const;

const VALUE_CLASS = 'min-w-[88px] flex-1';

type RowName = (typeof ROW_NAMES)[number];

/** A shift's values before and after `correction`, with the changed ones emphasised. */
export function CorrectionComparison({ correction }: { correction: CorrectionRead }): ReactElement {
  const { t } = useTranslation();
  const { getDate, formatDate, formatTime, formatDuration } = useFormat();
  const isLargeText = useIsLargeText();
  const noValue = t('corrections.comparison.none');

  function formatInstant(instant: string | null | undefined): string {
    if (!instant) {
      return noValue;
    }
    const date = getDate(instant);
    const time = formatTime(instant);
    if (date === correction.date) {
      return time;
    }
    const isNextDay = date === addCalendarDays(correction.date, 1);
    return `${formatDate(date, isNextDay ? 'weekday' : 'short')} ${time}`;
  }

  function formatMinutes(minutes: number | null | undefined): string {
    return typeof minutes === 'number' ? formatDuration(minutes) : noValue;
  }

  function formatColumn(times: ShiftTimesRead | null): Record<RowName, string> {
    return {
      start: formatInstant(times?.startAt),
      end: formatInstant(times?.endAt),
      paidBreak: formatMinutes(times?.paidBreakMin),
      unpaidBreak: formatMinutes(times?.unpaidBreakMin),
      net: formatMinutes(times?.netMin),
    };
  }

  const beforeTexts = formatColumn(correction.before);
  const afterTexts = formatColumn(correction.after);
  const hasPaidBreak = [correction.before, correction.after].some((times) => times?.paidBreakMin);
  const rowNames = ROW_NAMES.filter((name) => name !== 'paidBreak' || hasPaidBreak);

  return (
    <View className={isLargeText ? 'gap-3' : 'gap-1.5'}>
      <View aria-hidden className="flex-row gap-2">
        {!isLargeText && <View className="flex-1" />}
        <Text variant="overline" color="secondary" className={VALUE_CLASS}>
          {t('corrections.comparison.before')}
        </Text>
        <Text variant="overline" color="secondary" className={VALUE_CLASS}>
          {t('corrections.comparison.after')}
        </Text>
      </View>
      {rowNames.map((name) => {
        const label = t(`corrections.comparison.${name}`);
        const before = beforeTexts[name];
        const after = afterTexts[name];
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t('corrections.comparison.change', { label, before, after })}
            className={clsx(
              'flex-row items-center gap-x-2',
              isLargeText && 'flex-wrap',
              name === 'net' && 'border-t border-border pt-1.5',
            )}
          >
            <Text variant="caption" color="secondary" className={isLargeText ? 'w-full' : 'flex-1'}>
              {label}
            </Text>
            <Text variant="paragraph" color="secondary" className={VALUE_CLASS}>
              {before}
            </Text>
            <Text
              variant={before === after ? 'paragraph' : 'rowTitle'}
              color={before === after ? 'secondary' : 'foreground'}
              className={VALUE_CLASS}
            >
              {after}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

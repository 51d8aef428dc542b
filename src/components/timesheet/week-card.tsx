import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayTotals } from '@/api/generated';
import { DayBars } from '@/components/timesheet/day-bars';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import type { Week } from '@/hooks/timesheet/use-week';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';
import { type RunningTime, sumField } from '@/lib/timesheet/week';

export interface WeekCardProps {
  week: Week;
  days: DayTotals[];
  runningTime: RunningTime | undefined;
}

export function WeekCard({ week, days, runningTime }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration } = useFormat();
  const unpaidMin = sumField(days, 'unpaidBreakMin');
  const paidMin = sumField(days, 'paidBreakMin');
  const breakParts = joinDetails(
    unpaidMin > 0 && t('timesheet.week.unpaid', { duration: formatDuration(unpaidMin) }),
    paidMin > 0 && t('timesheet.week.paid', { duration: formatDuration(paidMin) }),
  );
  return (
    <HeroCard>
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        {week.offset === 0 && <Text variant="overline">{t('timesheet.week.current')}</Text>}
        {week.offset === -1 && <Text variant="overline">{t('timesheet.week.last')}</Text>}
        <Text variant="overline" className="shrink">
          {formatDateRange(week.startDate, week.endDate)}
        </Text>
      </View>
      <Text variant="display" isTabular testID="week-total">
        {formatDuration(sumField(days, 'netMin'))}
      </Text>
      {runningTime && (
        <Text variant="label">
          {t('timesheet.week.running', { duration: formatDuration(runningTime.netMin) })}
        </Text>
      )}
      {breakParts !== '' && (
        <Text variant="caption">{t('timesheet.week.breaks', { parts: breakParts })}</Text>
      )}
      <DayBars days={days} runningTime={runningTime} />
      {week.offset < -1 && (
        <Button
          label={t('timesheet.week.backToCurrent')}
          icon="calendar"
          variant="plain"
          size="pill"
          className="-mb-3 mt-1"
          onPress={() => {
            week.setOffset(0);
          }}
        />
      )}
    </HeroCard>
  );
}

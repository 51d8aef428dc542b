import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayTotals } from '@/api/generated';
import { DayBars } from '@/components/timesheet/day-bars';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import type { Week } from '@/hooks/timesheet/use-week';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';
import { sumField } from '@/lib/timesheet/week';

export function WeekCard({ week, days }: { week: Week; days: DayTotals[] }): ReactElement {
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
      <Text variant="overline">
        {joinDetails(
          week.offset === 0 && t('timesheet.week.current'),
          week.offset === -1 && t('timesheet.week.last'),
          formatDateRange(week.startDate, week.endDate),
        )}
      </Text>
      <Text variant="display" isTabular testID="week-total">
        {formatDuration(sumField(days, 'netMin'))}
      </Text>
      <Text variant="caption">
        {breakParts
          ? t('timesheet.week.breaks', { parts: breakParts })
          : t('timesheet.week.noBreaks')}
      </Text>
      <DayBars days={days} />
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

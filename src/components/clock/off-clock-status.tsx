import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PositionBadge } from '@/components/clock/position-badge';
import { ShiftSummary } from '@/components/clock/shift-summary';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';
import { useRecentResult } from '@/hooks/clock/use-recent-result';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { ClockSite, ClockView } from '@/lib/clock/clock-view';
import { toLocalShift } from '@/lib/clock/local-shifts';
import { MINUTE_MS } from '@/lib/durations';

function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

function Greeting({ weekNetMin }: { weekNetMin: number }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormat();
  const { member } = useMembership();
  const [givenName = ''] = member.name.split(' ');
  const dayPeriod = getDayPeriod(formatTime(useNow(MINUTE_MS)));
  return (
    <>
      <Text role="heading" variant="title">
        {t(`clock.greeting.${dayPeriod}`, { name: givenName })}
      </Text>
      <Text variant="paragraph" color="secondary">
        {weekNetMin > 0
          ? t('clock.weekTotal', { duration: formatDuration(weekNetMin) })
          : t('clock.weekEmpty')}
      </Text>
    </>
  );
}

/** Shows the summary of the shift that has just ended, or else a greeting. */
export function OffClockStatus({
  view,
  site,
}: {
  view: ClockView;
  site: ClockSite | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const resultShift = useRecentResult()?.shift;
  const endedShift =
    view.endedShift ?? (resultShift?.state === 'closed' ? toLocalShift(resultShift) : null);
  return (
    <View className="gap-0.5">
      <View className="mb-1 min-h-[26px] flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
        <Text variant="overline" color="secondary" className="grow">
          {t('clock.state.offClock')}
        </Text>
        <PositionBadge site={site} isInline />
      </View>
      {endedShift ? <ShiftSummary shift={endedShift} /> : <Greeting weekNetMin={view.weekNetMin} />}
    </View>
  );
}

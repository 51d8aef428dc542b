import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionLinks } from '@/components/timesheet/correction-links';
import { EmptyWeek } from '@/components/timesheet/empty-week';
import { ShiftRow } from '@/components/timesheet/shift-row';
import { WeekCard, type WeekCardProps } from '@/components/timesheet/week-card';
import { GroupLabel } from '@/components/ui/group-label';
import { Notice } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';
import type { TimesheetQuery } from '@/hooks/timesheet/use-timesheet';
import type { Week } from '@/hooks/timesheet/use-week';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { LocalShift } from '@/lib/clock/local-shifts';
import { MINUTE_MS } from '@/lib/durations';
import type { ShiftOwner } from '@/lib/timesheet/shift-owner';
import { addQueuedTotals, findRunningTime, sumField } from '@/lib/timesheet/week';

function WeekHeader(props: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const shiftCount = sumField(props.days, 'shiftCount');
  return (
    <>
      <WeekCard {...props} />
      {shiftCount > 0 && (
        <GroupLabel>{t('timesheet.week.shiftCount', { count: shiftCount })}</GroupLabel>
      )}
    </>
  );
}

interface WeekListProps {
  owner: ShiftOwner;
  week: Week;
  query: TimesheetQuery;
  shifts: LocalShift[];
}

export function WeekList({ owner, week, query, shifts }: WeekListProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { formatDateRange } = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const isOwn = owner.memberId === member.id;
  const hasHeader = !isOwn || !query.isPending;
  const timesheet = query.data?.pages[0];
  const visibleShifts = query.isPending ? [] : shifts;
  const partialWeekNotice = visibleShifts.length > 0 && (
    <Notice
      tone="neutral"
      icon="offline"
      title={t('timesheet.week.onlyQueued')}
      message={t('timesheet.week.onlyQueuedHint')}
      actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
    />
  );

  return (
    <QueryList
      key={week.startDate}
      query={query}
      items={visibleShifts}
      getKey={(shift) => shift.key}
      renderItem={(shift) => (
        <ShiftRow
          shift={shift}
          nowMs={nowMs}
          hasPendingCorrection={
            timesheet?.pendingCorrectionShiftIds.some((id) => id === shift.stored?.id) ?? false
          }
        />
      )}
      header={
        hasHeader && (
          <>
            {!isOwn && (
              <Text role="heading" variant="heading">
                {owner.memberName}
              </Text>
            )}
            {timesheet && (
              <WeekHeader
                week={week}
                days={addQueuedTotals(timesheet.days, shifts)}
                runningTime={findRunningTime(shifts, nowMs)}
              />
            )}
            {!timesheet && query.isError && (
              <>
                <GroupLabel>{formatDateRange(week.startDate, week.endDate)}</GroupLabel>
                {partialWeekNotice}
              </>
            )}
          </>
        )
      }
      empty={<EmptyWeek isCurrent={week.offset === 0} isOwn={isOwn} />}
      footer={
        timesheet && (
          <CorrectionLinks
            owner={owner}
            week={week}
            pendingCount={timesheet.pendingCorrectionCount}
          />
        )
      }
      skeleton={
        <>
          <SkeletonBlock className="mb-9 h-[218px] rounded-hero" />
          <SkeletonRows />
        </>
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { RefusedPunches } from '@/components/clock/refused-punches';
import { QueuedPunchSteps } from '@/components/timesheet/queued-punch-steps';
import { ShiftSkeleton } from '@/components/timesheet/shift-skeleton';
import { ShiftTotalsCard } from '@/components/timesheet/shift-totals-card';
import { StoredShiftDetail } from '@/components/timesheet/stored-shift-detail';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupLabel } from '@/components/ui/group-label';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';
import { useOwnShifts } from '@/hooks/timesheet/use-own-shifts';
import { useTimesheet } from '@/hooks/timesheet/use-timesheet';
import { useFormat } from '@/hooks/use-format';
import { getWeekStartDate } from '@/lib/calendar';
import type { LocalShift } from '@/lib/clock/local-shifts';
import { groupPunchesByShift } from '@/lib/timesheet/punch-groups';
import { toTimedPunch } from '@/lib/timesheet/shift-segments';
import { listShiftStatuses } from '@/lib/timesheet/shift-status';

function QueuedShiftHistory({ shift }: { shift: LocalShift }): ReactElement {
  const { t } = useTranslation();
  const groups = groupPunchesByShift(useUnsentPunches());
  const punches = groups.find(([clockIn]) => clockIn.localId === shift.key) ?? [];
  return (
    <>
      <ShiftTotalsCard
        shift={shift}
        punches={punches.map(toTimedPunch)}
        statuses={listShiftStatuses(shift, false)}
      />
      <GroupLabel>{t('timesheet.detail.punches')}</GroupLabel>
      <Card>
        <QueuedPunchSteps punches={punches} shiftDate={shift.date} />
      </Card>
      <Text variant="caption" color="secondary">
        {t('clock.result.pendingMessage', { count: punches.length })}
      </Text>
    </>
  );
}

/** Identifies a shift that has no id yet, because its clock-in is queued. */
export type QueuedShiftReference = Record<'shiftKey' | 'date', string>;

/** Shows a shift from the punch queue, and the server's record of it once that exists. */
export function QueuedShiftDetail({ shiftKey, date }: QueuedShiftReference): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { formatDate } = useFormat();
  const query = useTimesheet(getWeekStartDate(date, organisation.weekStart));
  const shift = useOwnShifts(getPagedItems(query.data), { startDate: date, endDate: date }).find(
    ({ key }) => key === shiftKey,
  );
  if (shift?.stored) {
    return <StoredShiftDetail shiftId={shift.stored.id} />;
  }

  function renderContent(): ReactElement {
    if (shift) {
      return <QueuedShiftHistory shift={shift} />;
    }
    // A synced shift leaves the queue before the refetched week holds it.
    if (query.isFetching || query.isError) {
      return <QueryPlaceholder query={query} skeleton={<ShiftSkeleton />} />;
    }
    return (
      <>
        <RefusedPunches />
        <EmptyState
          icon="error"
          title={t('timesheet.detail.refused')}
          message={t('timesheet.detail.refusedHint')}
        />
      </>
    );
  }

  return (
    <StackScreen title={formatDate(date, 'weekdayLong')}>
      <ScrollBody>{renderContent()}</ScrollBody>
    </StackScreen>
  );
}

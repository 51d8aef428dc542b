import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShiftDetail } from '@/api/generated';
import { CorrectionCard } from '@/components/corrections/correction-card';
import { LockedDayNotice } from '@/components/timesheet/locked-day-notice';
import { QueuedPunchSteps } from '@/components/timesheet/queued-punch-steps';
import { ShiftTotalsCard } from '@/components/timesheet/shift-totals-card';
import { StoredPunchStep } from '@/components/timesheet/stored-punch-step';
import { Card } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/hooks/account/use-membership';
import { useUnsentPunches } from '@/hooks/clock/use-unsent-punches';
import { applyQueuedPunches, toLocalShift } from '@/lib/clock/local-shifts';
import { listFollowingPunches } from '@/lib/timesheet/following-punches';
import { toTimedPunch } from '@/lib/timesheet/shift-segments';
import { listShiftStatuses } from '@/lib/timesheet/shift-status';

/** A shift's totals, its punches with any that are still queued, and its corrections. */
export function ShiftHistory({ shift }: { shift: ShiftDetail }): ReactElement {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const unsentPunches = useUnsentPunches();
  const isOwn = shift.memberId === member.id;
  const queuedPunches =
    isOwn && shift.state !== 'closed' ? listFollowingPunches(shift, unsentPunches) : [];
  const [localShift = toLocalShift(shift)] = applyQueuedPunches(
    [shift],
    queuedPunches,
    organisation.timeZone,
  );
  const punches = [...shift.punches, ...queuedPunches.map(toTimedPunch)];
  const hasPendingCorrection = shift.corrections.some(({ status }) => status === 'pending');
  const statuses = listShiftStatuses(localShift, hasPendingCorrection);
  const settledStatus = shift.reviewStatus === 'accepted' ? 'accepted' : 'verified';

  return (
    <>
      <ShiftTotalsCard
        shift={localShift}
        punches={punches}
        statuses={statuses.length > 0 ? statuses : [settledStatus]}
        memberName={isOwn ? undefined : shift.memberName}
      />
      {statuses.includes('autoClosed') && !hasPendingCorrection && (
        <Notice
          tone="warning"
          icon="warning"
          title={t('timesheet.detail.autoClosed')}
          message={t('timesheet.detail.autoClosedHint')}
        />
      )}
      {shift.locked && <LockedDayNotice />}
      {punches.length > 0 && (
        <>
          <GroupLabel>{t('timesheet.detail.punches')}</GroupLabel>
          <Card>
            {shift.punches.map((punch) => (
              <StoredPunchStep
                key={punch.id}
                punch={punch}
                shift={shift}
                isOwn={isOwn}
                isLast={punch === punches.at(-1)}
              />
            ))}
            <QueuedPunchSteps punches={queuedPunches} shiftDate={shift.date} />
          </Card>
        </>
      )}
      {shift.corrections.length > 0 && <GroupLabel>{t('corrections.title')}</GroupLabel>}
      {shift.corrections.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
    </>
  );
}

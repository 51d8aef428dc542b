import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CorrectionForm } from '@/components/corrections/correction-form';
import { FormLoader } from '@/components/corrections/form-loader';
import { useMembership } from '@/hooks/account/use-membership';
import { useClockQuery } from '@/hooks/clock/use-clock';
import { useRecentShifts } from '@/hooks/corrections/use-recent-shifts';
import { useShift } from '@/hooks/timesheet/use-shift';
import { useFormat } from '@/hooks/use-format';
import { createShiftPrefill, resolveRefusedPunch } from '@/lib/corrections/prefill';
import type { ShiftOwner } from '@/lib/timesheet/shift-owner';
import { isUnsent, type QueuedPunch, usePunchQueue } from '@/stores/punch-queue';

function StoredShiftForm({ shiftId }: { shiftId: string }): ReactElement {
  return (
    <FormLoader query={useShift(shiftId)}>
      {(shift) => {
        const prefill = createShiftPrefill(shift);
        // The key replaces values from a saved copy once a refetch differs. The draft keeps edits.
        return (
          <CorrectionForm
            key={JSON.stringify(prefill)}
            owner={shift}
            shift={shift}
            prefill={prefill}
            draftName={shiftId}
          />
        );
      }}
    </FormLoader>
  );
}

function RefusedPunchForm({
  owner,
  punch,
}: {
  owner: ShiftOwner;
  punch: QueuedPunch;
}): ReactElement {
  const { timeZone } = useMembership().organisation;
  const { getDate } = useFormat();
  const queuedPunches = usePunchQueue((queue) => queue.punches);
  const refusedPunches = queuedPunches.filter((queuedPunch) => !isUnsent(queuedPunch));
  return (
    <FormLoader query={useRecentShifts(getDate(punch.deviceAt))}>
      {(shifts) => (
        <CorrectionForm
          owner={owner}
          draftName={punch.localId}
          {...resolveRefusedPunch(punch, refusedPunches, shifts, timeZone)}
        />
      )}
    </FormLoader>
  );
}

function MissingShiftForm({ owner, date }: { owner: ShiftOwner; date?: string }): ReactElement {
  const { member } = useMembership();
  const { getToday } = useFormat();
  return (
    <FormLoader query={useClockQuery()}>
      {({ sites }) => {
        const onlySite = sites.length === 1 && owner.memberId === member.id ? sites[0] : undefined;
        const site = onlySite ? { id: onlySite.id, name: onlySite.name } : null;
        const prefill = { site, date: date ?? getToday() };
        return <CorrectionForm owner={owner} prefill={prefill} draftName={owner.memberId} />;
      }}
    </FormLoader>
  );
}

export function CorrectionFormScreen({
  route: { params },
}: StaticScreenProps<{
  shiftId?: string;
  /** The `localId` of a refused punch in this phone's queue. */
  refusedPunchId?: string;
  /** With neither of the above, the form adds a shift: by default the member's own, today. */
  owner?: ShiftOwner;
  date?: string;
}>): ReactElement {
  const { member } = useMembership();
  const refusedPunch = usePunchQueue((queue) =>
    queue.punches.find((punch) => punch.localId === params.refusedPunchId),
  );
  const owner = params.owner ?? { memberId: member.id, memberName: member.name };
  if (params.shiftId !== undefined) {
    return <StoredShiftForm shiftId={params.shiftId} />;
  }
  if (refusedPunch !== undefined) {
    return <RefusedPunchForm owner={owner} punch={refusedPunch} />;
  }
  return <MissingShiftForm owner={owner} date={params.date} />;
}

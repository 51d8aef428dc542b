import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/paging';
import { CorrectionForm, type CorrectionFormProps } from '@/components/corrections/correction-form';
import { FormPlaceholder } from '@/components/ui/form-placeholder';
import { useMembership } from '@/hooks/account/use-membership';
import { useClockQuery } from '@/hooks/clock/use-clock';
import { useRecentShifts } from '@/hooks/corrections/use-recent-shifts';
import { useRefusedPunches } from '@/hooks/corrections/use-refused-punches';
import { useShift } from '@/hooks/timesheet/use-shift';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { CorrectionPrefill } from '@/lib/corrections/correction-form';
import {
  createShiftPrefill,
  hasMissedClockOut,
  resolveRefusedPunch,
} from '@/lib/corrections/prefill';
import { HOUR_MS } from '@/lib/durations';
import type { ShiftOwner } from '@/lib/timesheet/shift-owner';
import { type QueuedPunch, usePunchQueue } from '@/stores/punch-queue';

interface FormLoaderProps<Data> {
  query: QueryState<Data>;
  getFormProps: (data: Data) => CorrectionFormProps;
}

function FormLoader<Data>({ query, getFormProps }: FormLoaderProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return <FormPlaceholder title={t('corrections.detailTitle')} query={query} />;
  }
  const formProps = getFormProps(query.data);
  // The key replaces values from a saved copy once a refetch differs. The draft keeps edits.
  return <CorrectionForm key={JSON.stringify(formProps.prefill)} {...formProps} />;
}

function StoredShiftForm({
  shiftId,
  prefill,
}: {
  shiftId: string;
  prefill?: Partial<CorrectionPrefill>;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(HOUR_MS);
  return (
    <FormLoader
      query={useShift(shiftId)}
      getFormProps={(shift) => {
        const defaultReason = hasMissedClockOut(shift, nowMs)
          ? t('corrections.form.missedClockOut')
          : '';
        return {
          owner: shift,
          shift,
          prefill: {
            ...createShiftPrefill(shift),
            ...prefill,
            reason: prefill?.reason ?? defaultReason,
          },
          draftName: shiftId,
        };
      }}
    />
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
  const refusedPunches = useRefusedPunches();
  return (
    <FormLoader
      query={useRecentShifts(getDate(punch.deviceAt))}
      getFormProps={(shifts) => ({
        owner,
        draftName: punch.localId,
        ...resolveRefusedPunch(punch, refusedPunches, shifts, timeZone),
      })}
    />
  );
}

function MissingShiftForm({
  owner,
  prefill,
}: {
  owner: ShiftOwner;
  prefill?: Partial<CorrectionPrefill>;
}): ReactElement {
  const { member } = useMembership();
  const { getToday } = useFormat();
  return (
    <FormLoader
      query={useClockQuery()}
      getFormProps={({ sites }) => {
        const onlySite = sites.length === 1 && owner.memberId === member.id ? sites[0] : undefined;
        const site = onlySite ? { id: onlySite.id, name: onlySite.name } : null;
        return {
          owner,
          prefill: { site, date: getToday(), ...prefill },
          draftName: owner.memberId,
        };
      }}
    />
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
  /** Overrides the initial values for `shiftId` or for an added shift. */
  prefill?: Partial<CorrectionPrefill>;
}>): ReactElement {
  const { member } = useMembership();
  const refusedPunch = usePunchQueue((queue) =>
    queue.punches.find((punch) => punch.localId === params.refusedPunchId),
  );
  const owner = params.owner ?? { memberId: member.id, memberName: member.name };
  if (params.shiftId !== undefined) {
    return <StoredShiftForm shiftId={params.shiftId} prefill={params.prefill} />;
  }
  if (refusedPunch !== undefined) {
    return <RefusedPunchForm owner={owner} punch={refusedPunch} />;
  }
  return <MissingShiftForm owner={owner} prefill={params.prefill} />;
}

import { createCorrection, decideApproval, type PunchKind, setPeriodLock } from '@/api/generated';

import { getLastWeekDate, getLocalInstant, waitForAutoClose } from './shifts';
import { recordPunch, SITE_WIFI_NAME, type Team } from './team';

/**
 * Gives the worker a last week with a locked, a flagged, a rejected, a corrected overnight and an
 * auto-closed shift, and a pending request for a missing one.
 */
export async function recordEventfulWeek({ manager, worker, site }: Team) {
  function recordPunchOn(
    weekday: number,
    time: string,
    kind: PunchKind,
    options?: Parameters<typeof recordPunch>[3],
  ) {
    const at = getLocalInstant(getLastWeekDate(weekday), time);
    return recordPunch(worker, site, kind, { at, ...options });
  }

  await recordPunchOn(1, '09:02', 'in');
  await recordPunchOn(1, '16:32', 'out');
  await setPeriodLock({ client: manager.client, body: { lockedThrough: getLastWeekDate(1) } });

  await recordPunchOn(2, '09:00', 'in');
  await recordPunchOn(2, '13:00', 'break_start', { breakPaid: false });
  await recordPunchOn(2, '13:30', 'break_end', { position: 'weak', wifiName: SITE_WIFI_NAME });
  await recordPunchOn(2, '17:00', 'out', { position: 'outside' });

  const { punch } = await recordPunchOn(3, '08:15', 'in', { position: 'mocked' });
  await recordPunchOn(3, '17:00', 'out');
  await decideApproval({
    client: manager.client,
    path: { id: punch.id },
    body: { decision: 'reject', version: 1, comment: 'The gate log has you arriving at 08:50.' },
  });

  const { shift } = await recordPunchOn(4, '22:40', 'in');
  await recordPunchOn(5, '06:00', 'out');
  await createCorrection({
    client: manager.client,
    body: {
      memberId: worker.member.id,
      shiftId: shift.id,
      localStartAt: `${getLastWeekDate(4)}T22:00`,
      localEndAt: `${getLastWeekDate(5)}T06:00`,
      unpaidBreakMin: 30,
      reason: 'At the handover from ten.',
    },
  });

  await createCorrection({
    client: worker.client,
    body: {
      siteId: site.id,
      localStartAt: `${getLastWeekDate(3)}T19:00`,
      localEndAt: `${getLastWeekDate(3)}T21:30`,
      reason: 'Called back for the alarm and left my phone at home.',
    },
  });

  await recordPunchOn(6, '08:00', 'in');
  const lastPunch = await recordPunchOn(6, '12:00', 'break_start', { breakPaid: true });
  await waitForAutoClose(worker, lastPunch.shift.id);
}

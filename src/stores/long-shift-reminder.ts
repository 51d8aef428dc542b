import { z } from 'zod';

import type { NotificationsAdapter } from '@/adapters/notifications';
import { AUTO_CLOSE_MS, LONG_SHIFT_MS } from '@/lib/clock/clock-view';
import { i18n } from '@/locales/i18n';
import { createAccountStore } from '@/stores/account-store';

const REMINDER_ID = 'long-shift-reminder';

/** The start of the latest shift that had a reminder scheduled. It outlasts the clock-out. */
const useRemindedShift = createAccountStore(
  'long-shift-reminder',
  1,
  z.object({ shiftStartMs: z.number().nullable() }),
  { shiftStartMs: null },
);

/** Schedules the 16-hour reminder, which the system then shows with the app closed or offline. */
export async function scheduleLongShiftReminder(
  notifications: NotificationsAdapter,
  shiftStartAt: string,
): Promise<void> {
  const shiftStartMs = Date.parse(shiftStartAt);
  const remindAtMs = shiftStartMs + LONG_SHIFT_MS;
  if (remindAtMs <= Date.now()) {
    return;
  }
  const reminder = {
    id: REMINDER_ID,
    title: i18n.t('inbox.reminder.title'),
    body: i18n.t('inbox.reminder.body'),
    data: { kind: 'long_shift' },
  };
  await notifications.scheduleNotification(reminder, new Date(remindAtMs));
  useRemindedShift.setState({ shiftStartMs });
}

export function cancelLongShiftReminder(notifications: NotificationsAdapter): Promise<void> {
  return notifications.cancelNotification(REMINDER_ID);
}

/** Returns whether the server's reminder of `createdAt` would repeat one that this device scheduled. */
export function isRemindedByDevice(createdAt: string): boolean {
  const { shiftStartMs } = useRemindedShift.getState();
  return shiftStartMs !== null && Date.parse(createdAt) < shiftStartMs + AUTO_CLOSE_MS;
}

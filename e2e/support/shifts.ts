import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getShift } from '@/api/generated';
import { addCalendarDays, getWeekStartDate } from '@/lib/calendar';
import { getZonedDate } from '@/lib/date-format';
import { MINUTE_MS } from '@/lib/durations';

import type { User } from './accounts';
import { openManageSection } from './manage';
import { pickDateTime } from './phone';
import { TIME_ZONE } from './team';

/** Returns the date of `weekday` (1 is Monday) in the organisation's previous week. */
export function getLastWeekDate(weekday: number) {
  return addCalendarDays(getWeekStartDate(getZonedDate(Date.now(), TIME_ZONE), 1), weekday - 8);
}

/** Returns the instant of `time` (`HH:MM`) on a `date` on which the clocks do not change. */
export function getLocalInstant(date: string, time: string) {
  const offset = new Date(`${date}T12:00Z`)
    .toLocaleString('en', { timeZone: TIME_ZONE, timeZoneName: 'longOffset' })
    .slice(-'+01:00'.length);
  return new Date(`${date}T${time}${offset}`);
}

export async function pickFieldValue(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await pickDateTime(page, value);
}

export async function openLastWeek(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.timesheet') }).click();
  await page.getByRole('button', { name: t('timesheet.week.previous') }).click();
}

export async function openMemberLastWeek(page: Page, t: TFunction, memberName: string) {
  await openManageSection(page, t, 'team');
  await page.getByRole('button', { name: memberName }).click();
  await page.getByRole('button', { name: t('common.tabs.timesheet') }).click();
  await page.getByRole('button', { name: t('timesheet.week.previous') }).click();
}

/** Sets the phone's clock and taps a punch button. Offline, the punch then keeps that time. */
export async function punchAt(page: Page, name: string, at: Date) {
  const button = page.getByRole('button', { name, exact: true });
  // The app reads the new time at its next minute tick.
  await page.clock.setSystemTime(at.getTime() - MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await button.click();
  await button.waitFor({ state: 'hidden' });
}

/** Returns the instant `ageMs` ago, or the start of this week if that is later. */
export function getRecentInstant(ageMs: number) {
  const weekStart = getLocalInstant(addCalendarDays(getLastWeekDate(7), 1), '00:00');
  return new Date(Math.max(Date.now() - ageMs, weekStart.getTime()));
}

export async function waitForAutoClose({ client }: User, shiftId: string) {
  await expect
    .poll(async () => (await getShift({ client, path: { id: shiftId } })).data.autoClosed)
    .toBe(true);
}

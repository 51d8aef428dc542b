import { LiveUpdates } from '@/components/inbox/live-updates';
import { buildMe, buildMember } from '@test/builders/account';
import { buildClock, buildShift } from '@test/builders/clock';
import { buildNotification } from '@test/builders/inbox';
import { advanceTime, renderComponent, type RenderOptions } from '@test/render';
import { sendServerEvent } from '@test/server-events';

const SHIFT_START_AT = '2027-01-07T07:00:00Z';
const REMINDER_AT = '2027-01-07T23:00:00Z';
const SERVER_REMINDER = {
  type: 'notification',
  ...buildNotification({ kind: 'long_shift', subjectType: 'shift', createdAt: REMINDER_AT }),
} as const;

async function renderOnClock(options: RenderOptions = {}) {
  const routes = { 'GET /clock': buildClock({ shift: buildShift({ startAt: SHIFT_START_AT }) }) };
  const { api, adapters } = await renderComponent(<LiveUpdates />, { routes, ...options });
  await advanceTime(1);
  return { api, ...adapters.notifications };
}

test('the reminder is scheduled for 16 hours after the clock-in', async () => {
  const { scheduleNotification } = await renderOnClock();

  expect(scheduleNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Still on the clock?' }),
    new Date(REMINDER_AT),
  );
});

test('the end of the shift cancels the reminder', async () => {
  const { api, cancelNotification } = await renderOnClock();
  expect(cancelNotification).not.toHaveBeenCalled();
  api.setRoutes({ 'GET /clock': buildClock() });

  await sendServerEvent(api, { type: 'change', topic: 'shifts', own: true });

  expect(cancelNotification).toHaveBeenCalledWith('long-shift-reminder');
});

test('no reminder is scheduled while reminders are off', async () => {
  const me = buildMe({ member: buildMember({ notifyReminders: false }) });

  const { scheduleNotification } = await renderOnClock({ me });

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('the server’s reminder does not repeat the device’s', async () => {
  const { api, showNotification } = await renderOnClock();

  await sendServerEvent(api, SERVER_REMINDER);

  expect(showNotification).not.toHaveBeenCalled();
});

test('the server’s reminder is shown on a device that was too late to schedule one', async () => {
  const { api, showNotification } = await renderOnClock({ now: REMINDER_AT });

  await sendServerEvent(api, SERVER_REMINDER);

  expect(showNotification).toHaveBeenCalledTimes(1);
});

test('the reminder asks for the real end, since a clock-out now would be flagged', async () => {
  const { scheduleNotification } = await renderOnClock();

  expect(scheduleNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      body: 'You clocked in over 16 hours ago. If you forgot to clock out, enter when you finished.',
    }),
    new Date(REMINDER_AT),
  );
});

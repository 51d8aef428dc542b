import { act, screen, userEvent } from '@testing-library/react-native';

import { invalidateOperations } from '@/api/query-client';
import * as clockView from '@/lib/clock/clock-view';
import { buildClockSite, buildFix, buildPunch, buildShift } from '@test/builders/clock';
import { buildShiftDetail } from '@test/builders/timesheet';
import { getSentPunches, pressPunchButton, renderClockScreen } from '@test/clock-screen';
import { failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime } from '@test/render';

const NORTH_CLINIC = buildClockSite({
  id: 'site-2',
  name: 'North Clinic',
  lat: buildFix(5000).lat,
});

test('a worker with no site is told to ask their manager', async () => {
  await renderClockScreen({ clock: { sites: [] } });

  expect(await screen.findByText('Ask your manager to assign a site')).toBeOnTheScreen();
});

test('a failed first load offers Retry', async () => {
  await renderClockScreen({ routes: { 'GET /clock': failConnection } });

  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a verified punch shows Verified', async () => {
  await renderClockScreen();

  await pressPunchButton('Clock in');

  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

test('a flagged punch shows every reason', async () => {
  await renderClockScreen({
    verdict: {
      verdict: 'flagged',
      reasons: ['Simulated location detected', '312 m outside site zone'],
    },
  });

  await pressPunchButton('Clock in');

  expect(screen.getByText('Flagged: Simulated location detected')).toBeOnTheScreen();
  expect(screen.getByText('312 m outside site zone')).toBeOnTheScreen();
});

test('a flagged punch shows its review once a manager has decided', async () => {
  const { api } = await renderClockScreen({ verdict: { id: 'punch-1', verdict: 'flagged' } });
  await pressPunchButton('Clock in');
  const punch = buildPunch({
    verdict: 'flagged',
    reviewStatus: 'accepted',
    reviewerName: 'Daniel',
  });

  api.setRoutes({ 'GET /shifts/{id}': buildShiftDetail({ punches: [punch] }) });
  await act(() => invalidateOperations('getShift'));

  expect(await screen.findByText('Accepted by Daniel')).toBeOnTheScreen();
});

test('a double tap makes one punch', async () => {
  const { api } = await renderClockScreen();

  await pressButton('Clock in');
  await pressPunchButton('Clock out');

  expect(getSentPunches(api)).toMatchObject([{ kind: 'in' }]);
});

test('a break is unpaid by default', async () => {
  const { api } = await renderClockScreen({ clock: { shift: buildShift() } });

  await pressPunchButton('Start break');

  expect(getSentPunches(api)).toMatchObject([{ kind: 'break_start', breakPaid: false }]);
});

test('the Paid option starts a paid break', async () => {
  const { api } = await renderClockScreen({ clock: { shift: buildShift() } });

  await userEvent.press(await screen.findByRole('tab', { name: 'Paid' }));
  await pressPunchButton('Start break');

  expect(getSentPunches(api)).toMatchObject([{ breakPaid: true }]);
});

test('a break has its own timer', async () => {
  const runningBreak = { startAt: '2027-01-07T07:55:00Z', paid: false };
  await renderClockScreen({
    now: '2027-01-07T08:00:00Z',
    clock: { shift: buildShift({ state: 'on_break', runningBreak }) },
  });

  expect(await screen.findByText('0:05:00')).toBeOnTheScreen();
});

test('the shift timer leaves out unpaid breaks', async () => {
  const shift = buildShift({ startAt: '2027-01-07T06:00:00Z', unpaidBreakMin: 30 });
  await renderClockScreen({ now: '2027-01-07T08:00:00Z', clock: { shift } });

  expect(await screen.findByText('1:30:00')).toBeOnTheScreen();
});

test('a tick of the timer does not render the screen again', async () => {
  await renderClockScreen({ clock: { shift: buildShift() } });
  await advanceTime(5000);
  const deriveClockView = jest.spyOn(clockView, 'deriveClockView');

  await advanceTime(5000);

  expect(screen.getByText('1:00:10')).toBeOnTheScreen();
  expect(deriveClockView).not.toHaveBeenCalled();
});

test('a clock-out shows the summary of the shift', async () => {
  const shift = buildShift({
    startAt: '2027-01-07T08:00:00Z',
    unpaidBreakMin: 30,
    paidBreakMin: 15,
  });
  await renderClockScreen({ now: '2027-01-07T16:00:00Z', clock: { shift }, isOnline: false });

  await pressPunchButton('Clock out');

  expect(screen.getByText('You worked 7 h 30 min')).toBeOnTheScreen();
  expect(
    screen.getByText('09:00 – 17:00 · 30 min unpaid break · 15 min paid break'),
  ).toBeOnTheScreen();
});

test('a punch names the site that was picked', async () => {
  const { api } = await renderClockScreen({ clock: { sites: [buildClockSite(), NORTH_CLINIC] } });

  await pressButton(/Change site/);
  await userEvent.press(await screen.findByRole('radio', { name: /North Clinic/ }));
  await pressPunchButton('Clock in');

  expect(getSentPunches(api)).toMatchObject([{ siteId: NORTH_CLINIC.id }]);
});

test('a later punch names the site of the running shift', async () => {
  const shift = buildShift({ siteId: NORTH_CLINIC.id });
  const { api } = await renderClockScreen({
    clock: { shift, sites: [buildClockSite(), NORTH_CLINIC] },
  });

  await pressPunchButton('Clock out');

  expect(getSentPunches(api)).toMatchObject([{ siteId: NORTH_CLINIC.id }]);
});

test('a worker whose site was unassigned during the shift can clock out', async () => {
  const { api } = await renderClockScreen({ clock: { shift: buildShift(), sites: [] } });

  await pressPunchButton('Clock out');

  expect(getSentPunches(api)).toMatchObject([{ kind: 'out' }]);
});

test('a position inside the zone of another assigned site offers that site', async () => {
  await renderClockScreen({
    fix: buildFix(5000),
    clock: { sites: [buildClockSite(), NORTH_CLINIC] },
  });

  await pressButton('Check my position');

  expect(await screen.findByRole('button', { name: 'Switch to North Clinic' })).toBeOnTheScreen();
});

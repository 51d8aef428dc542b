import { act, screen } from '@testing-library/react-native';

import type { PunchRead, Role, ShiftDetail } from '@/api/generated';
import { saveQueuedPunch } from '@/stores/punch-queue';
import { buildPunch, buildQueuedPunch, buildShift } from '@test/builders/clock';
import { buildCorrection, buildShiftDetail } from '@test/builders/timesheet';
import { failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

const FLAG: Partial<PunchRead> = { verdict: 'flagged', reasons: ['312 m outside site zone'] };

function renderShift(overrides: Partial<ShiftDetail>, role: Role = 'worker') {
  const routes = {
    'GET /shifts/{id}': buildShiftDetail(overrides),
    'POST /punches': failConnection,
  };
  return renderScreen('ShiftDetail', { shiftId: 'shift-1' }, { role, routes });
}

test.each<[string, Partial<PunchRead>]>([
  ['Verified · 40 m from site', {}],
  ['Verified · office Wi-Fi “Depot-Staff”', { method: 'wifi', wifiName: 'Depot-Staff' }],
  ['Verified · office Wi-Fi, matched by network address', { method: 'wifi' }],
  ['Covered by off-site request', { reasons: ['Covered by off-site request'] }],
  ['At North Clinic', { siteId: 'site-2', siteName: 'North Clinic' }],
  ['Recorded offline, synced 5 min later', { syncDelayMin: 5 }],
  ['Recorded offline, synced 3 h later', { syncDelayMin: 190 }],
  ['Recorded offline, synced 2 days later', { syncDelayMin: 48 * 60 }],
  ['312 m outside site zone', FLAG],
])('a punch says "%s"', async (expected, overrides) => {
  await renderShift({ punches: [buildPunch(overrides)] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a delay under 5 minutes is not mentioned', async () => {
  await renderShift({ punches: [buildPunch({ syncDelayMin: 4 })] });
  await screen.findByText('Punches');

  expect(screen.queryByText(/Recorded offline/)).not.toBeOnTheScreen();
});

test('a rejected punch shows who rejected it and why', async () => {
  const punch = buildPunch({
    ...FLAG,
    reviewStatus: 'rejected',
    reviewerName: 'Daniel Okafor',
    reviewComment: 'You were at home',
    reviewedAt: '2027-01-07T07:30:00Z',
  });

  await renderShift({ punches: [punch] });

  expect(await screen.findByText(/^Rejected by Daniel Okafor/)).toBeOnTheScreen();
  expect(screen.getByText(/You were at home/)).toBeOnTheScreen();
});

test('a manager opens the review of a flagged punch', async () => {
  const shift = { memberId: 'member-2', punches: [buildPunch(FLAG)] };
  const { navigation } = await renderShift(shift, 'manager');

  await pressButton('Review');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ApprovalDetail',
    params: { itemId: 'punch-1' },
  });
});

test('a queued clock-out appears in the timeline and ends the shift', async () => {
  await renderShift({ ...buildShift(), punches: [buildPunch()] });

  await act(() => saveQueuedPunch(buildQueuedPunch({ kind: 'out' })));

  expect(await screen.findByText('Clock out')).toBeOnTheScreen();
  expect(screen.getByText('08:00 – 09:00')).toBeOnTheScreen();
});

test('a correction shows its values before and after', async () => {
  await renderShift({ corrections: [buildCorrection()] });

  expect(await screen.findByLabelText('End: before 17:00, after 18:00')).toBeOnTheScreen();
});

test('the correction of an only manager is marked Self-corrected', async () => {
  const correction = buildCorrection({
    status: 'approved',
    reviewerId: 'member-1',
    selfCorrected: true,
  });

  await renderShift({ corrections: [correction] });

  expect(await screen.findByText('Self-corrected')).toBeOnTheScreen();
});

test('a removed shift offers no correction', async () => {
  await renderShift({ voided: true });
  await screen.findByText('Removed');

  expect(screen.queryByRole('button', { name: 'Request a correction' })).not.toBeOnTheScreen();
});

test('a worker is not offered the review of their flagged punch', async () => {
  await renderShift({ punches: [buildPunch(FLAG)] });
  await screen.findByText('In review. Your time still counts.');

  expect(screen.queryByRole('button', { name: 'Review' })).not.toBeOnTheScreen();
});

test('a punch outside the zone leads to the off-site form with its time', async () => {
  const punch = buildPunch({ ...FLAG, reasonCodes: ['outside_zone'] });
  const { navigation } = await renderShift({ punches: [punch] });

  await pressButton('Request off-site');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OffsiteForm',
    params: { punchAt: punch.at },
  });
});

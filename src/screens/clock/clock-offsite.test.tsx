import { screen } from '@testing-library/react-native';

import type { OffsiteRequestRead } from '@/api/generated';
import { buildFix, buildShift } from '@test/builders/clock';
import { buildPage } from '@test/builders/page';
import { buildOffsiteRequest } from '@test/builders/request';
import { pressPunchButton, renderClockScreen } from '@test/clock-screen';
import { pressButton } from '@test/interactions';

/** Opens the clock at 09:00, on a shift and outside the zone, with one request for that day. */
function renderOutsideZone(overrides: Partial<OffsiteRequestRead>) {
  const request = buildOffsiteRequest({
    date: '2027-01-07',
    fromTime: '08:00',
    toTime: '17:00',
    ...overrides,
  });
  return renderClockScreen({
    fix: buildFix(400),
    clock: { shift: buildShift() },
    routes: { 'GET /offsite': buildPage([request]) },
  });
}

test.each<[Partial<OffsiteRequestRead>, string]>([
  [{ status: 'pending' }, 'Off-site request sent'],
  [{ status: 'rejected' }, 'Working somewhere else?'],
  [{ status: 'approved', toTime: '09:00' }, 'Off-site work approved'],
  [{ status: 'approved', toTime: '08:59' }, 'Working somewhere else?'],
  [{ status: 'approved', date: '2027-01-08' }, 'Working somewhere else?'],
])('outside the zone, a request with %j gives "%s"', async (overrides, expected) => {
  await renderOutsideZone(overrides);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a request that was sent is opened instead of a new form', async () => {
  const { navigation } = await renderOutsideZone({ status: 'pending' });

  await pressButton('View off-site request');

  expect(navigation.getCurrentRoute()?.name).toBe('RequestDetail');
});

test('a punch outside the zone leads to the off-site form with its time', async () => {
  const at = '2027-01-07T08:00:00Z';
  const { navigation } = await renderClockScreen({
    verdict: { verdict: 'flagged', reasonCodes: ['outside_zone'], at },
  });
  await pressPunchButton('Clock in');

  await pressButton('Request off-site');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OffsiteForm',
    params: { punchAt: at },
  });
});

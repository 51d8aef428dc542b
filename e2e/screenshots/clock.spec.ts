import {
  createOffsiteRequest,
  createSite,
  decideApproval,
  type PunchResult,
  updateMe,
  updateSite,
} from '@/api/generated';
import { getZonedDate, getZonedTime } from '@/lib/date-format';
import { HOUR_MS } from '@/lib/durations';

import {
  addMember,
  API_URL,
  expect,
  getDemoUser,
  pressButton,
  recordPunch,
  SITE_WIFI_NAME,
  test,
  TIME_ZONE,
  updateSimulation,
} from '../support';
import { applyLongNames, LONG_SITE_NAME } from '../support/long-names';
import { pickFieldValue } from '../support/shifts';

test('off the clock', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('worker'), {
    locationAccess: 'undetermined',
    position: 'none',
  });
  await expect(page.getByText(t('clock.privacy.idle'))).toBeVisible();
  await captureScreen(page, 'off');

  await pressButton(page, t('clock.position.check'));
  await captureScreen(page, 'rationale');
  await pressButton(page, t('clock.rationale.continue'));

  for (const [status, settings] of [
    ['locating', {}],
    ['in_zone', { position: 'in_zone' }],
    ['outside_zone', { position: 'outside' }],
    ['position_weak', { position: 'weak' }],
  ] as const) {
    await updateSimulation(page, settings);
    await expect(page.getByText(t(`clock.position.${status}`), { exact: true })).toBeVisible();
    await captureScreen(page, status);
  }

  for (const locationAccess of ['denied', 'approximate', 'services_off'] as const) {
    await updateSimulation(page, { locationAccess });
    await page.reload();
    await expect(page.getByText(t(`clock.access.${locationAccess}`))).toBeVisible();
    await captureScreen(page, locationAccess);
  }
});

test('a shift', async ({ team, openApp, t, captureScreen }) => {
  await recordPunch(team.worker, team.site, 'in', { at: new Date(Date.now() - 7.5 * HOUR_MS) });
  const page = await openApp(team.worker);
  await expect(page.getByText(t('clock.position.in_zone'))).toBeVisible();
  await captureScreen(page, 'on-clock');

  for (const kind of ['break_start', 'break_end', 'out'] as const) {
    await pressButton(page, t(`clock.punch.${kind}`));
    await expect(page.getByRole('button', { name: t(`clock.punch.${kind}`) })).toBeHidden();
    await expect(page.getByText(t('clock.result.verified'))).toBeVisible();
    await captureScreen(page, `verified-${kind}`);
  }
});

test('flagged, pending and refused punches', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker, { position: 'outside' });
  await pressButton(page, t('clock.punch.in'));
  await expect(page.getByText(t('clock.result.flaggedMessage'))).toBeVisible();
  await captureScreen(page, 'flagged');

  await updateSimulation(page, { isOffline: true, position: 'in_zone' });
  await pressButton(page, t('clock.punch.out'));
  await expect(page.getByText(t('clock.result.pending'))).toBeVisible();
  await captureScreen(page, 'pending');

  await pressButton(page, t('clock.punch.in'));
  await pressButton(page, t('clock.punch.out'));
  await updateSite({
    client: team.manager.client,
    path: { id: team.site.id },
    body: { archived: true },
  });
  await updateSimulation(page, { isOffline: false });
  await expect(page.getByText(t('clock.refused.several.title'))).toBeVisible();
  await captureScreen(page, 'refused');
});

test('a long shift on Wi-Fi with sharing on', async ({ team, openApp, t, captureScreen }) => {
  await updateMe({ client: team.worker.client, body: { shareLiveLocation: true } });
  await recordPunch(team.worker, team.site, 'in', { at: new Date(Date.now() - 17 * HOUR_MS) });
  const page = await openApp(team.worker, {
    position: 'weak',
    wifiName: SITE_WIFI_NAME,
    notificationAccess: 'denied',
  });
  await expect(page.getByText(t('clock.position.on_wifi'))).toBeVisible();
  await captureScreen(page, 'long-shift');

  await pressButton(page, t('clock.longShift.action'));
  await pickFieldValue(
    page,
    t('corrections.form.endTime'),
    getZonedTime(Date.now() - 9 * HOUR_MS, TIME_ZONE),
  );
  await page.getByLabel(t('corrections.form.reason')).fill('I forgot to clock out.');
  await pressButton(page, t('requests.form.send'));
  await expect(page.getByText(t('corrections.view'))).toBeVisible();
  await captureScreen(page, 'long-shift-correction-sent');
});

test('outside the zone with an off-site request', async ({ team, openApp, t, captureScreen }) => {
  await recordPunch(team.worker, team.site, 'in', { at: new Date(Date.now() - 2 * HOUR_MS) });
  const { data: request } = await createOffsiteRequest({
    client: team.worker.client,
    body: {
      date: getZonedDate(Date.now(), TIME_ZONE),
      fromTime: '00:00',
      toTime: '23:59',
      place: 'North Clinic',
      reason: 'Covering for a colleague.',
    },
  });
  const page = await openApp(team.worker, { position: 'outside', notificationAccess: 'denied' });
  await expect(page.getByText(t('clock.offsite.pending.title'))).toBeVisible();
  await captureScreen(page, 'offsite-pending');

  await decideApproval({
    client: team.manager.client,
    path: { id: request.id },
    body: { decision: 'approve', version: request.version },
  });
  await expect(page.getByText(t('clock.offsite.approved.title'))).toBeVisible();
  await captureScreen(page, 'offsite-approved');
});

test('the site picker', async ({ team, openApp, t, captureScreen }) => {
  const names = [
    'North Clinic',
    'Harbour Office',
    'Mill Lane School',
    LONG_SITE_NAME,
    'East Warehouse',
    'Market Hall',
    'Airport Cargo',
  ];
  for (const [index, name] of names.entries()) {
    const body = {
      name,
      address: `${index + 3} Station Road`,
      lat: 40,
      lon: -3,
      radiusM: 150,
      memberIds: [team.worker.member.id],
    };
    await createSite({ client: team.manager.client, body });
  }
  const page = await openApp(team.worker);
  await pressButton(page, t('clock.site.change', { name: 'Airport Cargo' }));
  await captureScreen(page, 'site-picker');

  await page.getByRole('textbox', { name: t('common.search') }).fill('Har');
  await expect(page.getByRole('radio', { name: 'North Clinic' })).toBeHidden();
  await captureScreen(page, 'site-search');
});

test('long names, and a panel that covers the map', async ({ team, openApp, t, captureScreen }) => {
  await applyLongNames(team);
  const page = await openApp(team.worker, { position: 'outside', notificationAccess: 'denied' });
  await expect(page.getByText(t('clock.privacy.idle'))).toBeVisible();
  await captureScreen(page, 'long-names');

  await recordPunch(team.worker, team.site, 'in', { at: new Date(Date.now() - 17 * HOUR_MS) });
  await updateMe({ client: team.worker.client, body: { shareLiveLocation: true } });
  await page.reload();
  await expect(page.getByText(t('clock.offsite.missing.title'))).toBeVisible();
  await captureScreen(page, 'map-covered');

  await pressButton(page, t('clock.site.map'));
  await captureScreen(page, 'map-sheet');
});

test('a punch on Wi-Fi', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker, { position: 'weak', wifiName: SITE_WIFI_NAME });
  await pressButton(page, t('clock.punch.in'));
  await expect(page.getByText(t('clock.result.stored.wifi'))).toBeVisible();
  await captureScreen(page, 'verified-wifi');
});

test('a rejected punch with two reasons', async ({ team, openApp, t, captureScreen }) => {
  await recordPunch(team.worker, team.site, 'in', { at: new Date(Date.now() - 6 * HOUR_MS) });
  const page = await openApp(team.worker, {
    position: 'mocked',
    clockOffsetMin: 60,
    notificationAccess: 'denied',
  });
  const punchResponse = page.waitForResponse(
    (response) => response.url() === `${API_URL}/punches` && response.ok(),
  );
  await pressButton(page, t('clock.punch.out'));
  const { punch } = (await (await punchResponse).json()) as PunchResult;
  await expect(page.getByText(t('clock.result.flaggedMessage'))).toBeVisible();
  await captureScreen(page, 'flagged-reasons');

  const comment = 'The gate log has you leaving at noon.';
  await decideApproval({
    client: team.manager.client,
    path: { id: punch.id },
    body: { decision: 'reject', version: 1, comment },
  });
  await expect(page.getByText(comment)).toBeVisible();
  await captureScreen(page, 'rejected');
});

test('a manager with no site', async ({ team, openApp, t, captureScreen }) => {
  await recordPunch(team.worker, team.site, 'in', { position: 'outside' });
  const page = await openApp(await addMember(team.manager, 'Amira Haddad', 'manager'));
  await expect(page.getByText(t('clock.noSite.managerTitle'))).toBeVisible();
  await captureScreen(page, 'no-site-manager');
});

test('no site, loading and failure', async ({ team, openApp, t, captureScreen }) => {
  const worker = await addMember(team.manager, 'Jon Berg');
  const page = await openApp(worker, {
    preparePage: (newPage) => newPage.route(`${API_URL}/clock`, () => {}),
  });
  await expect(page.getByRole('tablist')).toBeVisible();
  await captureScreen(page, 'loading');

  await page.route(`${API_URL}/clock`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'failed');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText(t('clock.noSite.title'))).toBeVisible();
  await captureScreen(page, 'no-site');
});

import { createSite, updateMe, updateSite } from '@/api/generated';
import { HOUR_MS } from '@/lib/durations';

import {
  addMember,
  API_URL,
  expect,
  getDemoUser,
  recordPunch,
  SITE_WIFI_NAME,
  test,
  updateSimulation,
} from '../support';

test('off the clock', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('worker'), {
    locationAccess: 'undetermined',
    position: 'none',
  });
  await expect(page.getByText(t('clock.privacy.idle'))).toBeVisible();
  await captureScreen(page, 'off');

  await page.getByRole('button', { name: t('clock.position.check') }).click();
  await captureScreen(page, 'rationale');
  await page.getByRole('button', { name: t('clock.rationale.continue') }).click();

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
    await page.getByRole('button', { name: t(`clock.punch.${kind}`) }).click();
    await expect(page.getByRole('button', { name: t(`clock.punch.${kind}`) })).toBeHidden();
    await expect(page.getByText(t('clock.result.verified'))).toBeVisible();
    await captureScreen(page, `verified-${kind}`);
  }
});

test('flagged, pending and refused punches', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker, { position: 'outside' });
  await page.getByRole('button', { name: t('clock.punch.in') }).click();
  await expect(page.getByText(t('clock.result.flaggedMessage'))).toBeVisible();
  await captureScreen(page, 'flagged');

  await updateSimulation(page, { isOffline: true, position: 'in_zone' });
  await page.getByRole('button', { name: t('clock.punch.out') }).click();
  await expect(page.getByText(t('clock.result.pending'))).toBeVisible();
  await captureScreen(page, 'pending');

  await page.getByRole('button', { name: t('clock.punch.in') }).click();
  await updateSite({
    client: team.manager.client,
    path: { id: team.site.id },
    body: { archived: true },
  });
  await updateSimulation(page, { isOffline: false });
  await expect(page.getByText(t('clock.refused.in'))).toBeVisible();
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
});

test('the site picker', async ({ team, openApp, t, captureScreen }) => {
  const names = [
    'North Clinic',
    'Harbour Office',
    'Mill Lane School',
    'St Anne’s Care Home and Rehabilitation Centre',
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
  await page
    .getByRole('button', { name: t('clock.site.change', { name: 'Airport Cargo' }) })
    .click();
  await captureScreen(page, 'site-picker');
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

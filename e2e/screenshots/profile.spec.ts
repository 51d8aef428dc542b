import { requestCode, updateOrganisation, verifyCode } from '@/api/generated';

import {
  addMember,
  addVirtualAuthenticator,
  API_URL,
  expect,
  getSignInCode,
  pressButton,
  pressSheetButton,
  test,
  updateSimulation,
  type User,
} from '../support';
import { holdRequests } from '../support/held-requests';

async function signInOnDevice({ client, email }: User, deviceName: string) {
  await requestCode({ client, body: { email } });
  const code = await getSignInCode(email);
  await verifyCode({ client, body: { email, code, deviceName } });
}

test('overview and its sheets', async ({ captureScreen, openApp, t, team }) => {
  const page = await openApp(team.worker);
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await captureScreen(page, 'overview');

  await pressButton(page, t('profile.name.edit'));
  await page.getByRole('textbox').clear();
  await pressSheetButton(page, t('common.save'));
  await captureScreen(page, 'name-error');
  await pressSheetButton(page, t('common.close'));

  await pressButton(page, t('profile.appearance.title'));
  await captureScreen(page, 'appearance');
  await pressSheetButton(page, t('common.close'));

  await pressButton(page, t('profile.language.title'));
  await captureScreen(page, 'language');
  await pressSheetButton(page, t('common.close'));

  await page.getByRole('switch').click();
  await captureScreen(page, 'sharing-explanation');
  await pressSheetButton(page, t('profile.sharing.confirm'));
  await expect(page.getByText(t('profile.sharing.whenOn'))).toBeVisible();
  await page.getByText(t('profile.groups.privacy')).evaluate((label) => label.scrollIntoView());
  await captureScreen(page, 'sharing-on');
});

test('long name', async ({ captureScreen, openApp, t, team }) => {
  const member = await addMember(
    team.manager,
    'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz',
    'manager',
  );
  const name = 'North Coast Community Nursing and Home Care Services';
  await updateOrganisation({ client: team.manager.client, body: { name } });
  const page = await openApp(member);
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await updateSimulation(page, { isOffline: true });
  await captureScreen(page, 'long-name-offline');
});

test('notifications', async ({ captureScreen, openApp, t, team }) => {
  const page = await openApp(team.manager, { notificationAccess: 'denied' });
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await captureScreen(page, 'overview-admin');
  await pressButton(page, t('profile.notifications.title'));
  await captureScreen(page, 'notifications-denied');
});

test('passkeys', async ({ captureScreen, openApp, t, team }) => {
  const page = await openApp(team.worker, { preparePage: addVirtualAuthenticator });
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await pressButton(page, t('profile.passkeys.title'));
  await captureScreen(page, 'passkeys-empty');
  await pressButton(page, t('profile.passkeys.add'));
  await expect(page.getByText(t('profile.passkeys.outcomes.added'))).toBeVisible();
  await captureScreen(page, 'passkeys');
  await expect(page.getByText(t('profile.passkeys.outcomes.added'))).not.toBeInViewport();
  await pressButton(page, 'Browser preview');
  await captureScreen(page, 'passkey-removal');
});

test('devices', async ({ captureScreen, openApp, t, team }) => {
  await signInOnDevice(team.worker, 'Galaxy XCover6 Pro Enterprise Edition');
  await signInOnDevice(team.worker, 'iPhone 15');
  const page = await openApp(team.worker);
  const failRequests = await holdRequests(page, `${API_URL}/auth/sessions*`);
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await pressButton(page, t('profile.devices.title'));
  await captureScreen(page, 'devices-loading');
  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'devices-error');
  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('profile.devices.current')).waitFor();
  await captureScreen(page, 'devices');
  await pressButton(page, 'Galaxy');
  await captureScreen(page, 'device-removal');
});

test('privacy, data and deletion', async ({ captureScreen, openApp, t, team }) => {
  const page = await openApp(team.manager);
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await pressButton(page, t('profile.privacy.row'));
  await captureScreen(page, 'privacy');

  await pressButton(page, t('profile.myData.title'));
  await captureScreen(page, 'my-data');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('profile.deletion.title'));
  await captureScreen(page, 'deletion');
  await pressButton(page, t('profile.deletion.action'));
  await captureScreen(page, 'deletion-confirmation');
  await pressSheetButton(page, t('profile.deletion.confirm'));
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'deletion-last-admin');
});

test('organisation settings', async ({ captureScreen, openApp, t, team }) => {
  const year = new Date().getFullYear();
  const holidays = [`${year - 1}-12-25`, `${year}-12-31`, `${year + 1}-01-01`];
  await updateOrganisation({
    client: team.manager.client,
    body: { holidays, weeklyOvertimeMin: 2250 },
  });
  const page = await openApp(team.manager);
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await pressButton(page, t('profile.organisation.title'));
  await captureScreen(page, 'organisation');

  await pressButton(page, t('profile.organisation.country'));
  await captureScreen(page, 'organisation-country');
  await pressSheetButton(page, t('common.close'));

  await page
    .getByText(t('profile.organisation.workingTimeGroup'))
    .evaluate((label) => label.scrollIntoView());
  await captureScreen(page, 'organisation-working-time');

  await page.getByLabel(t('profile.organisation.overtime')).fill('200');
  await pressButton(page, t('profile.organisation.save'));
  await pressButton(page, t('profile.organisation.showPastHolidays', { count: 1 }));
  await captureScreen(page, 'organisation-holidays');
});

test('sign out with unsent punches', async ({ captureScreen, openApp, t, team }) => {
  const page = await openApp(team.worker);
  const clockInButton = page.getByRole('button', { name: t('clock.punch.in') });
  await expect(clockInButton).toBeVisible();
  await updateSimulation(page, { isOffline: true });
  await clockInButton.click();
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await pressButton(page, t('profile.signOut.action'));
  await captureScreen(page, 'sign-out-unsent');
});

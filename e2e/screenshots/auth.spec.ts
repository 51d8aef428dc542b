import {
  deleteMe,
  inviteMember,
  removeMember,
  requestCode,
  updateOrganisation,
} from '@/api/generated';

import {
  addVirtualAuthenticator,
  createAdmin,
  createEmail,
  createUser,
  getSignInCode,
  pressButton,
  test,
  updateSimulation,
} from '../support';

test('sign in', async ({ openApp, t, captureScreen }) => {
  const { client, email } = await createUser();
  const page = await openApp(null, { preparePage: addVirtualAuthenticator });
  const sendButton = page.getByRole('button', { name: t('auth.signIn.sendCode') });
  const passkeyButton = page.getByRole('button', { name: t('auth.signIn.usePasskey') });
  await passkeyButton.waitFor();
  await captureScreen(page, 'address');

  await passkeyButton.click();
  await page.getByText(t('auth.signIn.passkeyCancelled')).waitFor();
  await captureScreen(page, 'passkey-cancelled');

  await page.reload();
  await sendButton.click();
  await captureScreen(page, 'address-invalid');

  await page.getByRole('textbox').fill(email);
  await updateSimulation(page, { isOffline: true });
  await sendButton.click();
  await captureScreen(page, 'address-unreachable');

  await updateSimulation(page, { isOffline: false });
  await Promise.all(Array.from({ length: 5 }, () => requestCode({ client, body: { email } })));
  await sendButton.click();
  await page.getByText(t('auth.signIn.enterLatestCode')).waitFor();
  await captureScreen(page, 'address-wait');
});

test('code', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(null);
  await page.getByRole('textbox').fill(createEmail());
  await pressButton(page, t('auth.signIn.sendCode'));
  const codeField = page.getByRole('textbox', { name: t('auth.code.label') });
  await codeField.fill('482');
  await captureScreen(page, 'code');

  await updateSimulation(page, { isOffline: true, clockOffsetMin: 1 });
  await codeField.fill('482913');
  await page.getByRole('button', { name: t('auth.code.resend') }).waitFor();
  await captureScreen(page, 'code-unreachable');
  await updateSimulation(page, { isOffline: false });

  for (let attempt = 1; attempt <= 5; attempt++) {
    await codeField.fill('000000');
    await page.getByRole('alert').waitFor();
  }
  await captureScreen(page, 'code-wrong');

  await codeField.fill('000000');
  await page.getByText(t('auth.code.locked')).waitFor();
  await captureScreen(page, 'code-wait');
});

test('create organisation', async ({ openApp, t, captureScreen }) => {
  const email = createEmail();
  const page = await openApp(null);
  await page.getByRole('textbox').fill(email);
  await pressButton(page, t('auth.signIn.sendCode'));
  await page.getByText(t('auth.code.title')).waitFor();
  await page.getByRole('textbox').fill(await getSignInCode(email));
  await page.getByText(t('auth.passkeyOffer.title')).waitFor();
  await captureScreen(page, 'passkey-offer');

  await pressButton(page, t('auth.passkeyOffer.decline'));
  await captureScreen(page, 'welcome');

  await pressButton(page, t('auth.welcome.createOrganisation'));
  await pressButton(page, t('auth.organisation.submit'));
  await captureScreen(page, 'organisation-invalid');

  await page.getByLabel(t('auth.organisation.name')).fill('Harbour Logistics');
  await page.getByLabel(t('auth.yourName')).fill('Maya Lindqvist');
  await captureScreen(page, 'organisation');

  await pressButton(page, t('auth.organisation.timeZone'));
  await captureScreen(page, 'organisation-time-zones');
});

test('join', async ({ openApp, t, captureScreen }) => {
  const user = await createUser();
  const body = { email: user.email, name: 'Maya Lindqvist' };
  await inviteMember({ client: (await createAdmin()).client, body });
  const page = await openApp(user);
  await page.getByRole('button', { name: t('auth.join.submit') }).waitFor();
  await captureScreen(page, 'join');

  const { client } = await createAdmin();
  const name = 'North Coast Community Nursing and Home Care Services';
  await updateOrganisation({ client, body: { name } });
  await inviteMember({ client, body: { ...body, role: 'manager' } });
  await page.reload();
  await page.getByRole('radio', { name }).click();
  await captureScreen(page, 'join-several');
});

test('deletion pending', async ({ openApp, team, t, captureScreen }) => {
  await deleteMe({ client: team.worker.client });
  const page = await openApp(await createUser(team.worker.email));
  await page.getByText(t('auth.deletion.title')).waitFor();
  await captureScreen(page, 'deletion-pending');
});

test('removed with an unsent punch', async ({ openApp, team, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await page.getByText(t('clock.privacy.idle')).waitFor();
  await updateSimulation(page, { isOffline: true });
  await pressButton(page, t('clock.punch.in'));
  await removeMember({ client: team.manager.client, path: { id: team.worker.member.id } });
  await updateSimulation(page, { isOffline: false });
  await page.getByText(t('auth.welcome.unrecordedTitle')).waitFor();
  await captureScreen(page, 'removed');
});

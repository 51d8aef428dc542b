import { expect, openTeamMenuItem, pressButton, test, updateSimulation } from '../support';

test('export', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.manager);
  await openTeamMenuItem(page, t, 'export');
  await captureScreen(page, 'form');

  await updateSimulation(page, { isOffline: true });
  await pressButton(page, t('exports.share'));
  await expect(page.getByText(t('exports.failed'))).toBeVisible();
  await captureScreen(page, 'failed');
});

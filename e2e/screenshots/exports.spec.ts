import { expect, test, updateSimulation } from '../support';
import { openManageSection } from '../support/sites';

test('export', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await page.getByRole('button', { name: t('team.menu.title') }).click();
  await page.getByRole('button', { name: t('team.menu.exportHint') }).click();
  await captureScreen(page, 'form');

  await updateSimulation(page, { isOffline: true });
  await page.getByRole('button', { name: t('exports.share') }).click();
  await expect(page.getByText(t('exports.failed'))).toBeVisible();
  await captureScreen(page, 'failed');
});

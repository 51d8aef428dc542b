import { readFile } from 'node:fs/promises';

import { subDays } from 'date-fns';

import { expect, expectAccessible, pickDateTime, recordPunch, test } from './support';
import { openManageSection } from './support/sites';

test('a manager exports the hours of a day', async ({ team, openApp, t }) => {
  const date = subDays(new Date(), 2).toISOString().slice(0, 10);
  await recordPunch(team.worker, team.site, 'in', { at: new Date(`${date}T08:00Z`) });
  await recordPunch(team.worker, team.site, 'out', { at: new Date(`${date}T15:30Z`) });
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await page.getByRole('button', { name: 'Export and import' }).click();
  await page.getByRole('button', { name: t('team.menu.exportHint') }).click();

  for (const label of ['First day', 'Last day']) {
    await page.getByRole('button', { name: label }).click();
    await pickDateTime(page, date);
  }
  await page.getByRole('radio', { name: 'Hours per day' }).click();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`Maya Lindqvist,${team.worker.email},${date},1,450,7.50`);
});

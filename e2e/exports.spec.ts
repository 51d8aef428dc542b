import { subDays } from 'date-fns';

import {
  downloadText,
  expect,
  expectAccessible,
  openTeamMenuItem,
  pickDateTime,
  pressButton,
  recordPunch,
  test,
} from './support';

test('a manager exports the hours of a day', async ({ team, openApp, t }) => {
  const date = subDays(new Date(), 2).toISOString().slice(0, 10);
  await recordPunch(team.worker, team.site, 'in', { at: new Date(`${date}T08:00Z`) });
  await recordPunch(team.worker, team.site, 'out', { at: new Date(`${date}T15:30Z`) });
  const page = await openApp(team.manager);
  await openTeamMenuItem(page, t, 'export');

  for (const label of ['First day', 'Last day']) {
    await pressButton(page, label);
    await pickDateTime(page, date);
  }
  await page.getByRole('radio', { name: 'Hours per day' }).click();
  await expectAccessible(page);

  const csv = await downloadText(page, 'Export as CSV');
  expect(csv).toContain(`Maya Lindqvist,${team.worker.email},${date},1,450,7.50`);
});

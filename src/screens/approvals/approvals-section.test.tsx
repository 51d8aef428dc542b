import { renderQueue } from '@test/approvals-screen';
import { buildLeaveItem, buildPunchItem } from '@test/builders/approval';
import { buildClockSite } from '@test/builders/clock';
import { buildPage } from '@test/builders/page';
import { pressButton } from '@test/interactions';
import { advanceTime, renderScreen } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

async function filterByType(name: string) {
  await pressButton('Filter');
  await userEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Done');
}

test('an empty queue says so', async () => {
  await renderQueue([]);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('the section shows the count from the server', async () => {
  await renderQueue([buildLeaveItem()], { 'GET /approvals/count': { count: 73 } });

  expect(await screen.findByText('Approvals · 73')).toBeOnTheScreen();
});

test('the count is not requested for a worker', async () => {
  const { api } = await renderScreen('Tabs', { screen: 'Profile' }, { role: 'worker' });

  await advanceTime(100);

  expect(api.getRequests('GET /approvals/count')).toEqual([]);
});

test('the type filter hides the other types', async () => {
  await renderQueue([buildPunchItem(), buildLeaveItem()]);

  await filterByType('Leave');

  expect(await screen.findByText('Annual leave')).toBeOnTheScreen();
  expect(screen.queryByText('312 m outside site zone')).not.toBeOnTheScreen();
});

test('the site filter is sent to the server', async () => {
  const site = buildClockSite({ id: 'site-2', name: 'North Clinic' });
  const { api } = await renderQueue([], { 'GET /sites': buildPage([site]) });

  await pressButton('Filter');
  await pressButton('Site: All sites');
  await userEvent.press(await screen.findByRole('radio', { name: /North Clinic/ }));

  expect(api.getRequests('GET /approvals').at(-1)?.query).toEqual({ siteId: 'site-2' });
});

test.each(['Clear filters', 'Remove filter: Expenses'])(
  '"%s" restores the whole queue',
  async (buttonName) => {
    await renderQueue([buildLeaveItem()]);
    await filterByType('Expenses');

    await pressButton(buttonName);

    expect(await screen.findByText('Annual leave')).toBeOnTheScreen();
  },
);

import { screen, userEvent } from '@testing-library/react-native';
import { setFontScale } from '@test/font-scale';

import type { TeamMemberRead } from '@/api/generated';
import { buildPage } from '@test/builders/page';
import { buildSiteListItem, buildSitePage } from '@test/builders/sites';
import { buildTeamCounts, buildTeamMember } from '@test/builders/team';
import { pressButton } from '@test/interactions';
import { advanceTime, renderScreen } from '@test/render';
import { sendServerEvent } from '@test/server-events';

function renderTeam(members = [buildTeamMember()], counts = buildTeamCounts()) {
  const routes = {
    'GET /team': buildPage(members),
    'GET /team/counts': counts,
    'GET /sites': buildSitePage([buildSiteListItem({ id: 'site-1', name: 'Riverside Depot' })]),
  };
  const tab = { screen: 'Manage', params: { section: 'team' } } as const;
  return renderScreen('Tabs', tab, { role: 'manager', routes });
}

test.each<[string, Partial<TeamMemberRead>]>([
  [
    'North Clinic · since 07:30',
    { presence: 'on_clock', shiftSiteName: 'North Clinic', shiftStartAt: '2027-01-07T06:30:00Z' },
  ],
  [
    'North Clinic · since 22:00 yesterday',
    { presence: 'on_break', shiftSiteName: 'North Clinic', shiftStartAt: '2027-01-06T21:00:00Z' },
  ],
  [
    'Manager · away until 12 Jan',
    { presence: 'on_leave', role: 'manager', leaveEndDate: '2027-01-12' },
  ],
  ['Invited 2 days ago', { presence: 'invited', invitedAt: '2027-01-05T08:00:00Z' }],
  ['Worker · No site assigned', { hasSite: false }],
  ['Invited 2 days ago · No site assigned', { presence: 'invited', hasSite: false }],
])('a row reads "%s"', async (expected, member) => {
  await renderTeam([buildTeamMember(member)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('at 200% text a row lists its details without a separator', async () => {
  setFontScale(2);

  await renderTeam([buildTeamMember({ hasSite: false })]);

  expect(await screen.findByText('Worker\nNo site assigned')).toBeOnTheScreen();
});

test('a colleague’s punch updates the counts', async () => {
  const { api } = await renderTeam();
  await screen.findByRole('checkbox', { name: 'On clock: 0' });
  api.setRoutes({ 'GET /team/counts': buildTeamCounts({ onClock: 1 }) });

  await sendServerEvent(api, { type: 'change', topic: 'shifts', own: false });

  expect(await screen.findByRole('checkbox', { name: 'On clock: 1' })).toBeOnTheScreen();
});

test('pressing a count filters the list on the server', async () => {
  const { api } = await renderTeam();

  await userEvent.press(await screen.findByRole('checkbox', { name: 'On break: 0' }));

  expect(api.getRequests('GET /team').at(-1)?.query).toEqual({ presence: 'on_break' });
});

test('a search is sent once typing pauses', async () => {
  const { api } = await renderTeam();

  await userEvent.type(await screen.findByLabelText('Search people'), 'tom');
  await advanceTime(300);

  expect(api.getRequests('GET /team').map(({ query }) => query)).toEqual([{}, { query: 'tom' }]);
});

test('the site filter applies to the list and to the counts', async () => {
  const { api } = await renderTeam();

  await pressButton('Filter by site');
  await userEvent.press(await screen.findByText('Riverside Depot'));

  expect(api.getRequests('GET /team').at(-1)?.query).toEqual({ siteId: 'site-1' });
  expect(api.getRequests('GET /team/counts').at(-1)?.query).toEqual({ siteId: 'site-1' });
});

test('Show everyone clears a search with no match', async () => {
  await renderTeam([]);
  await userEvent.type(await screen.findByLabelText('Search people'), 'zzz');

  await pressButton('Show everyone');

  expect(screen.getByLabelText('Search people')).toHaveDisplayValue('');
});

test('the only member is led to the first invitation', async () => {
  const { navigation } = await renderTeam([buildTeamMember()], buildTeamCounts({ off: 1 }));

  await pressButton('Invite your first worker');

  expect(navigation.getCurrentRoute()?.name).toBe('InviteMember');
});

test.each([
  ['Export', 'Export'],
  ['Period lock', 'PeriodLock'],
  ['Import people', 'Import'],
  ['Former members', 'FormerMembers'],
])('the menu item %s opens %s', async (label, expectedRoute) => {
  const { navigation } = await renderTeam();

  await pressButton('Payroll and records');
  await userEvent.press(await screen.findByText(label));

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

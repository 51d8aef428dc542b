import { screen, userEvent } from '@testing-library/react-native';

import type { Role } from '@/api/generated';
import { buildMe } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { buildMemberDetail, buildTeamCounts, buildTeamMember } from '@test/builders/team';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render';

async function renderOwnDetail(role: Role) {
  const member = buildMemberDetail({ id: 'member-1', role });
  const routes = {
    'GET /team': buildPage([buildTeamMember({ id: member.id })]),
    'GET /team/counts': buildTeamCounts(),
    'GET /members/{id}': member,
    'DELETE /members/{id}': member,
  };
  const phone = await renderApp({ role, routes });
  await userEvent.press(await screen.findByRole('tab', { name: 'Manage' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Team' }));
  await pressButton(new RegExp(member.name));
  await screen.findByText('Employee number');
  return phone;
}

test('an admin who leaves the organisation can join another', async () => {
  const { api } = await renderOwnDetail('admin');
  await pressButton('Leave this organisation');
  api.setRoutes({ 'GET /me': buildMe({ member: null, organisation: null }) });

  await pressButton('Leave organisation');

  expect(api.getRequests('DELETE /members/member-1')).toHaveLength(1);
  expect(await screen.findByRole('button', { name: 'Check for an invitation' })).toBeOnTheScreen();
});

test('a manager, whom only an admin can remove, is not offered to leave', async () => {
  await renderOwnDetail('manager');

  expect(screen.queryByText('Leave this organisation')).not.toBeOnTheScreen();
});

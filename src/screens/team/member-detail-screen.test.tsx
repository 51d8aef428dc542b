import { screen, userEvent } from '@testing-library/react-native';

import type { MemberDetailRead, Role } from '@/api/generated';
import { buildSiteListItem, buildSitePage } from '@test/builders/sites';
import { buildMemberDetail } from '@test/builders/team';
import { buildTimesheet } from '@test/builders/timesheet';
import { buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, renderScreen } from '@test/render';

const SITE = buildSiteListItem({ id: 'site-1', name: 'Riverside Depot' });

async function renderMember(viewerRole: Role, overrides: Partial<MemberDetailRead> = {}) {
  const member = buildMemberDetail(overrides);
  const routes = {
    'GET /members/{id}': member,
    'PATCH /members/{id}': member,
    'DELETE /members/{id}': member,
    'POST /invitations/{id}/resend': null,
    'GET /shifts': buildTimesheet([], { netMin: 450 }),
    'GET /sites': buildSitePage([SITE]),
    'PUT /sites/{id}/members/{memberId}': null,
    'DELETE /sites/{id}/members/{memberId}': null,
  };
  const params = { memberId: member.id };
  const phone = await renderScreen('MemberDetail', params, { role: viewerRole, routes });
  await screen.findByText(member.name);
  return phone;
}

test('an admin changes a role', async () => {
  const { api } = await renderMember('admin');

  await pressButton(/^Role/);
  await userEvent.press(screen.getByText('Manager'));
  await pressButton('Save');

  expect(api.getRequests('PATCH /members/member-2')[0]?.body).toEqual({ role: 'manager' });
});

test('a refused role change stays in its sheet with the reason', async () => {
  const { api } = await renderMember('admin');
  api.setRoutes({ 'PATCH /members/{id}': buildApiError(409, 'last_admin', 'Keep one admin.') });

  await pressButton(/^Role/);
  await pressButton('Save');

  expect(screen.getByText('Keep one admin.')).toBeOnTheScreen();
});

test('a manager cannot change a role', async () => {
  await renderMember('manager');

  expect(screen.queryByRole('button', { name: /^Role/ })).not.toBeOnTheScreen();
});

test.each([
  [' 0042 ', '0042'],
  ['', null],
])('the employee number "%s" is saved as %s', async (text, employeeNumber) => {
  const { api } = await renderMember('manager', { employeeNumber: '0007' });

  await pressButton(/^Employee number/);
  await userEvent.paste(screen.getByDisplayValue('0007'), text);
  await pressButton('Save');

  expect(api.getRequests('PATCH /members/member-2')[0]?.body).toEqual({ employeeNumber });
});

test.each([
  ['an unassigned', [], 'PUT'],
  ['an assigned', [SITE], 'DELETE'],
])('choosing %s site toggles the assignment', async (_, sites, expectedMethod) => {
  const { api } = await renderMember('manager', { sites });

  await pressButton(/^Sites/);
  await userEvent.press(await screen.findByRole('checkbox'));
  await advanceTime(1);

  expect(api.getRequests(`${expectedMethod} /sites/site-1/members/member-2`)).toHaveLength(1);
});

test('an assignment that fails offline is undone', async () => {
  const { api } = await renderMember('manager');
  await pressButton(/^Sites/);
  api.setRoutes({
    'GET /members/{id}': failConnection,
    'PUT /sites/{id}/members/{memberId}': failConnection,
  });

  await userEvent.press(await screen.findByRole('checkbox'));
  await advanceTime(1);

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('an unconfirmed removal is not sent', async () => {
  const { api } = await renderMember('manager');

  await pressButton('Remove from team');

  expect(api.getRequests('DELETE /members/member-2')).toHaveLength(0);
});

test('a confirmed removal is sent', async () => {
  const { api } = await renderMember('manager');
  await pressButton('Remove from team');

  await pressButton('Remove');

  expect(api.getRequests('DELETE /members/member-2')).toHaveLength(1);
});

test.each<[string, Role, Partial<MemberDetailRead>]>([
  ['a manager viewing a manager', 'manager', { role: 'manager' }],
  ['an admin viewing themselves', 'admin', { id: 'member-1' }],
  ['a member who is removed already', 'admin', { status: 'removed' }],
])('removal is not offered for %s', async (_, viewerRole, member) => {
  await renderMember(viewerRole, member);

  expect(screen.queryByText('Remove from team')).not.toBeOnTheScreen();
});

test('an invitation can be sent again', async () => {
  const { api } = await renderMember('manager', { status: 'invited' });

  await pressButton('Resend invitation');

  expect(api.getRequests('POST /invitations/member-2/resend')).toHaveLength(1);
});

test('a member who deleted their account shows the day of erasure', async () => {
  await renderMember('manager', { purgeAt: '2027-02-03T23:30:00Z' });

  expect(screen.getByText(/erased on 4 Feb/)).toBeOnTheScreen();
});

test('Timesheet opens this member’s timesheet', async () => {
  const { navigation } = await renderMember('manager');

  await pressButton(/^Timesheet/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MemberTimesheet',
    params: { memberId: 'member-2' },
  });
});

test('the Timesheet row shows the hours of this week', async () => {
  await renderMember('manager');

  expect(await screen.findByText('7 h 30 min so far this week')).toBeOnTheScreen();
});

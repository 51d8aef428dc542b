import { act, screen, userEvent } from '@testing-library/react-native';

import type { Role } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';
import { buildSiteListItem, buildSitePage } from '@test/builders/sites';
import { buildMemberDetail } from '@test/builders/team';
import { type ApiAnswer, buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, renderScreen } from '@test/render';

const DEPOT = buildSiteListItem({ id: 'site-1', name: 'Riverside Depot' });
const CLINIC = buildSiteListItem({ id: 'site-2', name: 'North Clinic' });

function renderForm(role: Role, answer: ApiAnswer = buildMemberDetail(), sites = [DEPOT, CLINIC]) {
  const routes = { 'POST /members': answer, 'GET /sites': buildSitePage(sites) };
  return renderScreen('InviteMember', undefined, { role, routes });
}

async function sendInvitation(email: string) {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await pressButton('Send invitation');
  await advanceTime(1);
}

test('an admin invites a manager to a site', async () => {
  const { api } = await renderForm('admin');
  await pressButton('Role: Worker');
  await userEvent.press(await screen.findByText('Manager'));
  await pressButton('Sites: Choose');
  await userEvent.press(await screen.findByText('Riverside Depot'));
  await pressButton('Done');

  await sendInvitation(' jon@example.com ');

  expect(api.getRequests('POST /members')[0]?.body).toEqual({
    email: 'jon@example.com',
    name: null,
    employeeNumber: null,
    role: 'manager',
    siteIds: ['site-1'],
  });
});

test('a sent invitation closes the form', async () => {
  await renderForm('manager');

  await sendInvitation('jon@example.com');

  expect(screen.queryByLabelText('E-mail', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a manager is offered no role', async () => {
  await renderForm('manager');

  expect(screen.queryByText('Role')).not.toBeOnTheScreen();
});

test('an invalid address is not sent', async () => {
  const { api } = await renderForm('manager');

  await sendInvitation('jon');

  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(api.getRequests('POST /members')).toEqual([]);
});

test('the server’s refusal of the address is shown once', async () => {
  const message = 'This person is already on the team.';
  await renderForm('manager', buildApiError(409, 'duplicate_member', message, { email: message }));

  await sendInvitation('jon@example.com');

  expect(screen.getAllByText(message)).toHaveLength(1);
});

test('a failed send keeps what was typed', async () => {
  await renderForm('manager', failConnection);

  await sendInvitation('jon@example.com');

  expect(screen.getByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('jon@example.com');
});

test('leaving a started form asks first', async () => {
  await renderForm('manager');
  await userEvent.paste(screen.getByLabelText('E-mail'), 'jon@example.com');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the only site of an organisation is preselected', async () => {
  const { api } = await renderForm('manager', buildMemberDetail(), [DEPOT]);
  await screen.findByText('Riverside Depot');

  await sendInvitation('jon@example.com');

  expect(api.getRequests('POST /members')[0]?.body).toMatchObject({ siteIds: ['site-1'] });
});

test('a late preselection keeps the typed address', async () => {
  const { api } = await renderForm('manager');
  await userEvent.paste(screen.getByLabelText('E-mail'), 'jon@example.com');

  api.setRoutes({ 'GET /sites': buildSitePage([DEPOT]) });
  await act(() => invalidateOperations('listSites'));
  await screen.findByText('Riverside Depot');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('jon@example.com');
});

test('the site picker of an organisation without sites says where to add one', async () => {
  await renderForm('manager', buildMemberDetail(), []);

  await pressButton('Sites: Choose');

  expect(await screen.findByText(/Add one under Manage › Sites/)).toBeOnTheScreen();
});

test.each([
  [7, 0],
  [8, 1],
])('the picker of %i sites has %i search fields', async (siteCount, expectedCount) => {
  const sites = Array.from({ length: siteCount }, (_, index) =>
    buildSiteListItem({ id: `site-${index}` }),
  );
  await renderForm('manager', buildMemberDetail(), sites);
  await advanceTime(1);

  await pressButton('Sites: Choose');

  expect(screen.queryAllByLabelText('Search sites')).toHaveLength(expectedCount);
});

import { screen, userEvent } from '@testing-library/react-native';

import type { Role } from '@/api/generated';
import { buildClockSite } from '@test/builders/clock';
import { buildPage } from '@test/builders/page';
import { buildMemberDetail } from '@test/builders/team';
import { type ApiAnswer, buildApiError, failConnection } from '@test/fake-api';
import { advanceTime, renderScreen } from '@test/render';

function renderForm(role: Role, answer: ApiAnswer = buildMemberDetail()) {
  const sites = buildPage([buildClockSite({ id: 'site-1', name: 'Riverside Depot' })]);
  const routes = { 'POST /members': answer, 'GET /sites': sites };
  return renderScreen('InviteMember', undefined, { role, routes });
}

async function sendInvitation(email: string) {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
  await advanceTime(1);
}

test('an admin invites a manager to a site', async () => {
  const { api } = await renderForm('admin');
  await userEvent.press(screen.getByRole('button', { name: 'Role: Worker' }));
  await userEvent.press(await screen.findByText('Manager'));
  await userEvent.press(screen.getByRole('button', { name: 'Sites: Choose' }));
  await userEvent.press(await screen.findByText('Riverside Depot'));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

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

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

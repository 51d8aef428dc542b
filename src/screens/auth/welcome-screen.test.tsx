import { act, screen, userEvent } from '@testing-library/react-native';

import type { InvitationRead } from '@/api/generated';
import { refreshMe } from '@/hooks/auth/refresh-me';
import { buildMe } from '@test/builders/account';
import { buildApiError } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { queuePunches } from '@test/punch-queue';
import { renderApp } from '@test/render';

const ACCEPT_ROUTE = 'POST /invitations/{id}/accept';

const invitation: InvitationRead = {
  id: 'invitation-1',
  organisationName: 'Harbour Logistics',
  role: 'worker',
  name: 'Maya',
};

function buildInvitee(invitations: InvitationRead[]) {
  return buildMe({ member: null, organisation: null, invitations });
}

test('an invited user joins with the name they confirm', async () => {
  const { api } = await renderApp({ me: buildInvitee([invitation]) });
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Maya Lindqvist');
  api.setRoutes({ [ACCEPT_ROUTE]: null, 'GET /me': buildMe() });

  await pressButton('Join the team');

  expect(await screen.findByRole('tab', { name: 'Clock' })).toBeOnTheScreen();
  expect(api.getRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { name: 'Maya Lindqvist' } }]);
});

test('joining needs a name', async () => {
  await renderApp({ me: buildInvitee([{ ...invitation, name: null }]) });

  await pressButton('Join the team');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

test('of several invitations, the chosen one is accepted', async () => {
  const otherInvitation = { ...invitation, id: 'invitation-2', organisationName: 'North Clinic' };
  const { api } = await renderApp({ me: buildInvitee([invitation, otherInvitation]) });
  await userEvent.press(await screen.findByRole('radio', { name: /North Clinic/ }));

  await pressButton('Join the team');

  expect(api.getRequests(ACCEPT_ROUTE)).toMatchObject([
    { path: '/invitations/invitation-2/accept' },
  ]);
});

test('an invitation revoked meanwhile is explained and removed', async () => {
  const { api } = await renderApp({ me: buildInvitee([invitation]) });
  await screen.findByText('Join Harbour Logistics');
  api.setRoutes({
    [ACCEPT_ROUTE]: buildApiError(404, 'not_found', 'Not found.'),
    'GET /me': buildInvitee([]),
  });

  await pressButton('Join the team');

  expect(await screen.findByText('Welcome to Shiftmark')).toBeOnTheScreen();
  expect(screen.getByText(/That invitation was withdrawn/)).toBeOnTheScreen();
});

test('checking finds an invitation that was sent after sign-in', async () => {
  const { api } = await renderApp({ me: buildInvitee([]) });
  await screen.findByText('Welcome to Shiftmark');
  api.setRoutes({ 'GET /me': buildInvitee([invitation]) });

  await pressButton('Check for an invitation');

  expect(await screen.findByText('Join Harbour Logistics')).toBeOnTheScreen();
});

test('checking says when there is still no invitation', async () => {
  await renderApp({ me: buildInvitee([]) });

  await pressButton('Check for an invitation');

  expect(await screen.findByText('No invitation yet.')).toBeOnTheScreen();
});

test('a member who is removed is told so', async () => {
  const { api } = await renderApp();
  await screen.findByRole('tab', { name: 'Clock' });
  api.setRoutes({ 'GET /me': buildInvitee([]) });

  await act(refreshMe);

  expect(await screen.findByText('You’re no longer in Harbour Logistics')).toBeOnTheScreen();
});

test('a removed member sees the punches that were never sent', async () => {
  await renderApp({ me: buildInvitee([]) });
  await screen.findByText('Welcome to Shiftmark');

  await queuePunches({ kind: 'out', deviceAt: '2027-01-06T12:00:00Z' });

  expect(screen.getByText(/^Clock out · Wed,? 6 Jan/)).toBeOnTheScreen();
});

test('a user without an organisation can sign out', async () => {
  await renderApp({ me: buildInvitee([]) });

  await pressButton('Sign out');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('during a pending deletion', () => {
  const me = buildMe({ purgeAt: '2027-02-04T10:00:00Z' });

  test('the day of the purge is shown', async () => {
    await renderApp({ me });

    expect(await screen.findByText('Deleted for good on 4 February 2027')).toBeOnTheScreen();
  });

  test('keeping the account opens the app', async () => {
    const { api } = await renderApp({ me });
    await screen.findByText('Your account is being deleted');
    api.setRoutes({ 'DELETE /me/deletion': buildMe(), 'GET /me': buildMe() });

    await pressButton('Keep my account');

    expect(await screen.findByRole('tab', { name: 'Clock' })).toBeOnTheScreen();
    expect(api.getRequests('DELETE /me/deletion')).toHaveLength(1);
  });
});

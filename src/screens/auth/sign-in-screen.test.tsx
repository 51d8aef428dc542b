import { buildMe } from '@test/builders/account';
import { type ApiRoutes, buildApiError } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

async function renderSignIn(routes: ApiRoutes = {}) {
  const phone = await renderApp({
    me: null,
    routes: {
      'GET /auth/methods': { passkeys: true },
      'POST /auth/code/request': null,
      'POST /auth/passkey/options': { challenge: 'challenge' },
      'POST /auth/passkey/verify': { token: 'passkey-token' },
      'GET /me': buildMe(),
      ...routes,
    },
  });
  await screen.findByRole('heading', { name: 'Sign in' });
  return phone;
}

async function submitEmail(email: string) {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await pressButton('Send me a code');
}

test('a code is requested for the trimmed address', async () => {
  const { api } = await renderSignIn();

  await submitEmail(' maya@example.com ');

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code/request')).toMatchObject([
    { body: { email: 'maya@example.com' } },
  ]);
});

test('text that is not an address is refused without a request', async () => {
  const { api } = await renderSignIn();

  await submitEmail('maya');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code/request')).toEqual([]);
});

test('the server’s refusal of the address shows beside the field', async () => {
  const fields = { email: 'That domain does not exist.' };
  await renderSignIn({
    'POST /auth/code/request': buildApiError(422, 'invalid_input', 'Check the form.', fields),
  });

  await submitEmail('maya@example');

  expect(await screen.findByText(fields.email)).toBeOnTheScreen();
});

describe('an unreachable API', () => {
  async function submitEmailOffline() {
    const { updateDevice } = await renderSignIn();
    await updateDevice({ isOnline: false });
    await submitEmail('maya@example.com');
  }

  test('shows a retry message', async () => {
    await submitEmailOffline();

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  });

  test('leaves the address in its field', async () => {
    await submitEmailOffline();
    await screen.findByText(/Can’t reach Shiftmark/);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
  });
});

test('after too many requests, the latest code can still be entered', async () => {
  await renderSignIn({ 'POST /auth/code/request': buildApiError(429, 'too_many_codes', 'Wait.') });
  await submitEmail('maya@example.com');

  await pressButton('Enter the latest code');

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

test('a passkey signs in', async () => {
  const { adapters, device } = await renderSignIn();
  adapters.passkeys.getCredential.mockResolvedValue({ id: 'credential' });

  await pressButton('Use a passkey');

  expect(await screen.findByRole('tab', { name: 'Clock' })).toBeOnTheScreen();
  expect(device.getState().token).toBe('passkey-token');
});

test('a cancelled passkey prompt points to the code', async () => {
  const { adapters } = await renderSignIn();
  adapters.passkeys.getCredential.mockResolvedValue(null);

  await pressButton('Use a passkey');

  expect(await screen.findByText('No passkey was used')).toBeOnTheScreen();
});

test('a failure of the phone’s passkey service is shown', async () => {
  const { adapters } = await renderSignIn();
  adapters.passkeys.getCredential.mockRejectedValue(new Error('RequestFailed'));

  await pressButton('Use a passkey');

  expect(await screen.findByText('Your phone couldn’t use a passkey')).toBeOnTheScreen();
});

test('a passkey that the server refuses shows the server’s message', async () => {
  const { adapters } = await renderSignIn({
    'POST /auth/passkey/verify': buildApiError(422, 'invalid_passkey', 'That passkey failed.'),
  });
  adapters.passkeys.getCredential.mockResolvedValue({ id: 'credential' });

  await pressButton('Use a passkey');

  expect(await screen.findByText('That passkey failed.')).toBeOnTheScreen();
});

test('a server without passkeys shows no passkey button', async () => {
  await renderSignIn({ 'GET /auth/methods': { passkeys: false } });

  await advanceTime(1000);

  expect(screen.queryByText('Use a passkey')).not.toBeOnTheScreen();
});

import { buildMe } from '@test/builders/account';
import { ApiResponse, type ApiRoutes, buildApiError } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

const VERIFY_ROUTE = 'POST /auth/code/verify';
const LOCKED_RESPONSE = new ApiResponse(
  429,
  { code: 'too_many_wrong_codes', message: 'Wait.' },
  { 'retry-after': '90' },
);

async function renderCodeScreen(routes: ApiRoutes = {}) {
  const phone = await renderApp({
    me: null,
    routes: {
      'GET /auth/methods': { passkeys: true },
      'POST /auth/code/request': null,
      [VERIFY_ROUTE]: { token: 'code-token' },
      'GET /me': buildMe(),
      ...routes,
    },
  });
  await userEvent.paste(await screen.findByLabelText('E-mail'), 'maya@example.com');
  await pressButton('Send me a code');
  await screen.findByText('Check your inbox');
  return phone;
}

async function enterCode(code: string) {
  await userEvent.paste(screen.getByLabelText('Sign-in code'), code);
}

test('the sixth digit signs in', async () => {
  const { api } = await renderCodeScreen();

  await enterCode('123456');

  expect(await screen.findByText('Timesheet', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(api.getRequests(VERIFY_ROUTE)).toMatchObject([
    { body: { email: 'maya@example.com', code: '123456', deviceName: 'Test phone' } },
  ]);
});

test('an incomplete code is not sent', async () => {
  const { api } = await renderCodeScreen();
  await enterCode('123');

  await pressButton('Continue');

  expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
  expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
});

describe('a wrong code', () => {
  async function enterWrongCode() {
    await renderCodeScreen({ [VERIFY_ROUTE]: buildApiError(422, 'invalid_code', 'Wrong code.') });
    await enterCode('123456');
  }

  test('shows the server’s message', async () => {
    await enterWrongCode();

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  });

  test('empties the boxes', async () => {
    await enterWrongCode();

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });
});

test('a code that could not be sent stays in the boxes', async () => {
  const { updateDevice } = await renderCodeScreen();
  await updateDevice({ isOnline: false });

  await enterCode('123456');

  expect(await screen.findByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
});

test('the wait notice rounds Retry-After up to whole minutes', async () => {
  await renderCodeScreen({ [VERIFY_ROUTE]: LOCKED_RESPONSE });

  await enterCode('123456');

  expect(await screen.findByText('You can try again in 2 min.')).toBeOnTheScreen();
});

test('the boxes return when the wait ends', async () => {
  await renderCodeScreen({ [VERIFY_ROUTE]: LOCKED_RESPONSE });
  await enterCode('123456');
  await screen.findByText('Too many wrong codes');

  await advanceTime(91_000);

  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

test('a new code cannot be requested at once', async () => {
  await renderCodeScreen();

  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send a new code/ })).not.toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { api } = await renderCodeScreen();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code/request')).toHaveLength(2);
});

describe('the passkey offer after a code sign-in', () => {
  test('registers a passkey when accepted', async () => {
    const { adapters, api } = await renderCodeScreen({
      'POST /passkeys/options': { challenge: 'challenge' },
      'POST /passkeys': { id: 'passkey-1' },
    });
    adapters.passkeys.createCredential.mockResolvedValue({ id: 'credential' });
    await enterCode('123456');

    await pressButton('Create a passkey');

    expect(api.getRequests('POST /passkeys')).toMatchObject([
      { body: { credential: { id: 'credential' } } },
    ]);
  });

  test('closes when declined', async () => {
    await renderCodeScreen();
    await enterCode('123456');

    await pressButton('Not now');

    expect(screen.queryByText('Create a passkey')).not.toBeOnTheScreen();
  });
});

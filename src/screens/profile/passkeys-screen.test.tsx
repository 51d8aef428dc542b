import { buildPage } from '@test/builders/page';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';

import { DuplicatePasskeyError } from '@/adapters/passkeys';
import type { PasskeyRead } from '@/api/generated';

const PASSKEY: PasskeyRead = {
  id: 'passkey-1',
  name: 'Pixel 9',
  createdAt: '2027-01-05T08:00:00Z',
  lastUsedAt: null,
};

function renderPasskeys(passkeys: PasskeyRead[]) {
  return renderScreen('Passkeys', undefined, {
    routes: {
      'GET /passkeys': buildPage(passkeys),
      'POST /passkeys/options': { challenge: 'abc' },
      'POST /passkeys': PASSKEY,
      'DELETE /passkeys/passkey-1': null,
    },
  });
}

test('a new passkey is named after the phone', async () => {
  const { adapters, api } = await renderPasskeys([]);
  adapters.passkeys.createCredential.mockResolvedValue({ id: 'credential-1' });

  await pressButton('Add a passkey');

  expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
  expect(api.getRequests('POST /passkeys')[0]?.body).toEqual({
    credential: { id: 'credential-1' },
    name: 'Test phone',
  });
});

test('a cancelled ceremony registers nothing', async () => {
  const { adapters, api } = await renderPasskeys([]);
  adapters.passkeys.createCredential.mockResolvedValue(null);

  await pressButton('Add a passkey');

  expect(await screen.findByText('Cancelled. No passkey was added.')).toBeOnTheScreen();
  expect(api.getRequests('POST /passkeys')).toEqual([]);
});

test('a second passkey on one phone is explained', async () => {
  const { adapters } = await renderPasskeys([PASSKEY]);
  adapters.passkeys.createCredential.mockRejectedValue(new DuplicatePasskeyError());

  await pressButton('Add a passkey');

  expect(await screen.findByText('This phone already has your passkey.')).toBeOnTheScreen();
});

test('a failed ceremony is shown', async () => {
  const { adapters } = await renderPasskeys([]);
  adapters.passkeys.createCredential.mockRejectedValue(new Error('BadConfiguration'));

  await pressButton('Add a passkey');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test('a removed passkey leaves the list', async () => {
  const { api } = await renderPasskeys([PASSKEY]);
  await pressButton('Remove the passkey of Pixel 9');
  api.setRoutes({ 'GET /passkeys': buildPage([]) });

  await pressButton('Remove passkey');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

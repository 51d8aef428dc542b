import { passkeys } from '@/adapters/native/passkeys';
import { DuplicatePasskeyError } from '@/adapters/passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

const { Passkey } = jest.requireMock('react-native-passkey');
const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

test('a credential gets the fields that the platform omitted', async () => {
  Passkey.get.mockResolvedValue({ id: 'abc', response: {} });

  expect(await passkeys.getCredential(OPTIONS)).toEqual({
    id: 'abc',
    rawId: 'abc',
    type: 'public-key',
    response: {},
  });
});

test('a cancelled ceremony gives null', async () => {
  Passkey.create.mockRejectedValue({ error: 'UserCancelled' });

  expect(await passkeys.createCredential(OPTIONS)).toBeNull();
});

test('a second passkey on the same device is a duplicate', async () => {
  Passkey.create.mockRejectedValue({ error: 'CredentialAlreadyExists' });

  await expect(passkeys.createCredential(OPTIONS)).rejects.toThrow(DuplicatePasskeyError);
});

test('any other rejection becomes an Error that names its code', async () => {
  Passkey.get.mockRejectedValue({ error: 'BadConfiguration' });

  await expect(passkeys.getCredential(OPTIONS)).rejects.toThrow('BadConfiguration');
});

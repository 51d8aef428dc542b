import { buildQueuedPunch } from '@test/builders/clock';
import { type ApiAnswer, buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { act, screen } from '@testing-library/react-native';

import { loadPunchQueue, saveQueuedPunch, usePunchQueue } from '@/stores/punch-queue';
import { useSession } from '@/stores/session';

async function openConfirmation(answer: ApiAnswer = { purgeAt: '2027-02-04T08:00:00Z' }) {
  const phone = await renderScreen('DeleteAccount', undefined, {
    routes: { 'DELETE /me': answer, 'POST /punches': failConnection },
  });
  await pressButton('Delete my account');
  return phone;
}

test('declining the confirmation deletes nothing', async () => {
  const { api } = await openConfirmation();

  await pressButton('Keep my account');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

test('a deletion gives the date of the purge', async () => {
  await openConfirmation();

  await pressButton('Yes, delete it');

  expect(
    await screen.findByText('Your account will be erased on 4 February 2027.'),
  ).toBeOnTheScreen();
});

test('a deletion signs out', async () => {
  await openConfirmation();

  await pressButton('Yes, delete it');

  expect(useSession.getState().email).toBeNull();
});

test('a deletion erases the punches stored on the phone', async () => {
  const punch = buildQueuedPunch();
  await openConfirmation();
  await act(() => saveQueuedPunch(punch));

  await pressButton('Yes, delete it');
  await screen.findByText(/will be erased on/);
  await loadPunchQueue(punch.email);

  expect(usePunchQueue.getState().punches).toEqual([]);
});

test("the last admin sees the server's refusal and stays signed in", async () => {
  await openConfirmation(buildApiError(409, 'last_admin', 'Make someone else admin first.'));

  await pressButton('Yes, delete it');

  expect(await screen.findByText('Make someone else admin first.')).toBeOnTheScreen();
  expect(useSession.getState().email).toBe('maya@example.com');
});

import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { LiveUpdates } from '@/components/inbox/live-updates';
import { useSession } from '@/stores/session';
import { endSession } from '@/stores/session-lifecycle';
import { buildClock } from '@test/builders/clock';
import { buildApiError } from '@test/fake-api';
import { advanceTime, renderApp, renderComponent, type RenderOptions } from '@test/render';
import { sendServerEvent } from '@test/server-events';

const OWN_SHIFT_CHANGE = { type: 'change', topic: 'shifts', own: true } as const;

async function renderLiveUpdates(options: RenderOptions = {}) {
  const fetchClock = jest.fn(() => buildClock());
  const routes = { 'GET /clock': fetchClock };
  const phone = await renderComponent(<LiveUpdates />, { routes, ...options });
  await advanceTime(1);
  fetchClock.mockClear();
  return { ...phone, fetchClock };
}

async function setForeground(isForeground: boolean) {
  await act(async () => focusManager.setFocused(isForeground));
}

test('a change to the member’s own shifts refetches the clock at once', async () => {
  const { api, fetchClock } = await renderLiveUpdates();

  await sendServerEvent(api, OWN_SHIFT_CHANGE);

  expect(fetchClock).toHaveBeenCalledTimes(1);
});

test('a colleague’s punch does not refetch a manager’s clock', async () => {
  const { api, fetchClock } = await renderLiveUpdates({ role: 'manager' });

  await sendServerEvent(api, { ...OWN_SHIFT_CHANGE, own: false });

  expect(fetchClock).not.toHaveBeenCalled();
});

test('a burst of events causes one refetch at its start and one after it', async () => {
  const { api, fetchClock } = await renderLiveUpdates();

  for (let index = 0; index < 100; index += 1) {
    await sendServerEvent(api, OWN_SHIFT_CHANGE);
  }
  await advanceTime(10_000);

  expect(fetchClock).toHaveBeenCalledTimes(2);
});

test('a ready event refetches what may have been missed', async () => {
  const { api, fetchClock } = await renderLiveUpdates();

  await sendServerEvent(api, { type: 'ready' });

  expect(fetchClock).toHaveBeenCalledTimes(1);
});

test('an event in the background refetches nothing', async () => {
  const { api, fetchClock } = await renderLiveUpdates();
  await setForeground(false);

  await sendServerEvent(api, OWN_SHIFT_CHANGE);

  expect(fetchClock).not.toHaveBeenCalled();
});

test('returning to the app replaces the socket', async () => {
  const { api } = await renderLiveUpdates();
  await setForeground(false);

  await setForeground(true);

  expect(api.sockets).toHaveLength(2);
});

test('the socket opens only once the phone is online', async () => {
  const { api, updateDevice } = await renderLiveUpdates({ isOnline: false });
  expect(api.sockets).toHaveLength(0);

  await updateDevice({ isOnline: true });

  expect(api.sockets).toHaveLength(1);
});

test('signing out closes the socket', async () => {
  const { api, adapters } = await renderLiveUpdates();

  await act(() => endSession(adapters));

  expect(api.sockets[0]?.close).toHaveBeenCalled();
});

test('a session that is revoked elsewhere signs this phone out', async () => {
  const { api } = await renderApp();
  await advanceTime(1);
  api.setRoutes({ 'GET /me': buildApiError(401, 'not_signed_in', 'Sign in to continue.') });

  api.sockets[0]?.emitEvent('close', { code: 4401 });
  await advanceTime(1);

  expect(useSession.getState().email).toBeNull();
});

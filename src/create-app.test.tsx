import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { buildMe, buildMember } from '@test/builders/account';
import { buildClock, buildFix, buildShift } from '@test/builders/clock';
import { buildApiError } from '@test/fake-api';
import { advanceTime, renderApp } from '@test/render';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { getMe } from '@/api/generated';
import { getClockQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateOperations, queryClient } from '@/api/query-client';
import { createApp } from '@/create-app';

const STORAGE_ERROR = new Error('The storage is locked');

async function renderSharingApp() {
  const phone = await renderApp({
    me: buildMe({ member: buildMember({ shareLiveLocation: true }) }),
    fix: buildFix(40),
    routes: { 'GET /clock': buildClock({ shift: buildShift() }) },
  });
  await screen.findByText('Sharing live location');
  await advanceTime(1000);
  jest.clearAllMocks();
  return phone;
}

describe('a launch with unreadable storage', () => {
  async function relaunchApp(failRead: () => void) {
    const { adapters } = await renderApp({ routes: { 'GET /clock': buildClock() } });
    await screen.unmount();
    failRead();
    const App = createApp(adapters);
    await render(<App />);
    await screen.findByText('Something went wrong');
  }

  test('offers no punch before the queue is loaded', async () => {
    await relaunchApp(() =>
      jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(STORAGE_ERROR),
    );

    expect(screen.queryByRole('button', { name: 'Clock in' })).not.toBeOnTheScreen();
  });

  test('keeps the session for the next attempt', async () => {
    // The preferences are read first, then the session.
    await relaunchApp(() =>
      jest
        .mocked(AsyncStorage.getItem)
        .mockRejectedValueOnce(STORAGE_ERROR)
        .mockRejectedValueOnce(STORAGE_ERROR),
    );

    await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
  });
});

describe('signed out', () => {
  test('a token that an earlier install left in the keychain is not read', async () => {
    const { adapters } = await renderApp({ me: null, token: 'earlier-token' });

    await getMe({ throwOnError: false });

    expect(adapters.tokenStorage.readToken).not.toHaveBeenCalled();
  });

  test('a 401 does not end the session again', async () => {
    const { adapters } = await renderApp({
      me: null,
      routes: { 'GET /me': buildApiError(401, 'not_signed_in', 'Sign in to continue.') },
    });

    await getMe({ throwOnError: false });

    expect(adapters.tokenStorage.deleteToken).not.toHaveBeenCalled();
  });
});

describe('the removal of a member on the clock', () => {
  async function removeMember() {
    const { adapters, api } = await renderSharingApp();
    api.setRoutes({ 'GET /me': buildMe({ member: null, organisation: null }) });
    await act(() => invalidateOperations('getMe'));
    await advanceTime(0);
    return adapters;
  }

  test('stops the background updates', async () => {
    const { backgroundLocation } = await removeMember();

    expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  });

  test('cancels the 16-hour reminder', async () => {
    const { notifications } = await removeMember();

    expect(notifications.cancelNotification).toHaveBeenCalledWith('long-shift-reminder');
  });

  test('drops the running shift, which the next organisation would show', async () => {
    await removeMember();

    expect(queryClient.getQueryData(getClockQueryKey())).toBeUndefined();
  });
});

describe('the saved data', () => {
  test('is not rewritten by the Wi-Fi poll of the Clock screen', async () => {
    await renderSharingApp();

    await advanceTime(11_000);

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  test('is written without a timer in the background', async () => {
    await renderSharingApp();
    await act(async () => focusManager.setFocused(false));

    await act(() => invalidateOperations('getClock'));

    expect(AsyncStorage.setItem).toHaveBeenCalledWith('query-cache', expect.any(String));
  });
});

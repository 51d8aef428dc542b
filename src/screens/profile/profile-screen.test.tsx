import { buildMe, buildMember } from '@test/builders/account';
import { buildClock, buildQueuedPunch, buildShift } from '@test/builders/clock';
import { failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, type RenderOptions, renderScreen } from '@test/render';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { usePreferences } from '@/stores/preferences';
import { saveQueuedPunch } from '@/stores/punch-queue';
import { useSession } from '@/stores/session';

const SHARING_ME = buildMe({ member: buildMember({ shareLiveLocation: true }) });

function renderProfile(options?: RenderOptions) {
  return renderScreen('Tabs', { screen: 'Profile' }, options);
}

test('the name and the organisation are shown', async () => {
  await renderProfile();

  expect(screen.getByText('Maya Lindqvist')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Logistics')).toBeOnTheScreen();
});

test.each([
  ['admin', 1],
  ['manager', 0],
] as const)('role %s has %i rows for the organisation settings', async (role, rowCount) => {
  await renderProfile({ role });

  expect(screen.queryAllByText('Organisation settings')).toHaveLength(rowCount);
});

test.each([
  [true, 1],
  [false, 0],
])('a server with passkeys=%p has %i rows for them', async (passkeys, rowCount) => {
  await renderProfile({ routes: { 'GET /auth/methods': { passkeys } } });
  await advanceTime(100);

  expect(screen.queryAllByText('Passkeys')).toHaveLength(rowCount);
});

describe('the name', () => {
  async function submitName(name: string) {
    await pressButton('Edit your name');
    await fireEvent.changeText(screen.getByLabelText('Your name'), name);
    await pressButton('Save');
  }

  test('is replaced once saved', async () => {
    await renderProfile({
      routes: { 'PATCH /me': buildMe({ member: buildMember({ name: 'Maya Berg' }) }) },
    });

    await submitName('Maya Berg');

    expect(await screen.findByText('Maya Berg')).toBeOnTheScreen();
  });

  test('cannot be blank', async () => {
    await renderProfile();

    await submitName('  ');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  test('stays in the field after a failed save', async () => {
    await renderProfile({ routes: { 'PATCH /me': failConnection } });

    await submitName('Maya Berg');

    expect(await screen.findByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Berg');
  });
});

describe('sharing', () => {
  function toggleSharing(isOn: boolean) {
    return fireEvent(screen.getByRole('switch'), 'valueChange', isOn);
  }

  test('is explained before anything is sent', async () => {
    const { api } = await renderProfile();

    await toggleSharing(true);

    expect(screen.getByText('What managers see')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me')).toEqual([]);
  });

  test('turns on after the confirmation', async () => {
    const { api } = await renderProfile({ routes: { 'PATCH /me': SHARING_ME } });

    await toggleSharing(true);
    await pressButton('Turn on sharing');

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ shareLiveLocation: true });
  });

  test('turns off with one tap', async () => {
    const { api } = await renderProfile({ me: SHARING_ME, routes: { 'PATCH /me': buildMe() } });

    await toggleSharing(false);

    expect(await screen.findByText(/coordinates were erased/)).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ shareLiveLocation: false });
  });

  test('is still shown as on when turning it off fails', async () => {
    await renderProfile({ me: SHARING_ME, routes: { 'PATCH /me': failConnection } });

    await toggleSharing(false);

    expect(await screen.findByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('an appearance is stored', async () => {
    await renderProfile();

    await pressButton(/Appearance/);
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(usePreferences.getState().appearance).toBe('dark');
  });

  test('a language translates the screen', async () => {
    await renderProfile();

    await pressButton(/Language/);
    await userEvent.press(screen.getByRole('radio', { name: /العربية/ }));

    expect(await screen.findByText('تنزيل بياناتي')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('warns about unsent punches', async () => {
    await renderProfile({ isOnline: false });
    await act(() => saveQueuedPunch(buildQueuedPunch()));

    await pressButton('Sign out');

    expect(screen.getByText('1 punch hasn’t been sent yet')).toBeOnTheScreen();
  });

  test('says that a running shift continues', async () => {
    await renderProfile({ routes: { 'GET /clock': buildClock({ shift: buildShift() }) } });

    await pressButton('Sign out');

    expect(await screen.findByText('You’re still on the clock')).toBeOnTheScreen();
  });

  test('works offline', async () => {
    await renderProfile({ isOnline: false });
    await act(() => saveQueuedPunch(buildQueuedPunch()));

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(useSession.getState().email).toBeNull();
  });
});

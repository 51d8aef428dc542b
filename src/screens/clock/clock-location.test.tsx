import { buildClockSite, buildFix, buildShift } from '@test/builders/clock';
import { getSentPunches, pressPunchButton, renderClockScreen } from '@test/clock-screen';
import { advanceTime } from '@test/render';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { endSession } from '@/stores/session-lifecycle';

async function checkPosition() {
  await userEvent.press(await screen.findByRole('button', { name: 'Check my position' }));
}

describe('off the clock', () => {
  test('no location is read at launch', async () => {
    const { adapters } = await renderClockScreen();

    await advanceTime(60_000);

    expect(adapters.location.watchFixes).not.toHaveBeenCalled();
    expect(adapters.network.getWifiConnection).not.toHaveBeenCalled();
  });

  test.each([
    [buildFix(40), 'In zone'],
    [buildFix(400), 'Outside zone'],
    [buildFix(40, { accuracyM: 300 }), 'Position weak'],
  ])('a position check with %j shows %s', async (fix, expected) => {
    await renderClockScreen({ fix });

    await checkPosition();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a weak position on a listed network shows On office Wi-Fi', async () => {
    const sites = [buildClockSite({ wifiNames: ['Depot'] })];
    await renderClockScreen({
      fix: buildFix(40, { accuracyM: 300 }),
      wifiName: 'Depot',
      clock: { sites },
    });

    await checkPosition();

    expect(await screen.findByText('On office Wi-Fi')).toBeOnTheScreen();
  });

  test('a position check stops after 60 seconds', async () => {
    const { device } = await renderClockScreen();
    await checkPosition();
    await screen.findByText('40 m from site');

    await advanceTime(60_000);

    expect(device.getState().locationWatchCount).toBe(0);
  });

  test('a position check does not resume after the screen was left', async () => {
    const { device } = await renderClockScreen();
    await checkPosition();

    await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Clock' }));

    expect(device.getState().locationWatchCount).toBe(0);
  });
});

describe('on the clock', () => {
  test('the distance is shown', async () => {
    await renderClockScreen({ fix: buildFix(40), clock: { shift: buildShift() } });

    expect(await screen.findByText('40 m from site')).toBeOnTheScreen();
  });

  test.each(['Start break', 'Clock out'])('reads stop at %s while offline', async (buttonName) => {
    const { device } = await renderClockScreen({ clock: { shift: buildShift() }, isOnline: false });

    await pressPunchButton(buttonName);

    expect(device.getState().locationWatchCount).toBe(0);
  });

  test('reads stop when the app goes to the background', async () => {
    const { device } = await renderClockScreen({ clock: { shift: buildShift() } });
    await screen.findByText('In zone');

    await act(async () => focusManager.setFocused(false));

    expect(device.getState().locationWatchCount).toBe(0);
  });
});

describe('the fix of a punch', () => {
  test('is the first usable one', async () => {
    const { api, updateDevice } = await renderClockScreen({
      fix: buildFix(40, { accuracyM: 300 }),
    });
    await pressPunchButton('Clock in');

    await updateDevice({ fix: buildFix(40, { accuracyM: 20 }) });
    await advanceTime(0);

    expect(getSentPunches(api)).toMatchObject([{ fix: { accuracyM: 20 } }]);
  });

  test('is the most accurate one after 10 seconds', async () => {
    const { api, updateDevice } = await renderClockScreen({
      fix: buildFix(40, { accuracyM: 180 }),
    });
    await pressPunchButton('Clock in');

    await updateDevice({ fix: buildFix(40, { accuracyM: 500 }) });
    await advanceTime(9000);

    expect(getSentPunches(api)).toMatchObject([{ fix: { accuracyM: 180 } }]);
  });

  test('is not awaited once the app is in the background', async () => {
    const { api } = await renderClockScreen({ fix: null });
    await pressPunchButton('Clock in');

    await act(async () => focusManager.setFocused(false));
    await advanceTime(0);

    expect(getSentPunches(api)).toMatchObject([{ fix: null }]);
  });

  test('is not read when the app was left right after the tap', async () => {
    const { adapters, api } = await renderClockScreen();
    await act(async () => focusManager.setFocused(false));

    await pressPunchButton('Clock in');

    expect(adapters.location.watchFixes).not.toHaveBeenCalled();
    expect(getSentPunches(api)).toMatchObject([{ fix: null }]);
  });

  test('is no longer read after sign-out', async () => {
    const { adapters, device } = await renderClockScreen({ fix: null });
    await pressPunchButton('Clock in');

    await act(() => endSession(adapters));

    expect(device.getState().locationWatchCount).toBe(0);
  });

  test('is sent after 10 seconds when the Wi-Fi name never arrives', async () => {
    const { adapters, api } = await renderClockScreen();
    adapters.network.getWifiConnection.mockReturnValue(new Promise(() => {}));
    await pressPunchButton('Clock in');

    await advanceTime(9000);

    expect(getSentPunches(api)).toMatchObject([{ fix: { accuracyM: 10 } }]);
  });
});

describe('a clock-out after the permission has expired', () => {
  const OPTIONS = { locationAccess: 'undetermined', clock: { shift: buildShift() } } as const;

  test('gets its fix after the system prompt', async () => {
    const { api } = await renderClockScreen(OPTIONS);

    await pressPunchButton('Clock out');

    expect(getSentPunches(api)).toMatchObject([{ kind: 'out', fix: { accuracyM: 10 } }]);
  });

  test('is sent without a fix when the prompt stays unanswered', async () => {
    const { adapters, api } = await renderClockScreen(OPTIONS);
    adapters.location.requestAccess.mockReturnValue(new Promise(() => {}));
    await pressPunchButton('Clock out');

    await advanceTime(30_000);

    expect(getSentPunches(api)).toMatchObject([{ kind: 'out', fix: null }]);
  });
});

describe('location permission', () => {
  test('the rationale comes before the system prompt', async () => {
    const { adapters } = await renderClockScreen({ locationAccess: 'undetermined' });

    await pressPunchButton('Clock in');

    expect(screen.getByText('Confirm you’re on site')).toBeOnTheScreen();
    expect(adapters.location.requestAccess).not.toHaveBeenCalled();
  });

  test('the rationale of a clock-in says that its time is saved', async () => {
    await renderClockScreen({ locationAccess: 'undetermined' });

    await pressPunchButton('Clock in');

    expect(screen.getByText(/Your clock-in time is saved/)).toBeOnTheScreen();
  });

  test('a clock-in keeps the time of the tap while the rationale is read', async () => {
    const { api } = await renderClockScreen({ locationAccess: 'undetermined' });
    const tapAtMs = Date.now();
    await pressPunchButton('Clock in');

    await advanceTime(120_000);
    await pressPunchButton('Continue');

    expect(Date.parse(getSentPunches(api)[0]?.deviceAt ?? '') - tapAtMs).toBeLessThan(1000);
  });

  test('a permission granted over 30 seconds after the tap adds no fix', async () => {
    const { api } = await renderClockScreen({ locationAccess: 'undetermined' });
    await pressPunchButton('Clock in');

    await advanceTime(30_000);
    await pressPunchButton('Continue');

    expect(getSentPunches(api)).toMatchObject([{ kind: 'in', fix: null }]);
  });

  test('closing the rationale sends the clock-in without a fix', async () => {
    const { api } = await renderClockScreen({ locationAccess: 'undetermined' });
    await pressPunchButton('Clock in');

    await pressPunchButton('Close');

    expect(getSentPunches(api)).toMatchObject([{ kind: 'in', fix: null }]);
  });

  test('a position check starts after the system prompt', async () => {
    await renderClockScreen({ locationAccess: 'undetermined' });
    await checkPosition();

    await pressPunchButton('Continue');

    expect(screen.getByText('In zone')).toBeOnTheScreen();
  });

  test('a clock-in gets its fix after the system prompt', async () => {
    const { api } = await renderClockScreen({ locationAccess: 'undetermined' });
    await pressPunchButton('Clock in');

    await pressPunchButton('Continue');

    expect(getSentPunches(api)).toMatchObject([{ kind: 'in', fix: { accuracyM: 10 } }]);
  });

  test.each(['denied', 'approximate', 'services_off'] as const)(
    '%s offers Settings',
    async (locationAccess) => {
      const { adapters } = await renderClockScreen({ locationAccess });

      await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

      expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('a punch with location denied is sent at once with its Wi-Fi state', async () => {
    const { api } = await renderClockScreen({ locationAccess: 'denied', wifiName: 'Depot' });

    await pressPunchButton('Clock in');

    expect(getSentPunches(api)).toMatchObject([{ fix: null, onWifi: true }]);
  });
});

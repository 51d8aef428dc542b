import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { endSession } from '@/stores/session-lifecycle';
import { buildClockSite, buildFix, buildShift } from '@test/builders/clock';
import { getSentPunches, pressPunchButton, renderClockScreen } from '@test/clock-screen';
import { pressButton } from '@test/interactions';
import { advanceTime } from '@test/render';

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

    await pressButton('Check my position');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a weak position on a listed network shows On office Wi-Fi', async () => {
    const sites = [buildClockSite({ wifiNames: ['Depot'] })];
    await renderClockScreen({
      fix: buildFix(40, { accuracyM: 300 }),
      wifiName: 'Depot',
      clock: { sites },
    });

    await pressButton('Check my position');

    expect(await screen.findByText('On office Wi-Fi')).toBeOnTheScreen();
  });

  test('a position check stops after 60 seconds', async () => {
    const { device } = await renderClockScreen();
    await pressButton('Check my position');
    await screen.findByText('40 m from site');

    await advanceTime(60_000);

    expect(device.getState().locationWatchCount).toBe(0);
  });

  test('a position check does not resume after the screen was left', async () => {
    const { device } = await renderClockScreen();
    await pressButton('Check my position');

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

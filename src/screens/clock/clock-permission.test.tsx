import { screen } from '@testing-library/react-native';

import { buildShift } from '@test/builders/clock';
import { getSentPunches, pressPunchButton, renderClockScreen } from '@test/clock-screen';
import { pressButton } from '@test/interactions';
import { advanceTime } from '@test/render';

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
    await pressButton('Check my position');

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

      await pressButton('Open Settings');

      expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('a punch with location denied is sent at once with its Wi-Fi state', async () => {
    const { api } = await renderClockScreen({ locationAccess: 'denied', wifiName: 'Depot' });

    await pressPunchButton('Clock in');

    expect(getSentPunches(api)).toMatchObject([{ fix: null, onWifi: true }]);
  });
});

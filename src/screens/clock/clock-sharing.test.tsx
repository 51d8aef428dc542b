import { act, screen } from '@testing-library/react-native';

import { shareFix } from '@/stores/live-sharing';
import { buildMe, buildMember } from '@test/builders/account';
import { buildFix, buildShift } from '@test/builders/clock';
import { pressPunchButton, renderClockScreen } from '@test/clock-screen';
import { type ApiAnswer, buildApiError } from '@test/fake-api';
import { advanceTime } from '@test/render';

async function renderSharingClock(uploadAnswer: ApiAnswer = null) {
  const phone = await renderClockScreen({
    me: buildMe({ member: buildMember({ shareLiveLocation: true }) }),
    clock: { shift: buildShift() },
    routes: { 'PUT /live-position': uploadAnswer },
  });
  await screen.findByText('Sharing live location');
  const { backgroundLocation } = phone.adapters;
  backgroundLocation.stopUpdates.mockClear();
  const deliverFix = () => act(() => shareFix(phone.adapters, buildFix(40)));
  return { ...phone, backgroundLocation, deliverFix };
}

test('background updates do not start while sharing is off', async () => {
  const { adapters } = await renderClockScreen({ clock: { shift: buildShift() } });

  await screen.findByText('In zone');

  expect(adapters.backgroundLocation.startUpdates).not.toHaveBeenCalled();
});

test('background updates start with an interval of 5 minutes', async () => {
  const { backgroundLocation } = await renderSharingClock();

  expect(backgroundLocation.startUpdates).toHaveBeenCalledWith(300_000, expect.anything());
});

test('a fix each minute is uploaded every 5 minutes', async () => {
  const { api, deliverFix } = await renderSharingClock();

  for (let minute = 0; minute <= 5; minute += 1) {
    await deliverFix();
    await advanceTime(60_000);
  }

  expect(api.getRequests('PUT /live-position')).toHaveLength(2);
});

test.each(['Start break', 'Clock out'])(
  'background updates stop at %s while offline',
  async (name) => {
    const { backgroundLocation, updateDevice } = await renderSharingClock();
    await updateDevice({ isOnline: false });

    await pressPunchButton(name);

    expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  },
);

test('the task stops itself when an upload is refused', async () => {
  const { backgroundLocation, deliverFix } = await renderSharingClock(
    buildApiError(409, 'not_working', 'Not working.'),
  );

  await deliverFix();

  expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
});

test('the task stops itself without an upload 24 hours after clock-in', async () => {
  const { api, backgroundLocation, deliverFix } = await renderSharingClock();

  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  await deliverFix();

  expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  expect(api.getRequests('PUT /live-position')).toEqual([]);
});

describe('a fix that arrives while a punch is queued', () => {
  async function deferFix() {
    const phone = await renderSharingClock();
    await phone.updateDevice({ isOnline: false });
    await pressPunchButton('Start break');
    await pressPunchButton('End break');
    await phone.deliverFix();
    return phone;
  }

  test('is uploaded as soon as the punch is sent', async () => {
    const { api, updateDevice } = await deferFix();

    await updateDevice({ isOnline: true });
    await advanceTime(100);

    expect(api.getRequests('PUT /live-position')).toHaveLength(1);
  });

  test('is discarded at clock-out', async () => {
    const { api, updateDevice } = await deferFix();
    await pressPunchButton('Clock out');
    await pressPunchButton('Clock in');

    await updateDevice({ isOnline: true });
    await advanceTime(100);

    expect(api.getRequests('PUT /live-position')).toEqual([]);
  });
});

import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { ShiftRead } from '@/api/generated';
import { LiveUpdates } from '@/components/inbox/live-updates';
import { buildClock, buildShift } from '@test/builders/clock';
import { advanceTime, renderComponent } from '@test/render';

async function renderWithoutAccess(shift: ShiftRead | null) {
  const { api, adapters } = await renderComponent(<LiveUpdates />, {
    notificationAccess: 'undetermined',
    routes: { 'GET /clock': buildClock({ shift }), 'PUT /device-token': null },
  });
  await advanceTime(1);
  return { api, ...jest.mocked(adapters.notifications) };
}

test('the permission is not requested before the first clock-in', async () => {
  const { requestAccess } = await renderWithoutAccess(null);

  await advanceTime(5000);

  expect(requestAccess).not.toHaveBeenCalled();
});

test('granting the permission after a clock-in registers the device token', async () => {
  const { api, getDeviceToken } = await renderWithoutAccess(buildShift());
  const deviceToken = { platform: 'ios', token: 'device-token' } as const;
  getDeviceToken.mockResolvedValue(deviceToken);

  await advanceTime(5000);

  expect(api.getRequests('PUT /device-token').map(({ body }) => body)).toEqual([deviceToken]);
});

test('a refusal is not followed by a second prompt, even where the system allows one', async () => {
  const { requestAccess } = await renderWithoutAccess(buildShift());
  requestAccess.mockResolvedValue('undetermined');
  await advanceTime(5000);

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await advanceTime(5000);

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

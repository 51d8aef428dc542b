import { buildMe, buildMember } from '@test/builders/account';
import { failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

async function switchOffReminders() {
  await fireEvent(screen.getByRole('switch', { name: 'Shift reminders' }), 'valueChange', false);
  await advanceTime(100);
}

test('a switch saves only its own setting', async () => {
  const me = buildMe({ member: buildMember({ notifyReminders: false }) });
  const { api } = await renderScreen('NotificationSettings', undefined, {
    routes: { 'PATCH /me': me },
  });

  await switchOffReminders();

  expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ notifyReminders: false });
  expect(screen.getByRole('switch', { name: 'Shift reminders' })).not.toBeChecked();
});

test('a switch returns to its saved value when saving fails', async () => {
  await renderScreen('NotificationSettings', undefined, {
    routes: { 'PATCH /me': failConnection },
  });

  await switchOffReminders();

  expect(screen.getByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Shift reminders' })).toBeChecked();
});

test.each([
  ['manager', 1],
  ['worker', 0],
] as const)('a %s has %i switches for new requests', async (role, switchCount) => {
  await renderScreen('NotificationSettings', undefined, { role });

  expect(screen.queryAllByRole('switch', { name: 'New requests' })).toHaveLength(switchCount);
});

test('a denied permission leads to the system settings', async () => {
  const { adapters } = await renderScreen('NotificationSettings', undefined, {
    notificationAccess: 'denied',
  });

  await pressButton('Open Settings');

  expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
});

test('granting the permission removes its notice', async () => {
  await renderScreen('NotificationSettings', undefined, { notificationAccess: 'undetermined' });

  await pressButton('Turn on notifications');
  await advanceTime(100);

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { NotificationRead } from '@/api/generated';
import { InboxButton } from '@/components/inbox/inbox-button';
import { buildNotification } from '@test/builders/inbox';
import { buildPage } from '@test/builders/page';
import { failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, renderComponent, type RenderOptions, renderScreen } from '@test/render';

const READ_AT = '2027-01-07T07:58:00Z';

function buildInboxRoutes(notifications: NotificationRead[]) {
  const count = notifications.filter(({ readAt }) => readAt === null).length;
  return {
    'GET /notifications': buildPage(notifications),
    'GET /notifications/unread-count': { count },
    'POST /notifications/read': null,
    'POST /notifications/{id}/read': null,
  };
}

function renderInbox(notifications: NotificationRead[], options: RenderOptions = {}) {
  return renderScreen('Inbox', undefined, { routes: buildInboxRoutes(notifications), ...options });
}

test('the bell’s label has the unread count', async () => {
  await renderComponent(<InboxButton />, { routes: buildInboxRoutes([buildNotification()]) });

  expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

test('only an unread notification is marked New', async () => {
  await renderInbox([
    buildNotification({ title: 'Leave approved' }),
    buildNotification({ id: 'notification-2', title: 'Shift added', readAt: READ_AT }),
  ]);

  expect(await screen.findByRole('button', { name: /Leave approved/ })).toHaveTextContent(/New/);
  expect(screen.getByRole('button', { name: /Shift added/ })).not.toHaveTextContent(/New/);
});

test('a row opens its subject', async () => {
  const { navigation } = await renderInbox([buildNotification()]);

  await pressButton(/Leave approved/);

  expect(navigation.getCurrentRoute()?.name).toBe('RequestDetail');
});

test('an opened row is marked as read', async () => {
  const { api } = await renderInbox([buildNotification({ id: 'notification-1' })]);

  await pressButton(/Leave approved/);

  expect(api.getRequests('POST /notifications/notification-1/read')).toHaveLength(1);
});

test('Mark all as read removes the marks', async () => {
  const { api } = await renderInbox([buildNotification()]);
  await screen.findByText('New');
  api.setRoutes(buildInboxRoutes([buildNotification({ readAt: READ_AT })]));

  await pressButton('Mark all as read');
  await advanceTime(1);

  expect(screen.queryByText('New')).not.toBeOnTheScreen();
});

test('an empty inbox says what will appear', async () => {
  await renderInbox([]);

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a failed load is announced', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await renderInbox([], { routes: { 'GET /notifications': failConnection } });
  await advanceTime(5000);

  expect(announce).toHaveBeenCalledWith(expect.stringContaining('Couldn’t load this'));
});

test('turning notifications on removes the notice', async () => {
  await renderInbox([], { notificationAccess: 'undetermined' });

  await pressButton('Turn on notifications');
  await advanceTime(1);

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('a denied permission leads to Settings', async () => {
  const { adapters } = await renderInbox([], { notificationAccess: 'denied' });

  await pressButton('Open Settings');

  expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
});

test('a notification older than a week shows its date', async () => {
  await renderInbox([buildNotification({ createdAt: '2026-10-02T10:00:00Z' })]);

  expect(await screen.findByText('2 Oct 2026')).toBeOnTheScreen();
});

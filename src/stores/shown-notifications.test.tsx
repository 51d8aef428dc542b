import type { NotificationRead } from '@/api/generated';
import { LiveUpdates } from '@/components/inbox/live-updates';
import { showUnreadNotifications } from '@/stores/shown-notifications';
import { buildNotification } from '@test/builders/inbox';
import { buildPage } from '@test/builders/page';
import { renderComponent } from '@test/render';
import { sendServerEvent } from '@test/server-events';

async function connectPhone(unreadAtSignIn: NotificationRead[] = []) {
  const routes = { 'GET /notifications': buildPage(unreadAtSignIn) };
  const { api, adapters } = await renderComponent(<LiveUpdates />, { routes });
  await sendServerEvent(api, { type: 'ready' });
  const showNotification = jest.mocked(adapters.notifications.showNotification);

  async function fetchUnread(notifications: NotificationRead[]) {
    api.setRoutes({ 'GET /notifications': buildPage(notifications) });
    await showUnreadNotifications(adapters.notifications);
  }

  return { api, showNotification, fetchUnread };
}

test('a notification from the socket is shown with what a tap needs', async () => {
  const { api, showNotification } = await connectPhone();
  const { id, title, body, kind, subjectType, subjectId } = buildNotification();

  await sendServerEvent(api, { type: 'notification', ...buildNotification() });

  const data = { id, kind, subjectType, subjectId };
  expect(showNotification).toHaveBeenCalledWith({ id, title, body, data });
});

test('a notification that is both pushed and fetched is shown once', async () => {
  const { api, showNotification, fetchUnread } = await connectPhone();

  await sendServerEvent(api, { type: 'notification', ...buildNotification() });
  await fetchUnread([buildNotification()]);

  expect(showNotification).toHaveBeenCalledTimes(1);
});

test('a notification that arrived while the socket was closed is shown on reconnect', async () => {
  const { api, showNotification } = await connectPhone();
  api.setRoutes({ 'GET /notifications': buildPage([buildNotification()]) });

  await sendServerEvent(api, { type: 'ready' });

  expect(showNotification).toHaveBeenCalledTimes(1);
});

test('notifications from before the sign-in are not shown', async () => {
  const { showNotification, fetchUnread } = await connectPhone([buildNotification()]);

  await fetchUnread([buildNotification()]);

  expect(showNotification).not.toHaveBeenCalled();
});

test('a muted notification is not shown', async () => {
  const { showNotification, fetchUnread } = await connectPhone();

  await fetchUnread([buildNotification({ muted: true })]);

  expect(showNotification).not.toHaveBeenCalled();
});

test('a backlog shows only its five newest, however often it is fetched', async () => {
  const { showNotification, fetchUnread } = await connectPhone();
  const backlog = ['7', '6', '5', '4', '3', '2', '1'].map((id) => buildNotification({ id }));

  await fetchUnread(backlog);
  await fetchUnread(backlog);

  expect(showNotification.mock.calls.map(([{ id }]) => id)).toEqual(['3', '4', '5', '6', '7']);
});

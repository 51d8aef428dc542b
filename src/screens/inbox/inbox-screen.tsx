import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationRead } from '@/api/generated';
import { getPagedItems } from '@/api/paging';
import { InboxSkeleton } from '@/components/inbox/inbox-skeleton';
import { NotificationAccessNotice } from '@/components/inbox/notification-access-notice';
import { NotificationCard } from '@/components/inbox/notification-card';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupLabel } from '@/components/ui/group-label';
import { IconButton } from '@/components/ui/icon-button';
import { QueryList } from '@/components/ui/query-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { showErrorToast } from '@/components/ui/toast';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@/hooks/inbox/use-notifications';
import { useOpenNotification } from '@/hooks/inbox/use-open-notification';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/durations';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { getDate } = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const { access = 'granted' } = useNotificationAccess();
  const notifications = getPagedItems(query.data);

  function getGroup({ createdAt }: NotificationRead): 'today' | 'earlier' {
    return getDate(createdAt) < getDate(nowMs) ? 'earlier' : 'today';
  }

  function renderNotification(notification: NotificationRead, index: number): ReactElement {
    const group = getGroup(notification);
    const previous = notifications[index - 1];
    return (
      <>
        {(!previous || getGroup(previous) !== group) && (
          <GroupLabel>{t(`inbox.${group}`)}</GroupLabel>
        )}
        <NotificationCard
          notification={notification}
          nowMs={nowMs}
          onPress={() => {
            openNotification(notification);
          }}
        />
      </>
    );
  }

  return (
    <StackScreen
      title={t('inbox.title')}
      action={
        unreadCount > 0 && (
          <IconButton
            icon="checkAll"
            label={t('inbox.markAllRead')}
            isDisabled={markAllRead.isPending}
            onPress={() => {
              markAllRead.mutate(undefined, { onError: showErrorToast });
            }}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={notifications}
        getKey={(notification) => notification.id}
        renderItem={renderNotification}
        header={access !== 'granted' && <NotificationAccessNotice />}
        skeleton={<InboxSkeleton />}
        empty={
          <EmptyState
            icon="bell"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}

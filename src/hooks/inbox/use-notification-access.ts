import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { NotificationAccess } from '@/adapters/notifications';
import { queryClient } from '@/api/query-client';
import { useAdapters } from '@/hooks/use-adapters';

const QUERY_KEY = ['notificationAccess'];

interface NotificationAccessState {
  /** Undefined until the system has answered. */
  access: NotificationAccess | undefined;
  requestAccess: () => Promise<void>;
}

/** Returns the system permission, which is read again on each return to the app. */
export function useNotificationAccess(): NotificationAccessState {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { data: access } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: notifications.getAccess,
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });

  async function requestAccess(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await notifications.requestAccess(t('inbox.channelName')));
  }

  return { access, requestAccess };
}

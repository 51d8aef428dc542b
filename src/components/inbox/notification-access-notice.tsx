import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { showErrorToast } from '@/components/ui/toast';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';
import { useAdapters } from '@/hooks/use-adapters';

/** Offers the system prompt while it can still be shown, and the system settings after that. */
export function NotificationAccessNotice(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { access, requestAccess } = useNotificationAccess();
  const isDenied = access === 'denied';
  const enableAccess = isDenied ? system.openSettings : requestAccess;

  return (
    <Notice
      tone="info"
      icon="bellOff"
      title={t('inbox.access.title')}
      message={t('inbox.access.message')}
      actions={[
        {
          label: t(isDenied ? 'inbox.access.openSettings' : 'inbox.access.turnOn'),
          onPress: () => void enableAccess().catch(showErrorToast),
        },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationAccessNotice } from '@/components/inbox/notification-access-notice';
import { NotificationToggle } from '@/components/profile/notification-toggle';
import { GroupLabel } from '@/components/ui/group-label';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const { access } = useNotificationAccess();

  return (
    <StackScreen title={t('profile.notifications.title')}>
      <ScrollBody>
        {access && access !== 'granted' && <NotificationAccessNotice />}
        <GroupLabel>{t('profile.notifications.group')}</GroupLabel>
        <RowGroup>
          <NotificationToggle setting="notifyDecisions" />
          <NotificationToggle setting="notifyReminders" />
          {isManager && <NotificationToggle setting="notifyNewRequests" />}
        </RowGroup>
        <Text variant="caption" color="secondary">
          {t('profile.notifications.footnote')}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}

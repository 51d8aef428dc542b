import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationToggle } from '@/components/profile/notification-toggle';
import { GroupLabel } from '@/components/ui/group-label';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';
import { useAdapters } from '@/hooks/use-adapters';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { isManager } = useMembership();
  const { access, requestAccess } = useNotificationAccess();

  return (
    <StackScreen title={t('profile.notifications.title')}>
      <ScrollBody>
        {access && access !== 'granted' && (
          <Notice
            tone="warning"
            icon="bellOff"
            title={t(`profile.notifications.${access}.title`)}
            message={t(`profile.notifications.${access}.message`)}
            actions={[
              {
                label: t(`profile.notifications.${access}.action`),
                onPress: () => void (access === 'denied' ? system.openSettings() : requestAccess()),
              },
            ]}
          />
        )}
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

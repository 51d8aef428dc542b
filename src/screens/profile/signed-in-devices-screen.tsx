import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { DeviceRow } from '@/components/profile/device-row';
import { QueryList } from '@/components/ui/query-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useAuthSessions } from '@/hooks/profile/use-auth-sessions';

export function SignedInDevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAuthSessions();
  const authSessions = getPagedItems(query.data).sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );

  return (
    <StackScreen title={t('profile.devices.title')}>
      <QueryList
        query={query}
        items={authSessions}
        getKey={(authSession) => authSession.id}
        renderItem={(authSession) => <DeviceRow authSession={authSession} />}
        isGrouped
        footer={
          <Text variant="caption" color="secondary" className="pt-3">
            {t('profile.devices.footnote')}
          </Text>
        }
        // The list always holds this device.
        empty={<></>}
      />
    </StackScreen>
  );
}

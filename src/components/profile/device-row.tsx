import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthSessionRead } from '@/api/generated';
import { RemovalButton } from '@/components/profile/removal-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useRevokeAuthSession } from '@/hooks/profile/use-revoke-auth-session';
import { useFormat } from '@/hooks/use-format';
import { preventWrap } from '@/lib/line-breaks';

export function DeviceRow({ authSession }: { authSession: AuthSessionRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormat();
  const revokeAuthSession = useRevokeAuthSession(authSession.id);
  const { isCurrent, lastSeenAt } = authSession;
  const name = authSession.deviceName ?? t('profile.devices.unnamed');
  const date = preventWrap(formatDate(getDate(lastSeenAt), 'medium'));

  return (
    <ListRow
      leading={<IconTile icon="device" tone={isCurrent ? 'success' : 'info'} />}
      title={name}
      subtitle={
        isCurrent ? t('profile.devices.current') : t('profile.devices.lastActive', { date })
      }
      trailing={
        !isCurrent && (
          <RemovalButton
            icon="signOut"
            label={t('profile.devices.revokeNamed', { name })}
            title={t('profile.devices.revokeTitle', { name })}
            message={t('profile.devices.revokeMessage')}
            confirmLabel={t('profile.devices.revoke')}
            mutation={revokeAuthSession}
          />
        )
      }
    />
  );
}

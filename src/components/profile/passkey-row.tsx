import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PasskeyRead } from '@/api/generated';
import { RemovalButton } from '@/components/profile/removal-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useDeletePasskey } from '@/hooks/profile/use-delete-passkey';
import { useFormat } from '@/hooks/use-format';
import { preventWrap } from '@/lib/line-breaks';

export function PasskeyRow({ passkey }: { passkey: PasskeyRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormat();
  const deletePasskey = useDeletePasskey(passkey.id);
  const name = passkey.name ?? t('profile.passkeys.unnamed');
  const date = preventWrap(formatDate(getDate(passkey.lastUsedAt ?? passkey.createdAt), 'medium'));

  return (
    <ListRow
      leading={<IconTile icon="passkey" tone="success" />}
      title={name}
      subtitle={t(passkey.lastUsedAt ? 'profile.passkeys.lastUsed' : 'profile.passkeys.added', {
        date,
      })}
      trailing={
        <RemovalButton
          icon="delete"
          label={t('profile.passkeys.removeNamed', { name })}
          title={t('profile.passkeys.removeTitle')}
          message={t('profile.passkeys.removeMessage')}
          confirmLabel={t('profile.passkeys.remove')}
          mutation={deletePasskey}
        />
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { PasskeyRow } from '@/components/profile/passkey-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { QueryList } from '@/components/ui/query-list';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { usePasskeys } from '@/hooks/profile/use-passkeys';
import { useRegisterPasskey } from '@/hooks/profile/use-register-passkey';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePasskeys();
  const registerPasskey = useRegisterPasskey();
  const passkeys = getPagedItems(query.data);

  return (
    <StackScreen title={t('profile.passkeys.title')}>
      <QueryList
        query={query}
        items={passkeys}
        getKey={(passkey) => passkey.id}
        renderItem={(passkey) => <PasskeyRow passkey={passkey} />}
        isGrouped
        footer={
          passkeys.length > 0 && (
            <Text variant="caption" color="secondary" className="pt-3">
              {t('profile.passkeys.explanation')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="passkey"
            title={t('profile.passkeys.emptyTitle')}
            message={t('profile.passkeys.explanation')}
          />
        }
      />
      <ScreenFooter>
        <ErrorNotice error={registerPasskey.error} />
        <Button
          icon="add"
          label={t('profile.passkeys.add')}
          isBusy={registerPasskey.isPending}
          onPress={registerPasskey.mutate}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
